import { parse } from 'papaparse';

import type { Bill, Supply } from '@/src/api/generated';
import { en } from '@/src/i18n/en';
import { buildBill, buildSupply } from '@/test/factories';

import { createBillsCsv } from '../bill-export';

const labels = {
	columns: en.bills.export.columns,
	commodities: en.common.commodity,
	statuses: en.common.billStatus,
};

function exportBills(bills: Partial<Bill>[], supply: Partial<Supply> = {}) {
	const entries = bills.map((bill) => ({ bill: buildBill(bill), supply: buildSupply(supply) }));
	return createBillsCsv(entries, labels, '2027-01-11');
}

function parseRows(csv: string) {
	return parse(csv, { header: true, delimiter: ';' }).data;
}

test('the file has a byte order mark, semicolons, decimal commas and day-first dates', () => {
	expect(exportBills([{ amountCents: 123450, consumptionQty: 1138.5 }])).toBe(
		'\uFEFFNumber;Issue date;Type;Supply point;Address;Period from;Period to;Consumption;Unit;' +
			'Before VAT (€);VAT (€);Total (€);Left to pay (€);Due date;Status;Payment date\r\n' +
			'E-27-00102;06/01/2027;Electricity;POD IT001E00000101;Via Garibaldi 12, 20121 Milano MI;' +
			'01/11/2026;31/12/2026;1138,5;kWh;1222,55;11,95;1234,50;1234,50;26/01/2027;Unpaid;'
	);
});

test.each(['=1+1', '+39', '-12', '@SUM(A1)', ' =1+1'])('the text "%s" is not a formula', (text) => {
	const rows = parseRows(exportBills([{ number: text }], { address: text }));

	expect(rows).toMatchObject([{ Number: `'${text}`, Address: `'${text}` }]);
});

test.each(['000123', '1/2027', '12E3'])('the bill number "%s" stays text', (number) => {
	expect(parseRows(exportBills([{ number }]))).toMatchObject([{ Number: `'${number}` }]);
});

test('a negative amount stays a number', () => {
	const rows = parseRows(exportBills([{ amountCents: -1860, vatCents: -169 }]));

	expect(rows).toMatchObject([{ 'Total (€)': '-18,60', 'VAT (€)': '-1,69' }]);
});

test('a semicolon or a quote in an address stays in its cell', () => {
	const rows = parseRows(exportBills([{}], { address: 'Via "Nuova" 1; scala B' }));

	expect(rows).toMatchObject([{ Address: 'Via "Nuova" 1; scala B', Unit: 'kWh' }]);
});

test('the payment date is the date in Rome', () => {
	const rows = parseRows(exportBills([{ status: 'paid', paidAt: '2027-01-09T23:00:00Z' }]));

	expect(rows).toMatchObject([{ 'Payment date': '10/01/2027' }]);
});

test('rows are in order of issue', () => {
	const rows = parseRows(exportBills([{ issueDate: '2027-01-06' }, { issueDate: '2026-11-06' }]));

	expect(rows).toMatchObject([{ 'Issue date': '06/11/2026' }, { 'Issue date': '06/01/2027' }]);
});
