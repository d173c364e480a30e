import * as fc from 'fast-check';

import type { Bill } from '@/src/api/generated';
import { buildBill } from '@/test/factories';

import { compareBill } from '../bill-comparison';

type Figures = { quantity: number; consumptionCents: number; otherCents: number };

const BASE_FIGURES = { quantity: 350, consumptionCents: 7000, otherCents: 3830 };
const LAST_YEAR = { periodFrom: '2025-11-01', periodTo: '2025-12-31' };
const PREVIOUS = { periodFrom: '2026-09-01', periodTo: '2026-10-31' };

function buildItemizedBill(overrides: Partial<Bill> = {}, figures: Partial<Figures> = {}) {
	const { quantity, consumptionCents, otherCents } = { ...BASE_FIGURES, ...figures };

	return buildBill({
		consumptionQty: quantity,
		amountCents: consumptionCents + otherCents,
		lines: [
			{ kind: 'consumption', amountCents: consumptionCents },
			{ kind: 'fixed', amountCents: otherCents },
		],
		...overrides,
	});
}

function compareFigures(figures: Partial<Figures>, baseFigures: Partial<Figures> = {}) {
	return compareBill(buildItemizedBill({}, figures), [buildItemizedBill(LAST_YEAR, baseFigures)]);
}

describe('the base of a comparison', () => {
	const bill = buildItemizedBill();
	const previousBill = buildItemizedBill({ id: 'previous', ...PREVIOUS });

	function findBase(...otherBills: Bill[]) {
		const comparison = compareBill(bill, [bill, ...otherBills]);
		return comparison && [comparison.baseKind, comparison.base.bill.id];
	}

	test('is the same period last year', () => {
		const yearAgoBill = buildItemizedBill({ id: 'year-ago', ...LAST_YEAR });

		expect(findBase(previousBill, yearAgoBill)).toEqual(['lastYear', 'year-ago']);
	});

	test('is the bill with most days in common when the billing cycle moved', () => {
		const bills = [
			buildItemizedBill({ id: 'fewer', periodFrom: '2025-12-11', periodTo: '2026-02-10' }),
			buildItemizedBill({ id: 'most', periodFrom: '2025-10-11', periodTo: '2025-12-10' }),
		];

		expect(findBase(...bills)).toEqual(['lastYear', 'most']);
	});

	test('is the previous bill when last year covers less than half of the period', () => {
		const firstBill = buildItemizedBill({ periodFrom: '2025-12-20', periodTo: '2025-12-31' });

		expect(findBase(firstBill, previousBill)).toEqual(['previousBill', 'previous']);
	});

	test('is the previous bill when last year has no lines', () => {
		expect(findBase(buildBill(LAST_YEAR), previousBill)).toEqual(['previousBill', 'previous']);
	});

	test.each([
		['lastYear', LAST_YEAR],
		['previousBill', PREVIOUS],
	])('is the %s one when a credit note shares its period', (expectedKind, period) => {
		const creditNote = buildItemizedBill(period, { otherCents: -9000 });
		const baseBill = buildItemizedBill({ id: 'base', ...period });

		expect(findBase(creditNote, baseBill)).toEqual([expectedKind, 'base']);
	});

	test('is the regular bill and not a recalculation of the whole year', () => {
		const recalculation = buildItemizedBill({
			periodFrom: '2025-03-01',
			periodTo: '2026-02-28',
		});
		const yearAgoBill = buildItemizedBill({ id: 'year-ago', ...LAST_YEAR });

		expect(findBase(recalculation, yearAgoBill)).toEqual(['lastYear', 'year-ago']);
	});

	test('is not an older bill when the previous one has no lines', () => {
		const olderBill = buildItemizedBill({ periodFrom: '2026-07-01', periodTo: '2026-08-31' });

		expect(findBase(buildBill(PREVIOUS), olderBill)).toBeNull();
	});

	test.each([
		['a bill of another supply', buildItemizedBill({ ...LAST_YEAR, supplyId: 'supply-2' })],
		['a later bill', buildItemizedBill({ periodFrom: '2027-01-01', periodTo: '2027-02-28' })],
		['a credit', buildItemizedBill(LAST_YEAR, { otherCents: -9000 })],
	])('is never %s', (_name, otherBill) => {
		expect(findBase(otherBill)).toBeNull();
	});
});

test('a bill with no lines has no comparison', () => {
	expect(compareBill(buildBill(), [buildItemizedBill(LAST_YEAR)])).toBeNull();
});

test('a bill with no usage needs no consumption line', () => {
	const lines = [{ kind: 'fixed', amountCents: 3830 }];
	const bill = buildBill({ consumptionQty: 0, amountCents: 3830, lines });

	expect(compareBill(bill, [buildItemizedBill(LAST_YEAR)])?.parts).toEqual({
		usage: -7000,
		unitPrice: 0,
		otherCharges: 0,
	});
});

test('a bill for a one-off fee has no comparison', () => {
	const lines = [{ kind: 'other_services', amountCents: 2500 }];
	const bill = buildBill({ consumptionQty: 0, amountCents: 2500, lines });

	expect(compareBill(bill, [buildItemizedBill(LAST_YEAR)])).toBeNull();
});

test('the difference splits into usage, unit price and other charges', () => {
	const comparison = compareFigures({ quantity: 411, consumptionCents: 8631, otherCents: 4509 });

	expect(comparison).toMatchObject({
		differenceCents: 2310,
		parts: { usage: 1220, unitPrice: 411, otherCharges: 679 },
		mainCause: 'usage',
	});
});

test('the main cause points in the direction of the difference', () => {
	const comparison = compareFigures({ quantity: 250, consumptionCents: 6800, otherCents: 5000 });

	expect(comparison).toMatchObject({
		parts: { usage: -2000, unitPrice: 1800, otherCharges: 1170 },
		mainCause: 'unitPrice',
	});
});

test('equal amounts have no main cause', () => {
	expect(compareFigures({})).toMatchObject({ differenceCents: 0, mainCause: null });
});

test('against a base with no usage, the consumption charge is all usage', () => {
	const comparison = compareFigures({}, { quantity: 0, consumptionCents: 0 });

	expect(comparison?.parts).toEqual({ usage: 7000, unitPrice: 0, otherCharges: 0 });
});

test('a decrease below half a cent is 0 and not -0', () => {
	expect(compareFigures({ quantity: 349.999 })?.parts.usage).toBe(0);
});

test('period lengths count both end dates', () => {
	const baseBill = buildItemizedBill({ ...LAST_YEAR, periodFrom: '2025-11-16' });

	expect(compareBill(buildItemizedBill(), [baseBill])).toMatchObject({
		current: { dayCount: 61 },
		base: { dayCount: 46 },
	});
});

test('an estimated base makes the comparison estimated', () => {
	const baseBill = buildItemizedBill({ ...LAST_YEAR, consumptionSource: 'estimated' });

	expect(compareBill(buildItemizedBill(), [baseBill])?.isEstimated).toBe(true);
});

test('the parts are whole cents that sum to the difference', async () => {
	const figures = fc
		.record({
			quantity: fc.nat(100_000_000).map((thousandths) => thousandths / 1000),
			consumptionCents: fc.nat(10_000_000),
			otherCents: fc.integer({ min: -100_000, max: 10_000_000 }),
		})
		.filter(({ consumptionCents, otherCents }) => consumptionCents + otherCents >= 0);

	await fc.assert(
		fc.property(figures, figures, (current, base) => {
			const { usage, unitPrice, otherCharges } = compareFigures(current, base).parts;

			expect([usage, unitPrice, otherCharges].every(Number.isSafeInteger)).toBe(true);
			expect(usage + unitPrice + otherCharges).toBe(
				current.consumptionCents +
					current.otherCents -
					base.consumptionCents -
					base.otherCents
			);
		}),
		{ seed: 1, numRuns: 500 }
	);
});
