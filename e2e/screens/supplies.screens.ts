import { expect } from '@playwright/test';

import { addDays } from '@/src/domain/calendar';

import { API_URL } from '../support/addresses';
import { today } from '../support/back-office';
import { launchSignedIn } from '../support/fixtures';
import { captureScreens, DEMO_LOGINS } from '../support/screens';

const GAS_SUPPLY = {
	commodity: 'gas',
	tariffName: 'Gas Fisso 24',
	faultPhone: '800000002',
	selfReadingFrom: addDays(today, -2),
	selfReadingTo: addDays(today, 3),
	meterDigits: 5,
	lastMeterValue: 4821,
	lastMeterDate: addDays(today, -30),
};

captureScreens('Supply detail', async ({ page, backOffice, strings, capture }) => {
	const customer = await backOffice.createRegisteredCustomer();
	await launchSignedIn(page, customer, '/supplies/unknown');
	await expect(page.getByText(strings.supplies.notFound.title)).toBeVisible();
	await capture('supply-not-found');

	for (const [name, overrides] of Object.entries({
		gas: GAS_SUPPLY,
		electricity: { faultPhone: '800000001', priceEndDate: addDays(today, 45) },
		closed: { status: 'closed', endDate: addDays(today, -90) },
	})) {
		const supply = await backOffice.createSupply(customer, overrides);
		await page.goto(`/supplies/${supply.id}`);
		await expect(page.getByText(supply.pointCode, { exact: true })).toBeVisible();
		await capture(`supply-${name}`);
	}
});

captureScreens('Supply detail with nothing cached', async ({ page, strings, capture }) => {
	await page.route(`${API_URL}/supplies?*`, () => {});
	await launchSignedIn(page, DEMO_LOGINS.household, '/supplies/unknown');
	await expect(page.getByRole('progressbar')).toBeVisible();
	await capture('supply-loading');

	await page.route(`${API_URL}/supplies?*`, (route) => route.fulfill({ status: 503 }));
	await page.reload();
	await expect(page.getByRole('heading', { name: strings.common.loadFailed })).toBeVisible();
	await capture('supply-error');
});

captureScreens('Self reading', async ({ page, backOffice, strings, capture }) => {
	const { selfReading } = strings.supplies;
	const field = page.getByRole('textbox');
	const sendButton = page.getByRole('button', { name: selfReading.send, exact: true });
	const customer = await backOffice.createRegisteredCustomer();
	const supply = await backOffice.createSupply(customer, GAS_SUPPLY);
	await launchSignedIn(page, customer, `/supplies/${supply.id}/self-reading`);
	await expect(field).toBeVisible();
	await capture('self-reading-empty');

	await field.fill('4799');
	await sendButton.click();
	await capture('self-reading-refused');

	await field.fill('49635');
	await sendButton.click();
	await capture('self-reading-confirmation');
	await page.getByRole('button', { name: selfReading.confirm.review }).click();

	await field.fill('4963');
	await capture('self-reading');

	await page.context().setOffline(true);
	await expect(sendButton).toBeDisabled();
	await capture('self-reading-offline');
	await page.context().setOffline(false);

	await sendButton.click();
	await expect(page.getByText(selfReading.sent.title)).toBeVisible();
	await capture('self-reading-sent');
});

captureScreens('Self reading, other meters', async ({ page, backOffice, strings, capture }) => {
	const customer = await backOffice.createRegisteredCustomer();
	const [wideSupply, upcomingSupply] = [
		await backOffice.createSupply(customer, { ...GAS_SUPPLY, meterDigits: 9 }),
		await backOffice.createSupply(customer, {
			...GAS_SUPPLY,
			selfReadingFrom: addDays(today, 2),
		}),
	];
	await launchSignedIn(page, customer, `/supplies/${wideSupply.id}/self-reading`);
	await page.getByRole('textbox').fill('12345678');
	await capture('self-reading-nine-digits');

	await launchSignedIn(page, customer, `/supplies/${upcomingSupply.id}/self-reading`);
	await expect(page.getByText(strings.supplies.selfReading.outsideWindow)).toBeVisible();
	await capture('self-reading-upcoming');
});
