import type { Bill, SelfReading, Supply } from '@/src/api/generated';

import type { BillWithSupply } from './bill-filters';
import { getOutstandingCents, isOutstanding, isPastDue } from './bill-status';
import type { CalendarDate } from './calendar';
import { getPriceTerms } from './price-terms';
import { findCurrentSelfReading, getSelfReadingWindow } from './self-reading';
import type { Site } from './sites';

export type PaymentSummary = { kind: 'overdue' | 'toPay' | 'nothingToPay'; bills: Bill[] };

export type HomePrompt = {
	kind: 'selfReading' | 'priceEnd';
	supply: Supply;
	deadline: CalendarDate;
};

/** Returns the site's last issued bill. Of several issued on one day, the one with most to pay. */
export function findLatestBill(bills: readonly Bill[], site: Site): BillWithSupply | undefined {
	const suppliesById = new Map(site.supplies.map((supply) => [supply.id, supply]));

	return bills
		.flatMap((bill) => {
			const supply = suppliesById.get(bill.supplyId);
			return supply ? [{ bill, supply }] : [];
		})
		.sort(
			({ bill: first }, { bill: second }) =>
				second.issueDate.localeCompare(first.issueDate) ||
				getOutstandingCents(second) - getOutstandingCents(first)
		)[0];
}

/**
 * Summarizes what the whole account owes, whichever site is selected. Returns null when that adds
 * nothing: there are no bills, or `latestBill` is the only one to pay and is not late.
 */
export function summarizePayments(
	bills: readonly Bill[],
	latestBill: Bill | undefined,
	today: CalendarDate
): PaymentSummary | null {
	if (bills.length === 0) return null;

	const outstandingBills = bills.filter(isOutstanding);
	if (outstandingBills.length === 0) return { kind: 'nothingToPay', bills: [] };

	const pastDueBills = outstandingBills.filter((bill) => isPastDue(bill, today));
	if (pastDueBills.length > 0) return { kind: 'overdue', bills: pastDueBills };

	return outstandingBills.some((bill) => bill.id !== latestBill?.id)
		? { kind: 'toPay', bills: outstandingBills }
		: null;
}

function findMostUrgent(prompts: HomePrompt[]): HomePrompt | undefined {
	return prompts.sort((first, second) => first.deadline.localeCompare(second.deadline))[0];
}

/** Picks Home's one prompt. An unsent self reading goes first, because its window lasts days. */
export function pickHomePrompt(
	supplies: readonly Supply[],
	selfReadings: readonly SelfReading[],
	today: CalendarDate
): HomePrompt | undefined {
	const selfReadingPrompts = supplies.flatMap((supply): HomePrompt[] => {
		const readingWindow = getSelfReadingWindow(supply, today);
		return readingWindow?.state === 'open' && !findCurrentSelfReading(supply, selfReadings)
			? [{ kind: 'selfReading', supply, deadline: readingWindow.to }]
			: [];
	});
	const priceEndPrompts = supplies.flatMap((supply): HomePrompt[] => {
		const priceTerms = getPriceTerms(supply, today);
		return priceTerms?.state === 'ending'
			? [{ kind: 'priceEnd', supply, deadline: priceTerms.endDate }]
			: [];
	});

	return findMostUrgent(selfReadingPrompts) ?? findMostUrgent(priceEndPrompts);
}
