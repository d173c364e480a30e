import * as fc from 'fast-check';

import { buildBill } from '@/test/factories';
import { buildSeries, skipMonths } from '@/test/series';

import { allocateProportionally } from '../allocation';
import { addDays } from '../calendar';
import { buildCostSeries } from '../consumption-costs';
import { getMonthBounds, getMonthRange, RANGE_LENGTHS } from '../consumption-range';
import { listMonths } from '../consumption-series';
import {
	calculateAverage,
	calculatePercentChange,
	calculateSavings,
	getFeedback,
} from '../consumption-statistics';

fc.configureGlobal({ seed: 20270111 });

const MONTHS_OF_2026 = listMonths('2026-12-01', 12);

const thousandths = fc.integer({ min: 1, max: 120_000_000 });
const quantity = fc.nat(120_000_000).map((value) => value / 1000);
const bill = fc
	.record({
		startOffset: fc.nat(1500),
		dayCount: fc.integer({ min: 1, max: 400 }),
		amountCents: fc.integer({ min: -1_000_000, max: 12_345_678 }),
	})
	.map(({ startOffset, dayCount, amountCents }) =>
		buildBill({
			periodFrom: addDays('2023-01-01', startOffset),
			periodTo: addDays('2023-01-01', startOffset + dayCount - 1),
			amountCents,
		})
	);

function sumNumbers(numbers) {
	return numbers.reduce((total, number) => total + number, 0);
}

test('the average lies between the smallest and the largest reading', async () => {
	await fc.assert(
		fc.property(fc.array(quantity, { minLength: 1, maxLength: 12 }), (quantities) => {
			const { value } = calculateAverage(
				buildSeries('2026-01-01', quantities),
				MONTHS_OF_2026
			);

			expect(value).toBeGreaterThan(Math.min(...quantities) - 1e-6);
			expect(value).toBeLessThan(Math.max(...quantities) + 1e-6);
		})
	);
});

test('missing months never change the average', async () => {
	await fc.assert(
		fc.property(fc.array(fc.option(quantity, { freq: 2 }), { maxLength: 12 }), (fixtures) => {
			const withoutGaps = fixtures.filter((fixture) => fixture !== null);

			expect(calculateAverage(buildSeries('2026-01-01', fixtures), MONTHS_OF_2026)).toEqual(
				calculateAverage(buildSeries('2026-01-01', withoutGaps), MONTHS_OF_2026)
			);
		})
	);
});

test('every change that ends in exactly half a tenth rounds away from zero', async () => {
	await fc.assert(
		fc.property(fc.integer({ min: 1, max: 60_000 }), fc.nat(998), (scale, tenths) => {
			const base = 2000 * scale;
			const difference = (2 * tenths + 1) * scale;

			expect([
				calculatePercentChange((base + difference) / 1000, base / 1000),
				calculatePercentChange((base - difference) / 1000, base / 1000),
			]).toEqual([(tenths + 1) / 10, -(tenths + 1) / 10]);
		})
	);
});

test('savings are exact to the thousandth', async () => {
	await fc.assert(
		fc.property(thousandths, thousandths, (lastYear, thisYear) => {
			const series = buildSeries('2025-12-01', [
				lastYear / 1000,
				...skipMonths(11),
				thisYear / 1000,
			]);

			expect(calculateSavings(series, '2026-12-01').value).toBe((lastYear - thisYear) / 1000);
		})
	);
});

test('a partial month never gets feedback', async () => {
	await fc.assert(
		fc.property(quantity, fc.nat(29), (partialQuantity, dayOffset) => {
			const series = buildSeries('2025-12-01', [
				...Array(12).fill(100),
				{ quantity: partialQuantity, coverageEndDate: addDays('2026-12-01', dayOffset) },
			]);

			expect(getFeedback(series, '2026-12-01')).toBeNull();
		})
	);
});

test('paging back shows every reading exactly once', async () => {
	const history = fc.array(fc.option(quantity, { freq: 2 }), { maxLength: 60, size: 'max' });

	await fc.assert(
		fc.property(history, fc.constantFrom(...RANGE_LENGTHS), (fixtures, rangeLength) => {
			const series = buildSeries('2021-03-01', [100, ...fixtures]);
			const readMonths = series.map((entry) => entry.month);
			const bounds = getMonthBounds(series);
			const shownMonths = [];
			for (let endMonth = bounds.lastMonth; endMonth !== null;) {
				const range = getMonthRange(bounds, endMonth, rangeLength);
				shownMonths.unshift(...range.months);
				endMonth = range.earlierEndMonth;
			}

			expect(shownMonths.filter((month) => readMonths.includes(month))).toEqual(readMonths);
		})
	);
});

test('the months of the cost series sum to the bills to the cent', async () => {
	await fc.assert(
		fc.property(fc.array(bill), (bills) => {
			const series = buildCostSeries(bills, 'supply-1', null);

			expect(sumNumbers(series.map((entry) => entry.value))).toBe(
				sumNumbers(bills.map(({ amountCents }) => amountCents))
			);
		})
	);
});

test('each allocated part is an integer within 1 of its exact share', async () => {
	const weightLists = fc.array(fc.integer({ min: 1, max: 31 }), { minLength: 1 });

	await fc.assert(
		fc.property(fc.integer(), weightLists, (total, weights) => {
			allocateProportionally(total, weights).forEach((part, index) => {
				expect(Number.isInteger(part)).toBe(true);
				expect(
					Math.abs(part - (total * weights[index]) / sumNumbers(weights))
				).toBeLessThan(1);
			});
		})
	);
});
