import { expect } from '@playwright/test';

import { addDays } from '@/src/domain/calendar';

import { today } from '../support/back-office';
import { ITEMIZED_BILL, PAYMENT_FIELDS, YEAR_AGO_BILL } from '../support/bills';
import { launchSignedIn, openTab } from '../support/fixtures';
import { emulateFontScale } from '../support/font-scale';
import { captureScreens, DEMO_LOGINS } from '../support/screens';

const FONT_SCALE = 2;
const LONG_PAGE = { height: 1700 };

captureScreens('Tabs at 200% text', async ({ page, strings, capture }) => {
	const { bills, common, consumption, messages, profile } = strings;
	await emulateFontScale(page, FONT_SCALE);
	await launchSignedIn(page, DEMO_LOGINS.household);
	await expect(page.getByText(bills.latest)).toBeVisible();
	await capture('large-text-home', LONG_PAGE);

	await openTab(page, common.tabs.bills);
	await expect(page.getByRole('heading', { name: bills.toPay })).toBeVisible();
	await capture('large-text-bills', LONG_PAGE);

	await openTab(page, common.tabs.consumption);
	await expect(page.getByRole('radiogroup')).toBeVisible();
	await capture('large-text-consumption', { height: 3000 });

	await page.getByRole('button', { name: consumption.compare.title }).click();
	await capture('large-text-compare', { height: 1000 });
	await page.getByRole('button', { name: common.close }).click();

	await openTab(page, common.tabs.messages);
	await expect(page.getByText(messages.markAllRead)).toBeVisible();
	await capture('large-text-messages');

	await openTab(page, common.tabs.profile);
	await expect(page.getByText(profile.personal.title)).toBeVisible();
	await capture('large-text-profile', LONG_PAGE);

	await page.getByRole('button', { name: profile.deletion.action }).click();
	await capture('large-text-dialog');
});

captureScreens('Details at 200% text', async ({ page, backOffice, strings, capture }) => {
	const { auth, bills, supplies } = strings;
	await emulateFontScale(page, FONT_SCALE);
	await page.goto('/');
	await expect(page.getByText(auth.signIn.tagline)).toBeVisible();
	await capture('large-text-sign-in');

	await page.goto('/register');
	await expect(page.getByText(auth.register.billSection)).toBeVisible();
	await capture('large-text-register', LONG_PAGE);

	const customer = await backOffice.createRegisteredCustomer();
	const supply = await backOffice.createSupply(customer, {
		faultPhone: '800000001',
		selfReadingFrom: today,
		selfReadingTo: addDays(today, 3),
		lastMeterValue: 4821,
		lastMeterDate: addDays(today, -30),
	});
	await backOffice.createBill(supply, YEAR_AGO_BILL);
	const bill = await backOffice.createBill(supply, { ...ITEMIZED_BILL, ...PAYMENT_FIELDS });
	await launchSignedIn(page, customer, `/bills/${bill.id}`);
	await expect(page.getByText(bills.change.title)).toBeVisible();
	await capture('large-text-bill', { height: 4500 });

	await page.goto(`/supplies/${supply.id}`);
	await expect(page.getByText(supplies.faults.title)).toBeVisible();
	await capture('large-text-supply', LONG_PAGE);

	await page.getByRole('button', { name: supplies.selfReading.title }).click();
	await expect(page.getByRole('textbox')).toBeVisible();
	await capture('large-text-self-reading', LONG_PAGE);
});
