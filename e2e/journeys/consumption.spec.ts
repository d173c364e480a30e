import { expect, type Locator, type Page } from '@playwright/test';

import type { BackOffice } from '../support/back-office';
import { launchSignedIn, test } from '../support/fixtures';
import { buildReadingRows } from '../support/readings';

const MARCH = '2026-03-01';
const TOUCH_STEP_COUNT = 10;

async function createSupplyWithReadings(
	backOffice: BackOffice,
	fixtures: Parameters<typeof buildReadingRows>[0]
) {
	const customer = await backOffice.createRegisteredCustomer();
	const supply = await backOffice.createSupply(customer);
	await backOffice.createReadings(supply, buildReadingRows(fixtures, MARCH));
	return { customer, supply };
}

function getSelectedBar(page: Page) {
	return page.getByRole('radio', { checked: true });
}

/** Drags a finger from the centre of `start`. Playwright's own touchscreen only taps. */
async function dragFinger(start: Locator, deltaX: number, deltaY: number) {
	await start.hover();
	const { x, y } = await start.evaluate((element) => {
		const box = element.getBoundingClientRect();
		return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
	});
	const session = await start.page().context().newCDPSession(start.page());
	for (let step = 0; step <= TOUCH_STEP_COUNT; step += 1) {
		const progress = step / TOUCH_STEP_COUNT;
		await session.send('Input.dispatchTouchEvent', {
			type: step === 0 ? 'touchStart' : 'touchMove',
			touchPoints: [{ x: x + deltaX * progress, y: y + deltaY * progress }],
		});
	}
	await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

for (const timezoneId of ['Europe/London', 'America/New_York', 'Pacific/Auckland']) {
	test.describe(timezoneId, () => {
		test.use({ timezoneId });

		test('the month 2026-03-01 is March', async ({ page, backOffice }) => {
			const { customer } = await createSupplyWithReadings(backOffice, [95]);

			await launchSignedIn(page, customer, '/consumption');

			await expect(getSelectedBar(page)).toHaveAccessibleName('March 2026: 95 kWh');
			await expect(page.getByText('vs February 2026')).toBeVisible();
		});
	});
}

test('an actual reading replaces an estimate, even one sent again', async ({
	page,
	backOffice,
}) => {
	const estimate = { month: MARCH, quantity: 120, source: 'estimated' };
	const { customer, supply } = await createSupplyWithReadings(backOffice, [estimate]);
	const marchBars = page.getByRole('radio', { name: /^March/ });
	await launchSignedIn(page, customer, '/consumption');
	await expect(marchBars).toHaveAccessibleName('March 2026: 120 kWh, estimated');

	await backOffice.createReadings(supply, [{ month: MARCH, quantity: 95 }]);
	await backOffice.createReadings(supply, [estimate, { month: '2026-02-01', quantity: 80 }]);
	await page.reload();

	// February proves that the page shows the last request's data, and not its cache.
	await expect(page.getByRole('radio', { name: 'February 2026: 80 kWh' })).toBeVisible();
	await expect(marchBars).toHaveAccessibleName('March 2026: 95 kWh');
});

test('a sideways drag selects the month under the finger', async ({ page, backOffice }) => {
	const { customer } = await createSupplyWithReadings(backOffice, [10, 20, 30, 40, 50, 60]);
	await launchSignedIn(page, customer, '/consumption');

	await dragFinger(getSelectedBar(page), -150, 0);

	await expect(getSelectedBar(page)).toHaveAccessibleName('December 2025: 30 kWh');
});

test('a vertical drag on the chart scrolls and selects nothing', async ({ page, backOffice }) => {
	const { customer } = await createSupplyWithReadings(backOffice, [10, 20, 30, 40, 50, 60]);
	await page.setViewportSize({ width: 320, height: 480 });
	await launchSignedIn(page, customer, '/consumption');

	await dragFinger(page.getByRole('radio', { name: /^December/ }), 10, -200);

	await expect(page.getByText('Electricity · kWh')).not.toBeInViewport();
	await expect(getSelectedBar(page)).toHaveAccessibleName('March 2026: 60 kWh');
});

test('a customer sees last year, the year to date, the time bands and the cost', async ({
	page,
	backOffice,
}) => {
	const { customer, supply } = await createSupplyWithReadings(backOffice, [
		...Array(12).fill(250),
		210,
		190,
		{ quantity: 200, f1Quantity: 62, f2Quantity: 60, f3Quantity: 78 },
	]);
	await backOffice.createBill(supply, {
		periodFrom: '2026-02-01',
		periodTo: '2026-03-31',
		amountCents: 11_800,
	});
	await launchSignedIn(page, customer, '/consumption');

	await expect(getSelectedBar(page)).toHaveAccessibleName(
		'March 2026: 200 kWh, year before 250 kWh'
	);
	await expect(page.getByText('600 kWh')).toBeVisible();
	await expect(page.getByText('750 kWh')).toBeVisible();
	await expect(page.getByText(/^\d+%$/)).toHaveText(['31%', '30%', '39%']);

	await page.getByRole('tab', { name: 'Euro' }).click();

	await expect(page.getByRole('radio', { name: 'February 2026: €56.00' })).toBeVisible();
	await expect(page.getByRole('radio', { name: 'March 2026: €62.00' })).toBeVisible();
});
