import { buildSeries, skipMonths } from '@/test/series';

import { listMonths } from '../consumption-series';
import {
	calculateAverage,
	calculatePercentChange,
	calculateSavings,
	calculateYearToDate,
	compareWithLastYear,
	compareWithPreviousMonth,
	getFeedback,
} from '../consumption-statistics';

const JANUARY = '2027-01-01';
const PARTIAL_JANUARY = { quantity: 60, coverageEndDate: '2027-01-09' };

function buildJanuaries(lastYear, thisYear, december = null) {
	return buildSeries('2026-01-01', [lastYear, ...skipMonths(10), december, thisYear]);
}

describe('average', () => {
	const calculateQuarterAverage = (fixtures) =>
		calculateAverage(buildSeries('2026-11-01', fixtures), listMonths(JANUARY, 3));

	test('a month of 0 counts', () => {
		expect(calculateQuarterAverage([100, 0, 100]).value).toBeCloseTo(66.7, 1);
	});

	test('a missing month is skipped', () => {
		expect(calculateQuarterAverage([100, null, 100])).toEqual({
			value: 100,
			isEstimated: false,
		});
	});

	test('a partial month is skipped', () => {
		expect(calculateQuarterAverage([100, 120, PARTIAL_JANUARY]).value).toBe(110);
	});

	test('an estimate counts and marks the result', () => {
		expect(calculateQuarterAverage([100, { quantity: 120, source: 'estimated' }])).toEqual({
			value: 110,
			isEstimated: true,
		});
	});

	test('a month outside the range is ignored', () => {
		expect(calculateQuarterAverage([100, 100, 100, 900]).value).toBe(100);
	});

	test('a range with no complete month has none', () => {
		expect(calculateQuarterAverage([null, null, PARTIAL_JANUARY])).toBeNull();
	});
});

describe('percent change', () => {
	test.each([
		[90, 110, -18.2],
		[0, 50, -100],
		[120_000, 0.4, 29_999_900],
	])('%d against %d is %d', (current, previous, expected) => {
		expect(calculatePercentChange(current, previous)).toBe(expected);
	});

	// In floating point, (100.05 - 100) / 100 * 100 is 0.04999999999999716.
	test.each([
		[100.05, 100, 0.1],
		[99.95, 100, -0.1],
		[2.001, 2, 0.1],
	])('%d against %d rounds half away from zero to %d', (current, previous, expected) => {
		expect(calculatePercentChange(current, previous)).toBe(expected);
	});

	test('a decrease that rounds to zero is not negative zero', () => {
		expect(calculatePercentChange(99.99, 100)).toBe(0);
	});

	test.each([0, -1860])('a base of %d has none', (previous) => {
		expect(calculatePercentChange(100, previous)).toBeNull();
	});
});

describe('comparison', () => {
	test('a missing previous month is not replaced by the month before it', () => {
		const series = buildSeries('2026-11-01', [100, null, 120]);

		expect(compareWithPreviousMonth(series, JANUARY)).toMatchObject({
			baseMonth: '2026-12-01',
			percentChange: null,
		});
	});

	test('a partial month is not compared', () => {
		const series = buildJanuaries(200, PARTIAL_JANUARY);

		expect(compareWithLastYear(series, JANUARY).percentChange).toBeNull();
	});

	test('a partial month is not a base', () => {
		const series = buildJanuaries({ quantity: 60, coverageEndDate: '2026-01-09' }, 200);

		expect(compareWithLastYear(series, JANUARY).percentChange).toBeNull();
	});

	test('an estimated base marks the result', () => {
		const series = buildJanuaries({ source: 'estimated' }, 200);

		expect(compareWithLastYear(series, JANUARY).isEstimated).toBe(true);
	});
});

describe('savings', () => {
	test.each([
		[110, 90, 20],
		[90, 110, -20],
		[90, 90, 0],
		[0.3, 0.1, 0.2],
	])('%d last year and %d this year is %d', (lastYear, thisYear, expected) => {
		expect(calculateSavings(buildJanuaries(lastYear, thisYear), JANUARY).value).toBe(expected);
	});

	test('there are none without a year-ago reading', () => {
		expect(calculateSavings(buildJanuaries(null, 90, 110), JANUARY)).toBeNull();
	});

	test('a partial month has none', () => {
		expect(calculateSavings(buildJanuaries(200, PARTIAL_JANUARY), JANUARY)).toBeNull();
	});
});

describe('feedback', () => {
	test.each([
		[110, 'up'],
		[109.95, 'up'],
		[109.94, 'stable'],
		[90.06, 'stable'],
		[90.05, 'down'],
		[90, 'down'],
	])('%d against 100 is %s, as the displayed percentage says', (thisYear, expectedTrend) => {
		expect(getFeedback(buildJanuaries(100, thisYear), JANUARY).trend).toBe(expectedTrend);
	});

	test('the base is last year when it has a reading', () => {
		expect(getFeedback(buildJanuaries(200, 160, 80), JANUARY)).toMatchObject({
			trend: 'down',
			baseMonth: '2026-01-01',
		});
	});

	test('the base is the previous month without a year-ago reading', () => {
		expect(getFeedback(buildJanuaries(null, 160, 80), JANUARY)).toMatchObject({
			trend: 'up',
			baseMonth: '2026-12-01',
		});
	});

	test('a year-ago reading of 0 gives no feedback and no other base', () => {
		expect(getFeedback(buildJanuaries(0, 160, 200), JANUARY)).toBeNull();
	});

	test('9 days of January against all of last January give no feedback', () => {
		expect(getFeedback(buildJanuaries(200, PARTIAL_JANUARY, 190), JANUARY)).toBeNull();
	});
});

describe('year to date', () => {
	const calculateToMarch = (lastYear, thisYear) =>
		calculateYearToDate(
			[...buildSeries('2025-01-01', lastYear), ...buildSeries('2026-01-01', thisYear)],
			'2026-03-01'
		);

	test('only the same months of last year count', () => {
		expect(calculateToMarch([100, 100, 100, 900], [90, 90, 90, 5])).toEqual({
			total: 270,
			lastYearTotal: 300,
			percentChange: -10,
			skippedMonthCount: 0,
			isEstimated: false,
		});
	});

	test.each([
		['missing this year', [100, 500, 100], [90, null, 90]],
		['missing last year', [100, null, 100], [90, 500, 90]],
		['partial', [100, 100, 500], [90, 90, { coverageEndDate: '2026-03-09' }]],
	])('a month that is %s is left out of both years', (_description, lastYear, thisYear) => {
		expect(calculateToMarch(lastYear, thisYear)).toMatchObject({
			total: 180,
			lastYearTotal: 200,
			skippedMonthCount: 1,
		});
	});

	test('an estimate in either year marks the result', () => {
		expect(calculateToMarch([{ source: 'estimated' }], [90]).isEstimated).toBe(true);
	});

	test('there is none without a month in both years', () => {
		expect(calculateToMarch([100], [null, 90])).toBeNull();
	});
});
