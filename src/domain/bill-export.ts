import { unparse } from 'papaparse';

import type { Commodity } from '@/src/api/generated';

import type { BillWithSupply } from './bill-filters';
import { formatPlainAmount } from './bill-payment';
import {
	type DisplayStatus,
	getDisplayStatus,
	getOutstandingCents,
	getPaymentDate,
} from './bill-status';
import type { CalendarDate } from './calendar';
import { formatPointCode, UNITS } from './sites';

const COLUMNS = [
	'number',
	'issueDate',
	'commodity',
	'pointCode',
	'address',
	'periodFrom',
	'periodTo',
	'consumption',
	'unit',
	'beforeVat',
	'vat',
	'total',
	'outstanding',
	'dueDate',
	'status',
	'paymentDate',
] as const;

type Column = (typeof COLUMNS)[number];

export type CsvLabels = {
	columns: Record<Column, string>;
	commodities: Record<Commodity, string>;
	statuses: Record<DisplayStatus, string>;
};

/** Without it, Excel reads UTF-8 as Windows-1252. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PATTERN = /^\s*[=+\-@]/;
/** Excel would turn "000123", "12E3" or "1/2027" into a number or a date. */
const NUMBER_PATTERN = /^\d[\d.,:/\-e]*$/i;

/** Papa Parse's `escapeFormulae` is not used, because it would escape negative amounts as well. */
function escapeText(text: string): string {
	return FORMULA_PATTERN.test(text) || NUMBER_PATTERN.test(text) ? `'${text}` : text;
}

function formatItalianDate(date: CalendarDate): string {
	return date.split('-').reverse().join('/');
}

function createRow(
	{ bill, supply }: BillWithSupply,
	labels: CsvLabels,
	today: CalendarDate
): Record<Column, string> {
	const paymentDate = getPaymentDate(bill);

	return {
		number: escapeText(bill.number),
		issueDate: formatItalianDate(bill.issueDate),
		commodity: labels.commodities[supply.commodity],
		// The prefix keeps the 14 digits of a PDR as text.
		pointCode: formatPointCode(supply),
		address: escapeText(supply.address),
		periodFrom: formatItalianDate(bill.periodFrom),
		periodTo: formatItalianDate(bill.periodTo),
		consumption: String(bill.consumptionQty).replace('.', ','),
		unit: UNITS[supply.commodity],
		beforeVat: formatPlainAmount(bill.amountCents - bill.vatCents),
		vat: formatPlainAmount(bill.vatCents),
		total: formatPlainAmount(bill.amountCents),
		outstanding: formatPlainAmount(getOutstandingCents(bill)),
		dueDate: formatItalianDate(bill.dueDate),
		status: labels.statuses[getDisplayStatus(bill, today)],
		paymentDate: paymentDate === null ? '' : formatItalianDate(paymentDate),
	};
}

/**
 * Returns a CSV file, earliest issue date first, for Excel with Italian regional settings, whatever
 * the language of `labels`.
 */
export function createBillsCsv(
	entries: readonly BillWithSupply[],
	labels: CsvLabels,
	today: CalendarDate
): string {
	const sortedEntries = [...entries].sort(
		(first, second) => Date.parse(first.bill.issueDate) - Date.parse(second.bill.issueDate)
	);
	const rows = [labels.columns, ...sortedEntries.map((entry) => createRow(entry, labels, today))];

	return (
		BYTE_ORDER_MARK + unparse(rows, { columns: [...COLUMNS], header: false, delimiter: ';' })
	);
}
