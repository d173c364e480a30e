import { expect } from '@playwright/test';

import { closeApp, launchSignedIn, test, waitForApiResponse } from '../support/fixtures';

test('an opened message is still read after a reinstall', async ({ page, backOffice }) => {
	const customer = await backOffice.createRegisteredCustomer();
	await backOffice.createMessage(customer, { title: 'Planned maintenance' });
	await launchSignedIn(page, customer, '/messages');
	await Promise.all([
		waitForApiResponse(page, 'PATCH', '/read'),
		page.getByRole('button', { name: /^Unread, Planned maintenance/ }).click(),
	]);

	await closeApp(page);
	await page.evaluate(() => localStorage.clear());
	await launchSignedIn(page, customer, '/messages');

	await expect(page.getByRole('button', { name: /^Planned maintenance/ })).toBeVisible();
});
