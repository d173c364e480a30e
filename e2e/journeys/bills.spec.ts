import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';
import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';

import { getBillRow, ITEMIZED_BILL, PAYMENT_FIELDS, YEAR_AGO_BILL } from '../support/bills';
import { launchSignedIn, test } from '../support/fixtures';

test.describe('in dark mode', () => {
	test.use({ colorScheme: 'dark', permissions: ['clipboard-read', 'clipboard-write'] });

	test('a customer pays the remainder of a bill with pagoPA or a transfer', async ({
		page,
		backOffice,
	}) => {
		const customer = await backOffice.createRegisteredCustomer();
		const bill = await backOffice.createBill(await backOffice.createSupply(customer), {
			...PAYMENT_FIELDS,
			status: 'partially_paid',
			paidCents: 3000,
		});
		const readClipboard = () => page.evaluate(() => navigator.clipboard.readText());
		await launchSignedIn(page, customer, `/bills/${bill.id}`);

		await page.getByRole('button', { name: 'pagoPA' }).click();
		const screenshot = await page.getByRole('img', { name: 'pagoPA QR code' }).screenshot();
		const { data, width, height } = PNG.sync.read(screenshot);
		const qrCode = decodeQrCode(new Uint8ClampedArray(data), width, height, {
			inversionAttempts: 'dontInvert',
		});
		expect(qrCode?.data).toBe('PAGOPA|002|302000100000009424|00000000018|10140');

		await page.getByRole('button', { name: 'Copy Notice number' }).click();
		await expect.poll(readClipboard).toBe('302000100000009424');

		await page.getByRole('button', { name: 'Close' }).click();
		await page.getByRole('button', { name: 'Bank transfer' }).click();
		await page.getByRole('button', { name: 'Copy IBAN' }).click();
		await expect.poll(readClipboard).toBe('IT60X0542811101000000123456');
	});
});

test('a customer reads what a bill charges for', async ({ page, backOffice }) => {
	const customer = await backOffice.createRegisteredCustomer();
	const bill = await backOffice.createBill(
		await backOffice.createSupply(customer),
		ITEMIZED_BILL
	);
	await launchSignedIn(page, customer, '/bills');

	await getBillRow(page, bill).click();

	await expect(page.getByText('Consumption charge€86.31The energy you used')).toBeVisible();
	await expect(page.getByText('Bonus-€10.00')).toBeVisible();
	await expect(page.getByText('€141.40 of charges, before deductions')).toBeVisible();
});

test('a customer learns why a bill is higher than last year', async ({ page, backOffice }) => {
	const customer = await backOffice.createRegisteredCustomer();
	const supply = await backOffice.createSupply(customer);
	const yearAgoBill = await backOffice.createBill(supply, YEAR_AGO_BILL);
	const bill = await backOffice.createBill(supply, ITEMIZED_BILL);
	await launchSignedIn(page, customer, `/bills/${bill.id}`);

	await expect(
		page.getByText('€23.10 more than last year, mostly because you used 61 kWh more')
	).toBeVisible();
	await expect(page.getByText('Usage+€12.20')).toBeVisible();
	await expect(page.getByText('Unit price+€4.11')).toBeVisible();
	await expect(page.getByText('Other charges+€6.79')).toBeVisible();

	await page.getByRole('button', { name: 'Compared with' }).click();
	await expect(page.getByRole('heading', { name: `Bill ${yearAgoBill.number}` })).toBeVisible();
});

test.describe('in Italian', () => {
	test.use({ locale: 'it-IT' });

	test('a customer exports the gas bills for an accountant', async ({ page, backOffice }) => {
		const customer = await backOffice.createRegisteredCustomer();
		await backOffice.createBill(await backOffice.createSupply(customer));
		const gasSupply = await backOffice.createSupply(customer, {
			commodity: 'gas',
			pointCode: '00880000000101',
		});
		await backOffice.createBill(gasSupply, {
			number: '=G-1',
			issueDate: '2026-09-06',
			periodFrom: '2026-06-01',
			periodTo: '2026-07-31',
			dueDate: '2026-09-26',
			amountCents: -1860,
			vatCents: -169,
			consumptionQty: 25.5,
		});
		await launchSignedIn(page, customer, '/bills');

		await page.getByRole('tab', { name: 'Gas' }).click();
		const downloadPromise = page.waitForEvent('download');
		await page.getByRole('button', { name: 'Esporta CSV' }).click();

		const csv = await readFile(await (await downloadPromise).path(), 'utf8');
		expect(csv.split('\r\n')).toEqual([
			expect.stringMatching(/^\uFEFFNumero;Data di emissione;/),
			"'=G-1;06/09/2026;Gas;PDR 00880000000101;Via Garibaldi 12, 20121 Milano MI;01/06/2026;31/07/2026;25,5;Sm3;-16,91;-1,69;-18,60;0,00;26/09/2026;A credito;",
		]);
	});
});
