import { expect } from '@playwright/test';

import { addDays } from '@/src/domain/calendar';

import { API_URL } from '../support/addresses';
import { today } from '../support/back-office';
import { launchSignedIn } from '../support/fixtures';
import { buildReadingRows } from '../support/readings';
import { captureScreens, DEMO_LOGINS } from '../support/screens';

const READINGS_URL = `${API_URL}/readings?*`;

captureScreens('Home of a household, in each state', async ({ page, strings, capture }) => {
	await page.route(READINGS_URL, () => {});
	await launchSignedIn(page, DEMO_LOGINS.household);
	await expect(page.getByRole('progressbar')).toBeVisible();
	await capture('home-loading');

	await page.route(READINGS_URL, (route) => route.fulfill({ status: 503 }));
	await page.reload();
	await expect(page.getByText(strings.common.loadFailed)).toBeVisible();
	await capture('home-error');

	await page.unroute(READINGS_URL);
	await page.getByRole('button', { name: strings.common.tryAgain }).click();
	await expect(page.getByText(strings.bills.latest)).toBeVisible();
	await capture('home');

	await page.route(READINGS_URL, (route) => route.fulfill({ status: 503 }));
	await page.reload();
	await expect(page.getByText(strings.common.refreshFailed)).toBeVisible();
	await capture('home-stale');

	await page.context().setOffline(true);
	await expect(page.getByText(/^Offline/)).toBeVisible();
	await capture('home-offline');
});

captureScreens('Home of a business, and its switcher', async ({ page, strings, capture }) => {
	await launchSignedIn(page, DEMO_LOGINS.business);
	await expect(page.getByText(strings.bills.latest)).toBeVisible();
	await capture('home-business');

	await page.getByRole('button', { name: `${strings.supplies.switcher.name}:` }).click();
	await capture('home-switcher');
});

captureScreens('Home of a new customer', async ({ page, backOffice, strings, capture }) => {
	const customer = await backOffice.createRegisteredCustomer();
	await launchSignedIn(page, customer);
	await expect(page.getByText(strings.home.noSupplies.title)).toBeVisible();
	await capture('home-no-supplies');

	await backOffice.createSupply(customer);
	await backOffice.createSupply(customer, { commodity: 'gas' });
	await page.reload();
	await expect(page.getByText(strings.home.firstBill.title)).toBeVisible();
	await capture('home-no-bills');
});

captureScreens('Home of a former customer', async ({ page, backOffice, strings, capture }) => {
	const customer = await backOffice.createRegisteredCustomer();
	const supply = await backOffice.createSupply(customer, {
		status: 'closed',
		endDate: addDays(today, -30),
	});
	await backOffice.createBill(supply, { status: 'paid' });
	await launchSignedIn(page, customer);
	await expect(page.getByText(strings.home.closedSite.title)).toBeVisible();
	await capture('home-closed');
});

captureScreens('Home with extreme values', async ({ page, backOffice, strings, capture }) => {
	const customer = await backOffice.createRegisteredCustomer();
	const address = 'Corso Amedeo di Savoia Duca d’Aosta 1234/B, 80136 Napoli NA';
	for (const [commodity, quantities] of [
		['electricity', [90_000, 0.4, null, 0, 9000, 120_000.5]],
		['electricity', [3, 2, 1, 2, null, 0.4]],
		['gas', [12, 11, 22, 55, 96, 138]],
	] as const) {
		const priceEndDate = addDays(today, 45);
		const supply = await backOffice.createSupply(customer, {
			address,
			commodity,
			priceEndDate,
		});
		await backOffice.createReadings(supply, buildReadingRows([...quantities]));
		await backOffice.createBill(supply, { amountCents: 12_345_678 });
	}
	for (const street of ['Alfieri', 'Dante', 'Foscolo', 'Leopardi', 'Manzoni']) {
		await backOffice.createSupply(customer, { address: `Via ${street} 1, 20121 Milano MI` });
	}
	await launchSignedIn(page, customer);
	await expect(page.getByText(strings.bills.latest)).toBeVisible();
	await capture('home-extreme', { height: 1100 });

	await page.getByRole('button', { name: `${strings.supplies.switcher.name}:` }).click();
	await capture('home-switcher-long');

	await page.getByLabel(strings.supplies.switcher.search).fill('Torino');
	await capture('home-switcher-no-match');
});
