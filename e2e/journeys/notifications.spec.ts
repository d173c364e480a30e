import { expect } from '@playwright/test';

import { addDays } from '@/src/domain/calendar';

import { today } from '../support/back-office';
import { launchSignedIn, test } from '../support/fixtures';
import {
	getBanners,
	launchWithPush,
	presetPermission,
	waitForPushRegistration,
} from '../support/notifications';
import { thisMonth } from '../support/readings';

test('a reminder fires 3 days before the due date and opens its bill', async ({
	page,
	backOffice,
}) => {
	const customer = await backOffice.createRegisteredCustomer();
	const bill = await backOffice.createBill(await backOffice.createSupply(customer), {
		number: 'E-27-00412',
		dueDate: addDays(today, 15),
	});
	await launchSignedIn(page, customer, `/bills/${bill.id}`);
	await page.getByRole('switch', { name: 'Remind me' }).click();
	await page.getByRole('button', { name: 'Back' }).click();

	// 09:00 UTC is after 09:00 in Rome in both summer and winter.
	await page.clock.setFixedTime(`${addDays(today, 12)}T09:00:00Z`);
	await getBanners(page).filter({ hasText: 'A bill is due soon' }).click();

	await expect(page.getByRole('heading', { name: 'Bill E-27-00412' })).toBeVisible();
});

test.describe('push', () => {
	test.use({ isPushDeliveryEnabled: true });

	test('after accepting the prompt, a communication arrives and opens its message', async ({
		page,
		backOffice,
	}) => {
		const customer = await backOffice.createRegisteredCustomer();
		await presetPermission(page, 'undetermined');
		await launchSignedIn(page, customer);
		page.once('dialog', (dialog) => void dialog.accept());
		await Promise.all([
			waitForPushRegistration(page),
			page.getByRole('button', { name: 'Turn on notifications' }).click(),
		]);

		await backOffice.createMessage(customer, { title: 'Planned maintenance' });
		await getBanners(page).click();

		await expect(page.getByRole('heading', { name: 'Planned maintenance' })).toBeVisible();
	});

	test('a consumption push opens the new reading of its supply', async ({ page, backOffice }) => {
		const customer = await backOffice.createRegisteredCustomer();
		await backOffice.createSupply(customer);
		const gasSupply = await backOffice.createSupply(customer, { commodity: 'gas' });
		await launchWithPush(page, customer);

		await backOffice.createReadings(gasSupply, [{ month: thisMonth, quantity: 138 }]);
		await getBanners(page).click();

		await expect(page.getByRole('radio', { name: ': 138 Sm3' })).toBeChecked();
	});
});
