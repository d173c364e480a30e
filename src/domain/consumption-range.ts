import { addMonths, type CalendarDate, countMonthsBetween } from './calendar';
import {
	findCompleteMonth,
	findLastYear,
	findLatestCompleteMonth,
	listMonths,
	type Series,
} from './consumption-series';

export const RANGE_LENGTHS = [6, 12] as const;

export type RangeLength = (typeof RANGE_LENGTHS)[number];

/** The first and the last month that a chart can page to. */
export type MonthBounds = { firstMonth: CalendarDate; lastMonth: CalendarDate };

export type MonthRange = {
	/** Oldest first. */
	months: CalendarDate[];
	/** The last month of the adjacent page, or null at that end of the history. */
	earlierEndMonth: CalendarDate | null;
	laterEndMonth: CalendarDate | null;
};

export type MonthPair = { month: CalendarDate; baseMonth: CalendarDate };

/** Returns null for an empty series. `entries` may be several series joined, in any order. */
export function getMonthBounds(entries: Series): MonthBounds | null {
	const months = entries.map((entry) => entry.month).sort();
	const firstMonth = months.at(0);
	const lastMonth = months.at(-1);
	return firstMonth && lastMonth ? { firstMonth, lastMonth } : null;
}

/** Pages count back from `lastMonth`. Returns the last month of the page that holds `month`. */
export function getPageEndMonth(
	{ lastMonth }: MonthBounds,
	month: CalendarDate,
	rangeLength: RangeLength
): CalendarDate {
	const pageIndex = Math.floor(countMonthsBetween(month, lastMonth) / rangeLength);
	return addMonths(lastMonth, -pageIndex * rangeLength);
}

/** Returns `chosenMonth`, or the latest complete month when it is null or on no page. */
export function getSelectedMonth(
	series: Series,
	bounds: MonthBounds,
	chosenMonth: CalendarDate | null,
	rangeLength: RangeLength
): CalendarDate {
	const isOnPage =
		chosenMonth !== null &&
		chosenMonth <= bounds.lastMonth &&
		getPageEndMonth(bounds, chosenMonth, rangeLength) >= bounds.firstMonth;

	return isOnPage ? chosenMonth : (findLatestCompleteMonth(series)?.month ?? bounds.lastMonth);
}

export function getMonthRange(
	{ firstMonth, lastMonth }: MonthBounds,
	endMonth: CalendarDate,
	rangeLength: RangeLength
): MonthRange {
	const earlierEndMonth = addMonths(endMonth, -rangeLength);

	return {
		months: listMonths(endMonth, rangeLength),
		earlierEndMonth: earlierEndMonth >= firstMonth ? earlierEndMonth : null,
		laterEndMonth: endMonth < lastMonth ? addMonths(endMonth, rangeLength) : null,
	};
}

/** Returns the latest complete month of the page that ends with `endMonth`, or else `endMonth`. */
export function getDefaultMonth(
	series: Series,
	endMonth: CalendarDate,
	rangeLength: RangeLength
): CalendarDate {
	const months = listMonths(endMonth, rangeLength);
	const entries = series.filter((entry) => months.includes(entry.month));
	return findLatestCompleteMonth(entries)?.month ?? endMonth;
}

/**
 * Returns the two months on which the picker opens: `selectedMonth` and the year before, falling back
 * to the latest complete months. Null when the series has fewer than two.
 */
export function getDefaultMonthPair(series: Series, selectedMonth: CalendarDate): MonthPair | null {
	const current = findCompleteMonth(series, selectedMonth) ?? findLatestCompleteMonth(series);
	if (current === undefined) return null;
	const base =
		findLastYear(series, current.month) ??
		findLatestCompleteMonth(series.filter((entry) => entry !== current));

	return base ? { month: current.month, baseMonth: base.month } : null;
}
