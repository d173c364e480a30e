import { expect } from '@playwright/test';

import { addDays } from '@/src/domain/calendar';

import { today } from '../support/back-office';
import { launchSignedIn, test } from '../support/fixtures';

test('a meter reading is refused, confirmed, corrected and listed once for the back office', async ({
	page,
	backOffice,
}) => {
	const customer = await backOffice.createRegisteredCustomer();
	const supply = await backOffice.createSupply(customer, {
		commodity: 'gas',
		selfReadingFrom: addDays(today, -2),
		selfReadingTo: addDays(today, 3),
		meterDigits: 5,
		lastMeterValue: 4000,
		lastMeterDate: addDays(today, -30),
	});

	async function sendDigits(digits: string) {
		await page.getByLabel('Meter reading in Sm3').fill(digits);
		await page.getByRole('button', { name: 'Send reading' }).click();
	}

	await launchSignedIn(page, customer);
	await page.getByRole('button', { name: 'Send your gas reading' }).click();

	await page.getByLabel('Meter reading in Sm3').tap();
	await page.keyboard.type('3999\n');
	await expect(page.getByText('lower than the last reading, 4000 Sm3')).toBeVisible();

	await sendDigits('41420');
	await page.getByRole('button', { name: 'Yes, send it' }).click();
	await page.getByRole('button', { name: 'Correct reading' }).click();
	await sendDigits('4142');
	await expect(page.getByText('4142 Sm3', { exact: true })).toBeVisible();

	const { items } = await (await backOffice.send('GET', '/self-readings?limit=500')).json();
	const pendingReadings = items.filter(({ pointCode }) => pointCode === supply.pointCode);
	expect(pendingReadings).toMatchObject([{ value: 4142 }]);

	await backOffice.send('POST', `/self-readings/${pendingReadings[0].id}/acknowledge`);
	await page.reload();
	await expect(page.getByText('Accepted')).toBeVisible();

	await page.getByRole('button', { name: 'Back' }).click();
	await expect(page.getByRole('button', { name: 'No unread messages' })).toBeVisible();
	await expect(page.getByText('Send your gas reading')).toBeHidden();
});

test('the price notice on Home opens the supply, where the fault number can be called', async ({
	page,
	backOffice,
}) => {
	const customer = await backOffice.createRegisteredCustomer();
	await backOffice.createSupply(customer, {
		commodity: 'gas',
		faultPhone: '800000002',
		priceEndDate: addDays(today, 45),
	});
	await launchSignedIn(page, customer);

	await page.getByRole('button', { name: 'Your gas price ends soon' }).click();
	await expect(page.getByText('Your price terms end on')).toBeVisible();
	await expect(page.getByText('If you smell gas')).toBeVisible();

	// The browser has no dialler, so the navigation to it is recorded and cancelled.
	const dialledUrls = await page.evaluateHandle(() => {
		const urls: string[] = [];
		navigation.addEventListener('navigate', (event) => {
			urls.push(event.destination.url);
			event.preventDefault();
		});
		return urls;
	});
	await page.getByRole('button', { name: 'Call 800 000 002' }).click();
	await expect.poll(() => dialledUrls.jsonValue()).toEqual(['tel:800000002']);
});
