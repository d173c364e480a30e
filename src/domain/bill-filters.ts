import type { Bill, Commodity, Supply } from '@/src/api/generated';

import { getDisplayStatus, isOutstanding, isPastDue } from './bill-status';
import { type CalendarDate, getYear } from './calendar';
import { getSiteId } from './sites';

export const STATUS_FILTERS = ['unpaid', 'overdue', 'partially_paid', 'paid', 'credit'] as const;
export const ACTIVE_SUPPLIES = 'active';

type StatusFilter = (typeof STATUS_FILTERS)[number];

/** A null filter matches every bill. */
export type BillFilters = {
	commodity: Commodity | null;
	status: StatusFilter | null;
	/** The year of the issue date. */
	year: number | null;
	/** A site id, or `ACTIVE_SUPPLIES`. */
	site: string | null;
};

export const NO_FILTERS: BillFilters = { commodity: null, status: null, year: null, site: null };

export type BillWithSupply = { bill: Bill; supply: Supply };

/** "Unpaid" and "Overdue" are wider than their badges, so that neither hides money owed. */
function matchesStatus(bill: Bill, status: StatusFilter, today: CalendarDate): boolean {
	if (status === 'unpaid') return isOutstanding(bill);
	if (status === 'overdue') return isPastDue(bill, today);
	return getDisplayStatus(bill, today) === status;
}

function matchesSupply(supply: Supply, { commodity, site }: BillFilters): boolean {
	if (commodity !== null && supply.commodity !== commodity) return false;
	if (site === ACTIVE_SUPPLIES) return supply.status === 'active';
	return site === null || getSiteId(supply) === site;
}

/** Returns the bills that match `filters`, in their original order. */
export function filterBills(
	bills: readonly Bill[],
	supplies: readonly Supply[],
	filters: BillFilters,
	today: CalendarDate
): BillWithSupply[] {
	const { status, year } = filters;
	const matchingSupplies = supplies.filter((supply) => matchesSupply(supply, filters));
	const suppliesById = new Map(matchingSupplies.map((supply) => [supply.id, supply]));

	const matches: BillWithSupply[] = [];
	for (const bill of bills) {
		const supply = suppliesById.get(bill.supplyId);
		if (
			supply &&
			(year === null || getYear(bill.issueDate) === year) &&
			(status === null || matchesStatus(bill, status, today))
		) {
			matches.push({ bill, supply });
		}
	}
	return matches;
}

/** True when only outstanding bills can match. A sync holds all of those, whatever their age. */
export function matchesOnlyOutstanding({ status }: BillFilters): boolean {
	return status === 'unpaid' || status === 'overdue' || status === 'partially_paid';
}

/** Returns the years in which `bills` were issued, latest first. */
export function listIssueYears(bills: readonly Bill[]): number[] {
	const years = new Set(bills.map((bill) => getYear(bill.issueDate)));
	return [...years].sort((first, second) => second - first);
}
