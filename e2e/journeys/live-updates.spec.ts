import { expect, type Page } from '@playwright/test';

import { launchSignedIn, test } from '../support/fixtures';
import { waitForCache } from '../support/offline';

/** Launches and waits for the sync and for the socket's first frame. Push delivery is off. */
async function launchConnected(page: Page, login: { email: string }, path: string) {
	await Promise.all([
		new Promise((resolve) =>
			page.on('websocket', (socket) => socket.on('framereceived', resolve))
		),
		launchSignedIn(page, login, path),
	]);
	await waitForCache(page);
}

test('a new bill and then its payment appear with no pull', async ({ page, backOffice }) => {
	const customer = await backOffice.createRegisteredCustomer();
	const supply = await backOffice.createSupply(customer);
	await launchConnected(page, customer, '/bills');
	const row = page.getByRole('button', { name: 'No. E-27-00412' });

	await backOffice.createBill(supply, { number: 'E-27-00412' });
	await expect(row).toContainText('Unpaid');

	await backOffice.createBill(supply, { number: 'E-27-00412', status: 'paid' });
	await expect(row).toContainText('Paid');
});

test('a new message appears with no pull', async ({ page, backOffice }) => {
	const customer = await backOffice.createRegisteredCustomer();
	await launchConnected(page, customer, '/messages');

	await backOffice.createMessage(customer, { title: 'Planned maintenance' });

	await expect(page.getByRole('button', { name: /^Unread, Planned maintenance/ })).toBeVisible();
});

test('an open bill that the back office deletes says that it was withdrawn', async ({
	page,
	backOffice,
}) => {
	const customer = await backOffice.createRegisteredCustomer();
	const bill = await backOffice.createBill(await backOffice.createSupply(customer));
	await launchConnected(page, customer, `/bills/${bill.id}`);

	await backOffice.send('DELETE', `/bills/${bill.id}`);

	await expect(page.getByText('This bill was withdrawn')).toBeVisible();
});
