import type { Reading, Unit } from '@/src/api/generated';

import { addMonths, type CalendarDate, getMonthEnd } from './calendar';

/** One month of a series. `month` is its first day, and `value` a quantity or cents. */
export type MonthlyValue = {
	month: CalendarDate;
	value: number;
	isEstimated: boolean;
	/** The value covers only some days of the month, so no statistic uses it. */
	isPartial: boolean;
};

export type MonthlyReading = MonthlyValue & { reading: Reading };

/** The months of one supply that have a value, oldest first. */
export type Series<Entry extends MonthlyValue = MonthlyValue> = readonly Entry[];

/** What the values of a series measure. `EUR` values are cents. */
export type SeriesUnit = Unit | 'EUR';

export type ChartBar = {
	month: CalendarDate;
	entry: MonthlyValue | undefined;
	lastYear: MonthlyValue | undefined;
};

export type BarVariant = 'actual' | 'estimated' | 'partial' | 'zero' | 'missing';

export function buildReadingSeries(
	readings: readonly Reading[],
	supplyId: string
): Series<MonthlyReading> {
	return readings
		.filter((reading) => reading.supplyId === supplyId)
		.sort((first, second) => (first.month < second.month ? -1 : 1))
		.map((reading) => ({
			month: reading.month,
			value: reading.quantity,
			isEstimated: reading.source === 'estimated',
			isPartial:
				reading.coverageEndDate !== null &&
				reading.coverageEndDate < getMonthEnd(reading.month),
			reading,
		}));
}

export function findMonth<Entry extends MonthlyValue>(
	series: Series<Entry>,
	month: CalendarDate
): Entry | undefined {
	return series.find((entry) => entry.month === month);
}

export function findCompleteMonth<Entry extends MonthlyValue>(
	series: Series<Entry>,
	month: CalendarDate
): Entry | undefined {
	return series.find((entry) => entry.month === month && !entry.isPartial);
}

/** Returns the same month of the year before, when it is complete. */
export function findLastYear(series: Series, month: CalendarDate): MonthlyValue | undefined {
	return findCompleteMonth(series, addMonths(month, -12));
}

export function findLatestCompleteMonth<Entry extends MonthlyValue>(
	series: Series<Entry>
): Entry | undefined {
	return series.filter((entry) => !entry.isPartial).at(-1);
}

/** Returns the instant at which a reading last arrived, which may be a correction of an old month. */
export function getLatestReceivedAt(readings: readonly Reading[]): Date | null {
	const times = readings.map((reading) => Date.parse(reading.receivedAt));
	return times.length > 0 ? new Date(Math.max(...times)) : null;
}

/** Returns `monthCount` consecutive months that end with `endMonth`, oldest first. */
export function listMonths(endMonth: CalendarDate, monthCount: number): CalendarDate[] {
	return Array.from({ length: monthCount }, (_, index) =>
		addMonths(endMonth, index + 1 - monthCount)
	);
}

export function buildChartBars(series: Series, months: readonly CalendarDate[]): ChartBar[] {
	return months.map((month) => ({
		month,
		entry: findMonth(series, month),
		lastYear: findLastYear(series, month),
	}));
}

export function getBarVariant(entry: MonthlyValue | undefined): BarVariant {
	if (entry === undefined) return 'missing';
	if (entry.isPartial) return 'partial';
	if (entry.value === 0) return 'zero';
	return entry.isEstimated ? 'estimated' : 'actual';
}
