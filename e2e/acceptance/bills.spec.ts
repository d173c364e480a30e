import { expect } from '@playwright/test';

import { addDays } from '@/src/domain/calendar';

import { SAMPLE_PDF, today } from '../support/back-office';
import { getBillRow } from '../support/bills';
import { launchSignedIn, openTab, test } from '../support/fixtures';

const RED = 'rgb(179, 32, 44)';

test('an account with no bills shows "No bills yet"', async ({ page, backOffice }) => {
	const customer = await backOffice.createRegisteredCustomer();
	await backOffice.createSupply(customer);
	await launchSignedIn(page, customer);

	await openTab(page, 'Bills');

	await expect(page).toHaveURL('/bills');
	await expect(page.getByRole('heading', { name: 'No bills yet' })).toBeVisible();
});

test('an unpaid bill that was due yesterday is overdue and red', async ({ page, backOffice }) => {
	const customer = await backOffice.createRegisteredCustomer();
	const supply = await backOffice.createSupply(customer);
	const bill = await backOffice.createBill(supply, { dueDate: addDays(today, -1) });
	await launchSignedIn(page, customer);

	await openTab(page, 'Bills');

	const row = getBillRow(page, bill);
	await expect(row.getByText('Overdue')).toHaveCSS('color', RED);
	await expect(row.getByText('€131.40')).toHaveCSS('color', RED);
});

test('Download PDF opens the document in the viewer', async ({ page, backOffice }) => {
	const customer = await backOffice.createRegisteredCustomer();
	const bill = await backOffice.createBill(await backOffice.createSupply(customer));
	await backOffice.uploadBillPdf(bill);
	await launchSignedIn(page, customer, '/bills');
	await getBillRow(page, bill).click();

	const viewerPromise = page.waitForEvent('popup');
	await page.getByRole('button', { name: 'Download PDF' }).click();

	const document = await page.evaluate(
		async (url) => {
			const response = await fetch(url);
			return { type: response.headers.get('Content-Type'), content: await response.text() };
		},
		(await viewerPromise).url()
	);
	expect(document).toEqual({ type: 'application/pdf', content: SAMPLE_PDF });
});

test('a PDF removed from the server shows "Document not available"', async ({
	page,
	backOffice,
}) => {
	const customer = await backOffice.createRegisteredCustomer();
	const bill = await backOffice.createBill(await backOffice.createSupply(customer));
	await backOffice.uploadBillPdf(bill);
	await launchSignedIn(page, customer, `/bills/${bill.id}`);
	await backOffice.send('DELETE', `/bills/${bill.id}/pdf`);

	await page.getByRole('button', { name: 'Download PDF' }).click();

	await expect(page.getByText('Document not available, try later')).toBeVisible();
	await expect(page.getByRole('heading', { name: `Bill ${bill.number}` })).toBeVisible();
});
