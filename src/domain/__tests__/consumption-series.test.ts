import { buildReading } from '@/test/factories';
import { buildSeries, skipMonths } from '@/test/series';

import {
	buildChartBars,
	buildReadingSeries,
	findLatestCompleteMonth,
	getBarVariant,
	getLatestReceivedAt,
	listMonths,
} from '../consumption-series';

test('a series lists its months oldest first', () => {
	const readings = [buildReading({ month: '2026-12-01' }), buildReading({ month: '2026-11-01' })];

	expect(buildReadingSeries(readings, 'supply-1').map((entry) => entry.month)).toEqual([
		'2026-11-01',
		'2026-12-01',
	]);
});

test('a series leaves out the readings of another supply', () => {
	const readings = [
		buildReading({ quantity: 100 }),
		buildReading({ supplyId: 'supply-2', quantity: 900 }),
	];

	expect(buildReadingSeries(readings, 'supply-1').map((entry) => entry.value)).toEqual([100]);
});

test.each([
	['an actual reading', { quantity: 95 }, 'actual'],
	['an estimate', { source: 'estimated' }, 'estimated'],
	['a reading of 0', { quantity: 0 }, 'zero'],
	['no reading', null, 'missing'],
	['a reading up to 28 February 2028', { coverageEndDate: '2028-02-28' }, 'partial'],
	['a reading up to 29 February 2028', { coverageEndDate: '2028-02-29' }, 'actual'],
	['a partial estimate', { source: 'estimated', coverageEndDate: '2028-02-09' }, 'partial'],
])('%s has its bar variant', (_description, fixture, expectedVariant) => {
	const [entry] = buildSeries('2028-02-01', [fixture]);

	expect(getBarVariant(entry)).toBe(expectedVariant);
});

test('the latest complete month skips a partial reading', () => {
	const series = buildSeries('2026-12-01', [199, { coverageEndDate: '2027-01-09' }]);

	expect(findLatestCompleteMonth(series)?.month).toBe('2026-12-01');
});

test('the latest complete month may be an estimate', () => {
	const series = buildSeries('2026-11-01', [199, { source: 'estimated' }]);

	expect(findLatestCompleteMonth(series)?.month).toBe('2026-12-01');
});

test('the update time is that of the last reading to arrive, even for an older month', () => {
	const readings = [
		buildReading({ month: '2026-12-01', receivedAt: '2027-01-03T07:15:00Z' }),
		buildReading({ month: '2026-03-01', receivedAt: '2027-01-08T10:00:00Z' }),
	];

	expect(getLatestReceivedAt(readings)?.toISOString()).toBe('2027-01-08T10:00:00.000Z');
});

test('listMonths crosses a year boundary', () => {
	expect(listMonths('2027-01-01', 3)).toEqual(['2026-11-01', '2026-12-01', '2027-01-01']);
});

test('a bar carries the same month of the year before', () => {
	const series = buildSeries('2025-12-01', [231, ...skipMonths(11), 199]);

	expect(buildChartBars(series, ['2026-12-01'])).toMatchObject([
		{ entry: { value: 199 }, lastYear: { value: 231 } },
	]);
});

test('a partial month of the year before is not drawn behind a bar', () => {
	const series = buildSeries('2025-12-01', [{ coverageEndDate: '2025-12-09' }]);

	expect(buildChartBars(series, ['2026-12-01'])[0].lastYear).toBeUndefined();
});
