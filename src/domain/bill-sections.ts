import type { BillWithSupply } from './bill-filters';
import { isOutstanding, sumOutstandingCents } from './bill-status';
import { getYear } from './calendar';

export type BillSection = {
	/** The year of issue, or null for the bills to pay. */
	year: number | null;
	entries: BillWithSupply[];
	/** Null when bills of the section may be missing. */
	totalCents: number | null;
};

function createToPaySection(entries: BillWithSupply[]): BillSection {
	return {
		year: null,
		entries: entries.sort(
			(first, second) => Date.parse(first.bill.dueDate) - Date.parse(second.bill.dueDate)
		),
		totalCents: sumOutstandingCents(entries.map(({ bill }) => bill)),
	};
}

/**
 * Returns the bills to pay, earliest due date first, and then the other bills by year of issue.
 * `entries` must have the latest issue date first. Without a complete history, the earliest year
 * has no total.
 */
export function groupBillSections(
	entries: readonly BillWithSupply[],
	{ isHistoryComplete }: { isHistoryComplete: boolean }
): BillSection[] {
	const entriesToPay: BillWithSupply[] = [];
	const entriesByYear = new Map<number, BillWithSupply[]>();
	for (const entry of entries) {
		if (isOutstanding(entry.bill)) {
			entriesToPay.push(entry);
		} else {
			const year = getYear(entry.bill.issueDate);
			const yearEntries = entriesByYear.get(year) ?? [];
			yearEntries.push(entry);
			entriesByYear.set(year, yearEntries);
		}
	}

	const yearSections = [...entriesByYear].map(([year, yearEntries], index) => ({
		year,
		entries: yearEntries,
		totalCents:
			isHistoryComplete || index < entriesByYear.size - 1
				? yearEntries.reduce((total, { bill }) => total + bill.amountCents, 0)
				: null,
	}));
	return entriesToPay.length > 0
		? [createToPaySection(entriesToPay), ...yearSections]
		: yearSections;
}
