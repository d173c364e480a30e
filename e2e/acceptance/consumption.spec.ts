import { expect } from '@playwright/test';

import { addMonths } from '@/src/domain/calendar';

import { launchSignedIn, openTab, test } from '../support/fixtures';
import { buildReadingRows, thisMonth } from '../support/readings';

test('the average of six months skips the month with no reading', async ({ page, backOffice }) => {
	const customer = await backOffice.createRegisteredCustomer();
	const supply = await backOffice.createSupply(customer);
	await backOffice.createReadings(supply, buildReadingRows([100, 120, 80, 100, null, 100]));
	await launchSignedIn(page, customer);

	await openTab(page, 'Consumption');

	await expect(page.getByText('Average 100 kWh', { exact: true })).toBeVisible();
});

test('less gas than a year ago shows the savings and good feedback', async ({
	page,
	backOffice,
}) => {
	const customer = await backOffice.createRegisteredCustomer();
	await backOffice.createSupply(customer);
	const gasSupply = await backOffice.createSupply(customer, { commodity: 'gas' });
	await backOffice.createReadings(gasSupply, [
		{ month: addMonths(thisMonth, -12), quantity: 110 },
		{ month: thisMonth, quantity: 90 },
	]);
	await launchSignedIn(page, customer);

	await openTab(page, 'Consumption');
	await page.getByRole('tab', { name: 'Gas · Sm3' }).click();

	await expect(page.getByText('saved 20 Sm3')).toBeVisible();
	await expect(page.getByText('Good, usage down')).toBeVisible();
});
