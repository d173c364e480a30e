import { buildSeries, skipMonths } from '@/test/series';

import {
	getDefaultMonth,
	getDefaultMonthPair,
	getMonthBounds,
	getMonthRange,
	getPageEndMonth,
	getSelectedMonth,
} from '../consumption-range';

const BOUNDS = { firstMonth: '2025-11-01', lastMonth: '2026-12-01' };
const PARTIAL_DECEMBER = { coverageEndDate: '2026-12-09' };

test('the bounds end at the latest reading, even a partial one', () => {
	const series = buildSeries('2026-10-01', [100, null, PARTIAL_DECEMBER]);

	expect(getMonthBounds(series)).toEqual({ firstMonth: '2026-10-01', lastMonth: '2026-12-01' });
});

test('an empty series has no bounds', () => {
	expect(getMonthBounds([])).toBeNull();
});

test.each([
	['2026-07-01', '2026-12-01'],
	['2026-06-01', '2026-06-01'],
])('%s is on the 6-month page that ends with %s', (month, expectedEndMonth) => {
	expect(getPageEndMonth(BOUNDS, month, 6)).toBe(expectedEndMonth);
});

test('the latest page ends at the last month and has no later page', () => {
	expect(getMonthRange(BOUNDS, '2026-12-01', 6)).toEqual({
		months: [
			'2026-07-01',
			'2026-08-01',
			'2026-09-01',
			'2026-10-01',
			'2026-11-01',
			'2026-12-01',
		],
		earlierEndMonth: '2026-06-01',
		laterEndMonth: null,
	});
});

test('the page of the first month has no earlier page', () => {
	expect(getMonthRange(BOUNDS, '2025-12-01', 12)).toMatchObject({
		earlierEndMonth: null,
		laterEndMonth: '2026-12-01',
	});
});

describe('selected month', () => {
	const series = buildSeries('2025-11-01', [100, ...skipMonths(11), 100, PARTIAL_DECEMBER]);

	test('it starts on the latest complete month', () => {
		expect(getSelectedMonth(series, BOUNDS, null, 6)).toBe('2026-11-01');
	});

	test('it starts on a partial month when no month is complete', () => {
		expect(getSelectedMonth(series.slice(-1), BOUNDS, null, 6)).toBe('2026-12-01');
	});

	test('a missing month of the earliest page can be chosen', () => {
		expect(getSelectedMonth(series, BOUNDS, '2025-07-01', 6)).toBe('2025-07-01');
	});

	test.each(['2025-06-01', '2027-01-01'])('%s, which is on no page, is dropped', (month) => {
		expect(getSelectedMonth(series, BOUNDS, month, 6)).toBe('2026-11-01');
	});
});

test('a page opens on its latest complete month', () => {
	const series = buildSeries('2026-04-01', [100, 100, null, 100]);

	expect(getDefaultMonth(series, '2026-06-01', 6)).toBe('2026-05-01');
});

test('a page with no reading opens on its last month', () => {
	expect(getDefaultMonth(buildSeries('2025-01-01', [100]), '2026-06-01', 6)).toBe('2026-06-01');
});

describe('default month pair', () => {
	test('it is the selected month and the year before', () => {
		const series = buildSeries('2025-11-01', [100, ...skipMonths(11), 100, 100]);

		expect(getDefaultMonthPair(series, '2026-11-01')).toEqual({
			month: '2026-11-01',
			baseMonth: '2025-11-01',
		});
	});

	test('it is the two latest complete months when the selected one is partial', () => {
		const series = buildSeries('2026-10-01', [100, 100, PARTIAL_DECEMBER]);

		expect(getDefaultMonthPair(series, '2026-12-01')).toEqual({
			month: '2026-11-01',
			baseMonth: '2026-10-01',
		});
	});

	test('there is none with one complete month', () => {
		expect(getDefaultMonthPair(buildSeries('2026-12-01', [100]), '2026-12-01')).toBeNull();
	});
});
