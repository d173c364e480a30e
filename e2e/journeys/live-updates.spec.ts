import { expect, type Page } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { PASSWORD } from '../support/back-office';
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

test('a new message appears with no pull, and reading it is remembered', async ({
	page,
	backOffice,
}) => {
	const customer = await backOffice.createRegisteredCustomer();
	await launchConnected(page, customer, '/messages');

	await backOffice.createMessage(customer, { title: 'Planned maintenance' });
	await Promise.all([
		page.waitForResponse(
			(response) =>
				response.url().endsWith('/read') && response.request().method() === 'PATCH'
		),
		page.getByRole('button', { name: /^Unread, Planned maintenance/ }).click(),
	]);

	await page.evaluate(() => localStorage.clear());
	await launchSignedIn(page, customer, '/messages');
	await expect(page.getByRole('button', { name: /^Planned maintenance/ })).toBeVisible();
});

test('a password change on another phone returns this one to Sign in', async ({
	page,
	request,
	backOffice,
}) => {
	const customer = await backOffice.createRegisteredCustomer();
	await launchConnected(page, customer, '/');
	const login = await request.post(`${API_URL}/auth/login`, {
		data: { email: customer.email, password: PASSWORD },
	});

	await request.post(`${API_URL}/auth/password`, {
		headers: { Authorization: `Bearer ${(await login.json()).token}` },
		data: { currentPassword: PASSWORD, newPassword: 'another long password' },
	});

	await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
