import { expect } from '@playwright/test';

import { launchSignedIn, openTab, test } from '../support/fixtures';
import { enableAirplaneMode, waitForCache } from '../support/offline';

test('a launch in airplane mode shows cached bills under the banner and disables Save', async ({
	page,
	backOffice,
}) => {
	const customer = await backOffice.createRegisteredCustomer();
	await backOffice.createBill(await backOffice.createSupply(customer), { number: 'E-27-00412' });
	await launchSignedIn(page, customer);
	await waitForCache(page);

	await enableAirplaneMode(page);
	await page.reload();

	await expect(page.getByText(/^Offline – data from .*\d\d:\d\d$/)).toBeVisible();
	await openTab(page, 'Bills');
	await expect(page.getByRole('button', { name: 'No. E-27-00412' })).toBeVisible();
	await openTab(page, 'Profile');
	await page.getByRole('button', { name: 'Contact details' }).click();
	await page.getByLabel('Phone').fill('+390299999999');
	await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
});
