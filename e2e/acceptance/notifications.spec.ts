import { expect } from '@playwright/test';

import { openTab, test, waitForApiResponse } from '../support/fixtures';
import { getBanners, launchWithPush } from '../support/notifications';
import { thisMonth } from '../support/readings';

test.use({ isPushDeliveryEnabled: true });

test('a new bill sends a push, and tapping it opens that bill', async ({ page, backOffice }) => {
	const customer = await backOffice.createRegisteredCustomer();
	const supply = await backOffice.createSupply(customer);
	await launchWithPush(page, customer, '/profile');
	await expect(page.getByRole('switch', { name: 'New bills' })).toBeChecked();

	await backOffice.createBill(supply, { number: 'E-27-00412' });
	await getBanners(page).filter({ hasText: 'New electricity bill' }).click();

	await expect(page.getByRole('heading', { name: 'Bill E-27-00412' })).toBeVisible();
});

test('a communication sends no push when its toggle is off, and appears in Messages', async ({
	page,
	backOffice,
}) => {
	const customer = await backOffice.createRegisteredCustomer();
	const supply = await backOffice.createSupply(customer);
	await launchWithPush(page, customer, '/profile');
	await Promise.all([
		waitForApiResponse(page, 'PATCH', '/notification-prefs'),
		page.getByRole('switch', { name: 'Communications' }).click(),
	]);

	await backOffice.createMessage(customer, { title: 'Planned maintenance' });
	await openTab(page, 'Messages');
	await expect(page.getByRole('button', { name: /^Unread, Planned maintenance/ })).toBeVisible();

	// The outbox is drained in order, so a later push proves that the first one was not just slow.
	await backOffice.createReadings(supply, [{ month: thisMonth, quantity: 199 }]);
	await expect(getBanners(page)).toHaveText([/^Electricity consumption updated/]);
});
