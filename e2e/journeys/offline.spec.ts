import { expect } from '@playwright/test';

import { launchSignedIn, test } from '../support/fixtures';
import { createLargeAccount } from '../support/large-account';
import { enableAirplaneMode, waitForCache } from '../support/offline';

test('reconnecting clears the banner and shows what arrived meanwhile', async ({
	page,
	backOffice,
}) => {
	const customer = await backOffice.createRegisteredCustomer();
	await launchSignedIn(page, customer, '/messages');
	await waitForCache(page);
	await enableAirplaneMode(page);
	await page.reload();
	await expect(page.getByText(/^Offline/)).toBeVisible();
	await backOffice.createMessage(customer, { title: 'Planned maintenance' });

	await page.context().setOffline(false);

	await expect(page.getByRole('button', { name: /^Unread, Planned maintenance/ })).toBeVisible();
	await expect(page.getByText(/^Offline/)).toBeHidden();
});

test('an account with 50 supplies and 6,000 bills restarts offline', async ({
	page,
	backOffice,
}) => {
	test.slow();
	await launchSignedIn(page, await createLargeAccount(backOffice));
	await waitForCache(page);
	await enableAirplaneMode(page);

	await page.goto('/bills');

	await expect(page.getByText(/^Offline – data from/)).toBeVisible();
	await expect(page.getByRole('button', { name: 'No. L-' }).first()).toBeVisible();
});
