import type { Bill } from '@/src/api/generated';

import { addMonths, countDaysBetween } from './calendar';

export const CHANGE_CAUSES = ['usage', 'unitPrice', 'otherCharges'] as const;

export type ChangeCause = (typeof CHANGE_CAUSES)[number];

/** The figures of one bill that a comparison uses. */
export type ComparedBill = {
	bill: Bill;
	consumptionCents: number;
	/** Cents per kWh or Sm3, not rounded. It is null when nothing was used. */
	unitPriceCents: number | null;
	dayCount: number;
};

export type BillComparison = {
	baseKind: 'lastYear' | 'previousBill';
	base: ComparedBill;
	current: ComparedBill;
	differenceCents: number;
	/** Whole cents that sum to `differenceCents`. */
	parts: Record<ChangeCause, number>;
	/** The largest part in the direction of the difference, or null for equal amounts. */
	mainCause: ChangeCause | null;
	isEstimated: boolean;
};

function countPeriodDays(bill: Bill): number {
	return countDaysBetween(bill.periodFrom, bill.periodTo) + 1;
}

/** The bill of an empty home may leave out its consumption line. A one-off fee has no fixed line. */
function getConsumptionCents({ lines, consumptionQty }: Bill): number | undefined {
	const hasNoUsage = consumptionQty === 0 && lines.some((line) => line.kind === 'fixed');
	const consumptionLine = lines.find((line) => line.kind === 'consumption');
	return consumptionLine?.amountCents ?? (hasNoUsage ? 0 : undefined);
}

/** Returns null for a bill with no known consumption charge, and for one that refunds money or usage. */
function getComparedBill(bill: Bill): ComparedBill | null {
	const consumptionCents = getConsumptionCents(bill);
	if (consumptionCents === undefined) return null;
	if (bill.amountCents < 0 || consumptionCents < 0 || bill.consumptionQty < 0) return null;

	return {
		bill,
		consumptionCents,
		unitPriceCents: bill.consumptionQty > 0 ? consumptionCents / bill.consumptionQty : null,
		dayCount: countPeriodDays(bill),
	};
}

/**
 * Returns the bill that covers most of the same days a year earlier, and at least half of them. On
 * a tie the shorter one wins, because a recalculation can cover a whole year.
 */
function findYearAgoBill(
	bill: Bill,
	candidates: readonly ComparedBill[]
): ComparedBill | undefined {
	const from = addMonths(bill.periodFrom, -12);
	const to = addMonths(bill.periodTo, -12);
	const countSharedDays = ({ bill: { periodFrom, periodTo } }: ComparedBill): number =>
		countDaysBetween(periodFrom > from ? periodFrom : from, periodTo < to ? periodTo : to) + 1;

	return candidates
		.filter((other) => countSharedDays(other) >= countPeriodDays(bill) / 2)
		.sort(
			(first, second) =>
				countSharedDays(second) - countSharedDays(first) || first.dayCount - second.dayCount
		)[0];
}

/** Values the change in quantity at the base's unit price; the rest of that line is the price. */
function splitDifference(current: ComparedBill, base: ComparedBill): BillComparison['parts'] {
	const quantityDifference = current.bill.consumptionQty - base.bill.consumptionQty;
	const usage = Math.round(
		quantityDifference * (base.unitPriceCents ?? current.unitPriceCents ?? 0)
	);
	const consumptionDifference = current.consumptionCents - base.consumptionCents;

	return {
		// Math.round returns -0 for a small negative value, which would read "-€0.00".
		usage: usage === 0 ? 0 : usage,
		unitPrice: consumptionDifference - usage,
		otherCharges: current.bill.amountCents - base.bill.amountCents - consumptionDifference,
	};
}

function findMainCause(
	parts: BillComparison['parts'],
	differenceCents: number
): ChangeCause | null {
	if (differenceCents === 0) return null;
	const sign = Math.sign(differenceCents);
	return CHANGE_CAUSES.reduce((main, cause) =>
		parts[cause] * sign > parts[main] * sign ? cause : main
	);
}

/**
 * Compares `bill` with its supply's bill for the same period last year, or else with the previous
 * one. Returns null when neither can be compared.
 */
export function compareBill(bill: Bill, bills: readonly Bill[]): BillComparison | null {
	const earlierBills = bills
		.filter((other) => other.supplyId === bill.supplyId && other.periodTo <= bill.periodFrom)
		.filter((other) => other.id !== bill.id)
		.sort((first, second) => Date.parse(second.periodTo) - Date.parse(first.periodTo));
	const current = getComparedBill(bill);
	const candidates = earlierBills.flatMap((other) => getComparedBill(other) ?? []);
	const yearAgo = findYearAgoBill(bill, candidates);
	// A credit note can share its period with the previous bill.
	const previous = candidates.find((other) => other.bill.periodTo === earlierBills[0]?.periodTo);
	const base = yearAgo ?? previous;
	if (!current || !base) return null;

	const differenceCents = bill.amountCents - base.bill.amountCents;
	const parts = splitDifference(current, base);

	return {
		baseKind: yearAgo ? 'lastYear' : 'previousBill',
		base,
		current,
		differenceCents,
		parts,
		mainCause: findMainCause(parts, differenceCents),
		isEstimated: [bill, base.bill].some((each) => each.consumptionSource === 'estimated'),
	};
}
