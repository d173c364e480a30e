import { expect } from '@playwright/test';

import { addDays } from '@/src/domain/calendar';

import { API_URL } from '../support/addresses';
import { today } from '../support/back-office';
import { getBillRow, ITEMIZED_BILL, PAYMENT_FIELDS, YEAR_AGO_BILL } from '../support/bills';
import { launchSignedIn } from '../support/fixtures';
import { captureScreens, DEMO_LOGINS } from '../support/screens';

const BILLS_URL = `${API_URL}/bills?*`;
const FULL_HEIGHT = { height: 2200 };

captureScreens('Bills and its filters', async ({ page, strings: { bills, common }, capture }) => {
	await launchSignedIn(page, DEMO_LOGINS.household, '/bills');
	await expect(page.getByRole('heading', { name: bills.toPay })).toBeVisible();
	await capture('bills');

	await page.getByRole('button', { name: bills.filters.anyStatus }).click();
	await capture('bills-status-filter');

	await page.getByRole('radio', { name: common.billStatus.credit }).click();
	await page.getByRole('button', { name: bills.filters.anyYear }).click();
	await page.getByRole('radio').last().click();
	await expect(page.getByText(bills.noMatch.title)).toBeVisible();
	await capture('bills-no-match');

	await launchSignedIn(page, DEMO_LOGINS.business, '/bills');
	await page.getByRole('button', { name: bills.filters.allSupplies }).click();
	await capture('bills-supply-filter');
});

captureScreens(
	'Bills with nothing cached',
	async ({ page, strings: { bills, common }, capture }) => {
		await page.route(BILLS_URL, () => {});
		await launchSignedIn(page, DEMO_LOGINS.empty, '/bills');
		await expect(page.getByRole('progressbar')).toBeVisible();
		await capture('bills-loading');

		await page.route(BILLS_URL, (route) => route.fulfill({ status: 503 }));
		await page.reload();
		await expect(page.getByText(common.loadFailed)).toBeVisible();
		await capture('bills-error');

		await page.unrouteAll();
		await page.reload();
		await expect(page.getByText(bills.empty.title)).toBeVisible();
		await capture('bills-empty');
	}
);

captureScreens('Bills with cached data', async ({ page, strings: { bills, common }, capture }) => {
	await launchSignedIn(page, DEMO_LOGINS.business, '/bills');
	await expect(page.getByRole('heading', { name: bills.toPay })).toBeVisible();

	await page.route(BILLS_URL, (route) => route.fulfill({ status: 503 }));
	await page.reload();
	await expect(page.getByText(common.refreshFailed)).toBeVisible();
	await capture('bills-stale');

	await page.route(`${API_URL}/**`, (route) => route.abort());
	await page.reload();
	await expect(page.getByText(common.offline)).toBeVisible();
	await capture('bills-offline');
});

captureScreens('Bill detail', async ({ page, backOffice, strings: { bills, errors }, capture }) => {
	const customer = await backOffice.createRegisteredCustomer();
	const supply = await backOffice.createSupply(customer);
	await backOffice.createBill(supply, { ...YEAR_AGO_BILL, consumptionSource: 'estimated' });
	const bill = await backOffice.createBill(supply, { ...ITEMIZED_BILL, ...PAYMENT_FIELDS });
	await launchSignedIn(page, customer, `/bills/${bill.id}`);
	await expect(page.getByText(bills.change.title)).toBeVisible();
	await capture('bill-detail', FULL_HEIGHT);

	await page.getByRole('button', { name: bills.payment.pagopa.title }).click();
	await capture('bill-pagopa');
	await page.keyboard.press('Escape');

	await page.getByRole('button', { name: bills.payment.transfer.title }).click();
	await capture('bill-transfer');
	await page.keyboard.press('Escape');

	await backOffice.uploadBillPdf(bill);
	await page.getByRole('button', { name: bills.pdf.share }).click();
	await expect(page.getByText(bills.pdf.openSavedCopy)).toBeVisible();
	await backOffice.send('DELETE', `/bills/${bill.id}/pdf`);
	await page.getByRole('button', { name: bills.pdf.download }).click();
	await expect(page.getByText(errors.document_not_available)).toBeVisible();
	await capture('bill-document-missing');

	await page.context().setOffline(true);
	await expect(page.getByRole('button', { name: bills.pdf.download })).toBeDisabled();
	await capture('bill-offline');
});

captureScreens(
	'Bills in each status',
	async ({ page, backOffice, strings: { bills }, capture }) => {
		const customer = await backOffice.createRegisteredCustomer();
		const supply = await backOffice.createSupply(customer);
		const closedSupply = await backOffice.createSupply(customer, {
			commodity: 'gas',
			address: 'Strada Provinciale Santa Maria delle Grazie 128/B, 20121 Milano MI',
			status: 'closed',
			endDate: addDays(today, -30),
		});
		const pastDate = addDays(today, -3);
		const variants = {
			extreme: await backOffice.createBill(closedSupply, {
				number: '2027/GAS/000000123456789',
				amountCents: 12345678,
				paidCents: 1000000,
				status: 'partially_paid',
				dueDate: pastDate,
			}),
			debit: await backOffice.createBill(supply, { directDebitDate: addDays(today, 15) }),
			'debit-unconfirmed': await backOffice.createBill(supply, {
				...PAYMENT_FIELDS,
				dueDate: pastDate,
				directDebitDate: pastDate,
			}),
			paid: await backOffice.createBill(supply, { status: 'paid', paidAt: pastDate }),
			credit: await backOffice.createBill(supply, { amountCents: -1860, vatCents: -169 }),
		};
		await backOffice.createBill(supply, { amountCents: 0, vatCents: 0 });
		await launchSignedIn(page, customer, '/bills');
		await expect(getBillRow(page, variants.extreme)).toBeVisible();
		await capture('bills-extreme', { height: 1100 });

		for (const [name, bill] of Object.entries(variants)) {
			await page.goto(`/bills/${bill.id}`);
			await expect(page.getByText(bills.amounts.title, { exact: true })).toBeVisible();
			await capture(`bill-${name}`);
		}
	}
);

captureScreens('Bill detail with no bill', async ({ page, strings: { bills }, capture }) => {
	await launchSignedIn(page, DEMO_LOGINS.empty, '/bills');
	await page.goto('/bills/unknown');
	await expect(page.getByText(bills.unknown.title)).toBeVisible();
	await capture('bill-unknown');

	await page.route(`${API_URL}/bills/*`, () => {});
	await page.reload();
	await expect(page.getByRole('progressbar')).toBeVisible();
	await capture('bill-loading');
});
