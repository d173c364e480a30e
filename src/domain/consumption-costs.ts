import type { Bill } from '@/src/api/generated';

import { allocateProportionally } from './allocation';
import { type CalendarDate, countMonthsBetween, getMonthEnd, getMonthStart } from './calendar';
import { listMonths, type MonthlyValue, type Series } from './consumption-series';

/** The part of one bill that falls in one month. `firstDay` and `lastDay` are days of that month. */
type BillShare = {
	month: CalendarDate;
	firstDay: number;
	lastDay: number;
	cents: number;
	isEstimated: boolean;
};

function getDayOfMonth(date: CalendarDate): number {
	return Number(date.slice(8));
}

function spreadBill({ periodFrom, periodTo, amountCents, consumptionSource }: Bill): BillShare[] {
	const months = listMonths(
		getMonthStart(periodTo),
		countMonthsBetween(periodFrom, periodTo) + 1
	);
	const spans = months.map((month, index) => ({
		month,
		firstDay: index === 0 ? getDayOfMonth(periodFrom) : 1,
		lastDay: getDayOfMonth(index === months.length - 1 ? periodTo : getMonthEnd(month)),
	}));
	const amounts = allocateProportionally(
		amountCents,
		spans.map((span) => span.lastDay - span.firstDay + 1)
	);

	return spans.map((span, index) => ({
		...span,
		cents: amounts[index] ?? 0,
		isEstimated: consumptionSource === 'estimated',
	}));
}

function sumShares(month: CalendarDate, shares: readonly BillShare[]): MonthlyValue {
	const days = Array.from({ length: getDayOfMonth(getMonthEnd(month)) }, (_, index) => index + 1);

	return {
		month,
		value: shares.reduce((total, share) => total + share.cents, 0),
		isEstimated: shares.some((share) => share.isEstimated),
		isPartial: !days.every((day) =>
			shares.some((share) => share.firstDay <= day && day <= share.lastDay)
		),
	};
}

/**
 * Spreads each bill of a supply evenly over the days of its period, so that the months sum to the
 * bills to the cent. A month with a day that no bill covers is partial.
 *
 * When `bills` is only the newest part of the history, `cutoffDate` is the issue date at which it
 * stops. Months up to that date are left out, because an older bill may belong to them.
 */
export function buildCostSeries(
	bills: readonly Bill[],
	supplyId: string,
	cutoffDate: CalendarDate | null
): Series {
	const shares = bills.filter((bill) => bill.supplyId === supplyId).flatMap(spreadBill);

	return [...new Set(shares.map((share) => share.month))]
		.filter((month) => cutoffDate === null || month > cutoffDate)
		.sort()
		.map((month) =>
			sumShares(
				month,
				shares.filter((share) => share.month === month)
			)
		);
}
