import { addMonths, type CalendarDate, countMonthsBetween, getYear } from './calendar';
import {
	findCompleteMonth,
	findLastYear,
	listMonths,
	type MonthlyValue,
	type Series,
} from './consumption-series';

const FEEDBACK_THRESHOLD_PERCENT = 10;

/** A result, and whether any value behind it is an estimate. */
export type Figure = { value: number; isEstimated: boolean };

export type Comparison = {
	baseMonth: CalendarDate;
	/** Undefined when `baseMonth` is missing or partial. */
	base: MonthlyValue | undefined;
	/** The month minus its base, or null when either is missing or partial. */
	difference: number | null;
	percentChange: number | null;
	isEstimated: boolean;
};

export type YearToDate = {
	total: number;
	lastYearTotal: number;
	percentChange: number | null;
	/** How many months since January are missing or partial in either year. */
	skippedMonthCount: number;
	isEstimated: boolean;
};

export type Trend = 'up' | 'down' | 'stable';

/** Quantities have at most 3 decimals, so arithmetic on thousandths has no floating-point error. */
function convertToThousandths(value: number): number {
	return Math.round(value * 1000);
}

function sumValues(values: readonly number[]): number {
	return values.reduce((total, value) => total + convertToThousandths(value), 0) / 1000;
}

/**
 * Returns the percent change rounded to 1 decimal, half away from zero, or null when `previous`
 * is 0 or a credit.
 */
export function calculatePercentChange(current: number, previous: number): number | null {
	const base = convertToThousandths(previous);
	if (base <= 0) return null;
	const difference = convertToThousandths(current) - base;
	const tenths = Math.round((Math.abs(difference) * 1000) / base);
	return tenths === 0 ? 0 : (Math.sign(difference) * tenths) / 10;
}

/** Returns the mean of those `months` that have a complete value, or null when none has. */
export function calculateAverage(series: Series, months: readonly CalendarDate[]): Figure | null {
	const entries = months.flatMap((month) => findCompleteMonth(series, month) ?? []);
	if (entries.length === 0) return null;

	return {
		value: sumValues(entries.map((entry) => entry.value)) / entries.length,
		isEstimated: entries.some((entry) => entry.isEstimated),
	};
}

export function compareMonths(
	series: Series,
	month: CalendarDate,
	baseMonth: CalendarDate
): Comparison {
	const current = findCompleteMonth(series, month);
	const base = findCompleteMonth(series, baseMonth);
	if (current === undefined || base === undefined) {
		return { baseMonth, base, difference: null, percentChange: null, isEstimated: false };
	}

	return {
		baseMonth,
		base,
		difference: sumValues([current.value, -base.value]),
		percentChange: calculatePercentChange(current.value, base.value),
		isEstimated: current.isEstimated || base.isEstimated,
	};
}

export function compareWithPreviousMonth(series: Series, month: CalendarDate): Comparison {
	return compareMonths(series, month, addMonths(month, -1));
}

export function compareWithLastYear(series: Series, month: CalendarDate): Comparison {
	return compareMonths(series, month, addMonths(month, -12));
}

/** Returns the same month of last year minus `month`, or null when either is missing or partial. */
export function calculateSavings(series: Series, month: CalendarDate): Figure | null {
	const { difference, isEstimated } = compareWithLastYear(series, month);
	if (difference === null) return null;
	return { value: difference === 0 ? 0 : -difference, isEstimated };
}

function getTrend(percentChange: number): Trend {
	if (percentChange >= FEEDBACK_THRESHOLD_PERCENT) return 'up';
	return percentChange <= -FEEDBACK_THRESHOLD_PERCENT ? 'down' : 'stable';
}

/**
 * Judges `month` against last year, because gas use more than doubles every autumn, and against
 * the previous month only when last year has no complete reading. Null when there is no percentage.
 */
export function getFeedback(
	series: Series,
	month: CalendarDate
): { trend: Trend; baseMonth: CalendarDate; isEstimated: boolean } | null {
	const lastYear = compareWithLastYear(series, month);
	const { percentChange, baseMonth, isEstimated } = lastYear.base
		? lastYear
		: compareWithPreviousMonth(series, month);

	return percentChange === null
		? null
		: { trend: getTrend(percentChange), baseMonth, isEstimated };
}

/**
 * Sums January to `endMonth` in its year and the year before. A month counts only when it is
 * complete in both, so that a gap never reads as a saving. Null when no month does.
 */
export function calculateYearToDate(series: Series, endMonth: CalendarDate): YearToDate | null {
	const monthCount = countMonthsBetween(`${getYear(endMonth)}-01-01`, endMonth) + 1;
	const pairs = listMonths(endMonth, monthCount).flatMap((month) => {
		const current = findCompleteMonth(series, month);
		const base = findLastYear(series, month);
		return current && base ? { current, base } : [];
	});
	if (pairs.length === 0) return null;
	const total = sumValues(pairs.map(({ current }) => current.value));
	const lastYearTotal = sumValues(pairs.map(({ base }) => base.value));

	return {
		total,
		lastYearTotal,
		percentChange: calculatePercentChange(total, lastYearTotal),
		skippedMonthCount: monthCount - pairs.length,
		isEstimated: pairs.some(({ current, base }) => current.isEstimated || base.isEstimated),
	};
}
