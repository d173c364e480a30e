import { expect, type Page } from '@playwright/test';

import { addDays, addMonths } from '@/src/domain/calendar';

import { API_URL } from '../support/addresses';
import { today } from '../support/back-office';
import { launchSignedIn } from '../support/fixtures';
import { buildReadingRows, thisMonth } from '../support/readings';
import { captureScreens, DEMO_LOGINS } from '../support/screens';

const READINGS_URL = `${API_URL}/readings?*`;
const FULL_PAGE = { height: 1560 };

function selectTab(page: Page, name: string | RegExp) {
	return page.getByRole('tab', { name }).click();
}

captureScreens('Consumption of a household', async ({ page, strings, capture }) => {
	await launchSignedIn(page, DEMO_LOGINS.household, '/consumption');
	await expect(page.getByRole('radiogroup')).toBeVisible();
	await capture('consumption');

	await selectTab(page, /^12/);
	await capture('consumption-year', FULL_PAGE);

	await selectTab(page, /^Gas/);
	await capture('consumption-gas');

	await selectTab(page, strings.consumption.euro);
	await capture('consumption-euros');

	await page.getByRole('button', { name: strings.consumption.compare.title }).click();
	await capture('consumption-compare');
});

captureScreens('Consumption in each loading state', async ({ page, strings, capture }) => {
	await page.route(READINGS_URL, () => {});
	await launchSignedIn(page, DEMO_LOGINS.household, '/consumption');
	await expect(page.getByRole('progressbar')).toBeVisible();
	await capture('consumption-loading');

	await page.route(READINGS_URL, (route) => route.fulfill({ status: 503 }));
	await page.reload();
	await expect(page.getByText(strings.common.loadFailed)).toBeVisible();
	await capture('consumption-error');

	await page.unroute(READINGS_URL);
	await page.getByRole('button', { name: strings.common.tryAgain }).click();
	await expect(page.getByRole('radiogroup')).toBeVisible();
	await page.route(READINGS_URL, (route) => route.fulfill({ status: 503 }));
	await page.reload();
	await expect(page.getByText(strings.common.refreshFailed)).toBeVisible();
	await capture('consumption-stale');

	await page.context().setOffline(true);
	await expect(page.getByText(/^Offline/)).toBeVisible();
	await capture('consumption-offline');
});

captureScreens('Consumption of a new customer', async ({ page, backOffice, strings, capture }) => {
	const customer = await backOffice.createRegisteredCustomer();
	await launchSignedIn(page, customer, '/consumption');
	await expect(page.getByText(strings.home.noSupplies.title)).toBeVisible();
	await capture('consumption-no-supplies');

	const supply = await backOffice.createSupply(customer);
	await page.reload();
	await expect(page.getByText(strings.consumption.noReadings.active.title)).toBeVisible();
	await capture('consumption-no-readings');

	await backOffice.createReadings(supply, buildReadingRows([0.4]));
	await page.reload();
	await expect(page.getByRole('radiogroup')).toBeVisible();
	await capture('consumption-first-reading');
});

captureScreens(
	'Consumption with extreme values',
	async ({ page, backOffice, strings, capture }) => {
		const customer = await backOffice.createRegisteredCustomer();
		const address = 'Corso Amedeo di Savoia Duca d’Aosta 1234/B, 80136 Napoli NA';
		const supply = await backOffice.createSupply(customer, { address });
		const closedSupply = await backOffice.createSupply(customer, {
			address,
			status: 'closed',
			endDate: addDays(today, -30),
		});
		const estimate = { quantity: 70_000, source: 'estimated' };
		const partial = { quantity: 30_000, coverageEndDate: thisMonth };
		await backOffice.createReadings(
			supply,
			buildReadingRows(
				[...Array(12).fill(60_000), 0, null, estimate, 0.4, 119_999.5, partial],
				thisMonth
			)
		);
		await backOffice.createReadings(
			closedSupply,
			buildReadingRows([0, 0], addMonths(thisMonth, -2))
		);
		await backOffice.createBill(supply, { amountCents: 12_345_678 });
		await backOffice.createBill(supply, {
			periodFrom: addMonths(thisMonth, -5),
			periodTo: addDays(addMonths(thisMonth, -4), -1),
			amountCents: -1_000_000,
			vatCents: 0,
		});
		await launchSignedIn(page, customer, '/consumption');
		await expect(page.getByRole('radiogroup')).toBeVisible();
		await capture('consumption-extreme', FULL_PAGE);

		await selectTab(page, /^12/);
		await page.getByRole('radio').last().click();
		await capture('consumption-partial');

		await selectTab(page, strings.consumption.euro);
		await capture('consumption-extreme-euros');

		await page
			.getByRole('button', { name: `${strings.consumption.supplyPicker.name}:` })
			.click();
		await capture('consumption-supplies');

		await page.getByRole('radio', { name: closedSupply.pointCode }).click();
		await expect(page.getByRole('dialog')).toBeHidden();
		await capture('consumption-closed');
	}
);
