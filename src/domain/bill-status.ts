import type { Bill, BillStatus } from '@/src/api/generated';

import { type CalendarDate, getRomeDate } from './calendar';

export type DisplayStatus = BillStatus | 'credit' | 'nothing_due';

/** Returns what is left to pay. A credit counts as 0, so it never reduces a total. */
export function getOutstandingCents(bill: Bill): number {
	return bill.status === 'paid' ? 0 : Math.max(0, bill.amountCents - bill.paidCents);
}

export function isOutstanding(bill: Bill): boolean {
	return getOutstandingCents(bill) > 0;
}

export function isPartlyPaid(bill: Bill): boolean {
	return isOutstanding(bill) && bill.paidCents > 0;
}

export function isOverpaid(bill: Bill): boolean {
	return bill.paidCents > Math.max(0, bill.amountCents);
}

export function sumOutstandingCents(bills: readonly Bill[]): number {
	return bills.reduce((total, bill) => total + getOutstandingCents(bill), 0);
}

/** True for an overdue bill, and for a partially paid one after its due date. */
export function isPastDue(bill: Bill, today: CalendarDate): boolean {
	return isOutstanding(bill) && today > bill.dueDate;
}

/** Derives overdue from `today`, because a cached bill holds the status of its last sync. */
export function getDisplayStatus(bill: Bill, today: CalendarDate): DisplayStatus {
	if (bill.amountCents < 0) return 'credit';
	if (bill.status === 'paid') return 'paid';
	if (!isOutstanding(bill)) return 'nothing_due';
	if (bill.status === 'partially_paid') return 'partially_paid';
	return isPastDue(bill, today) ? 'overdue' : 'unpaid';
}

/** Returns the date of a direct debit that is still to come, or is due today. */
export function getUpcomingDebitDate(bill: Bill, today: CalendarDate): CalendarDate | null {
	const { directDebitDate } = bill;
	return isOutstanding(bill) && directDebitDate !== null && directDebitDate >= today
		? directDebitDate
		: null;
}

export function getPaymentDate(bill: Bill): CalendarDate | null {
	return bill.paidAt === null ? null : getRomeDate(new Date(bill.paidAt));
}
