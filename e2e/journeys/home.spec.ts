import { expect } from '@playwright/test';

import { launchSignedIn, test } from '../support/fixtures';

test('a second site is selected, survives a relaunch, and its card opens its consumption', async ({
	page,
	backOffice,
}) => {
	const customer = await backOffice.createRegisteredCustomer();
	const address = 'Via Verdi 3, 10124 Torino TO';
	await backOffice.createSupply(customer);
	await backOffice.createSupply(customer, { address });
	const gasSupply = await backOffice.createSupply(customer, { address, commodity: 'gas' });
	await backOffice.createReadings(gasSupply, [
		{ month: '2025-11-01', quantity: 96 },
		{ month: '2025-12-01', quantity: 138 },
	]);
	await launchSignedIn(page, customer);

	await page.getByRole('button', { name: 'Address: Via Garibaldi 12' }).click();
	await page.getByRole('radio', { name: 'Via Verdi 3' }).click();
	await expect(page.getByRole('button', { name: 'Address: Via Verdi 3' })).toBeVisible();
	await page.reload();
	await page.getByRole('button', { name: '138 Sm3 +43.8% vs Nov' }).click();

	await expect(page.getByRole('radio', { name: 'December 2025: 138 Sm3' })).toBeChecked();
});
