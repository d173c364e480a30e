import { buildBill } from '@/test/factories';

import { buildCostSeries } from '../consumption-costs';

function spreadBills(overrides, cutoffDate = null) {
	return buildCostSeries(overrides.map(buildBill), 'supply-1', cutoffDate);
}

const NOVEMBER = { periodFrom: '2026-11-01', periodTo: '2026-11-30' };

test('a bill is spread over its months by their days', () => {
	const series = spreadBills([
		{ periodFrom: '2026-11-01', periodTo: '2026-12-31', amountCents: 6100 },
	]);

	expect(series).toEqual([
		{ month: '2026-11-01', value: 3000, isEstimated: false, isPartial: false },
		{ month: '2026-12-01', value: 3100, isEstimated: false, isPartial: false },
	]);
});

test('the cent that does not divide is not lost', () => {
	const series = spreadBills([
		{ periodFrom: '2026-11-30', periodTo: '2026-12-01', amountCents: 101 },
	]);

	expect(series.map((entry) => entry.value)).toEqual([51, 50]);
});

test('a leap day takes its share', () => {
	const series = spreadBills([
		{ periodFrom: '2028-02-01', periodTo: '2028-03-31', amountCents: 6000 },
	]);

	expect(series.map((entry) => entry.value)).toEqual([2900, 3100]);
});

test('a month that bills cover only in part is partial', () => {
	const series = spreadBills([{ periodFrom: '2026-10-16', periodTo: '2026-12-15' }]);

	expect(series.map((entry) => entry.isPartial)).toEqual([true, false, true]);
});

test('two bills that meet inside a month complete it', () => {
	const series = spreadBills([
		{ periodFrom: '2026-11-01', periodTo: '2026-11-15', amountCents: 1000 },
		{ periodFrom: '2026-11-16', periodTo: '2026-11-30', amountCents: 1500 },
	]);

	expect(series).toMatchObject([{ value: 2500, isPartial: false }]);
});

test('two bills for the same half of a month do not complete it', () => {
	const firstHalf = { periodFrom: '2026-11-01', periodTo: '2026-11-15' };

	expect(spreadBills([firstHalf, firstHalf])[0].isPartial).toBe(true);
});

test('a credit lowers the months of its period', () => {
	const series = spreadBills([
		{ ...NOVEMBER, amountCents: 1000 },
		{ ...NOVEMBER, amountCents: -1860 },
	]);

	expect(series[0].value).toBe(-860);
});

test('a bill on estimated consumption marks its months', () => {
	expect(spreadBills([{ ...NOVEMBER, consumptionSource: 'estimated' }])[0].isEstimated).toBe(
		true
	);
});

test('the bills of another supply are left out', () => {
	expect(spreadBills([{ supplyId: 'supply-2' }])).toEqual([]);
});

test('months that a bill older than the cutoff could belong to are left out', () => {
	const series = spreadBills(
		[{ periodFrom: '2026-10-01', periodTo: '2026-12-31' }],
		'2026-11-01'
	);

	expect(series.map((entry) => entry.month)).toEqual(['2026-12-01']);
});
