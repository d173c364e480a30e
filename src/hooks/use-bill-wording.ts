import { useTranslation } from 'react-i18next';

import type { Bill } from '@/src/api/generated';
import {
	getDisplayStatus,
	getOutstandingCents,
	getPaymentDate,
	getUpcomingDebitDate,
	isOutstanding,
	isPartlyPaid,
} from '@/src/domain/bill-status';
import { countDaysBetween } from '@/src/domain/calendar';
import { capitalize } from '@/src/utils/formatters';

import { useFormatters } from './use-language';
import { useToday } from './use-today';

type BillWording = {
	/** "Nov – Dec 2026" */
	period: string;
	/** "Due 26 Jan · in 15 days". A bill that asks for no money gives its issue date. */
	dueLine: string;
	/** "Will be debited on 26 Jan", while a direct debit is upcoming. */
	debitLine: string | null;
	/** The payment date when the bill has one, or else `debitLine` or `dueLine`. */
	paymentLine: string;
	/** "€20.00 left to pay", for a partially paid bill only. */
	remainderLine: string | null;
};

/** Returns the lines that describe `bill` in the same words on every screen. */
export function useBillWording(bill: Bill): BillWording {
	const { t } = useTranslation();
	const { formatDay, formatMoney, formatMonthRange } = useFormatters();
	const today = useToday();

	function getDueLine(): string {
		if (bill.amountCents <= 0) {
			return t('bills.due.issued', { date: formatDay(bill.issueDate, today) });
		}
		const date = formatDay(bill.dueDate, today);
		if (!isOutstanding(bill)) return t('bills.due.settled', { date });

		const dayCount = countDaysBetween(today, bill.dueDate);
		if (dayCount === 0) return t('bills.due.today');
		return t(dayCount > 0 ? 'bills.due.upcoming' : 'bills.due.late', {
			date,
			count: Math.abs(dayCount),
		});
	}

	const dueLine = getDueLine();
	const paymentDate = getDisplayStatus(bill, today) === 'paid' ? getPaymentDate(bill) : null;
	const paidLine = paymentDate && t('bills.due.paid', { date: formatDay(paymentDate, today) });
	const debitDate = getUpcomingDebitDate(bill, today);
	const debitLine = debitDate && t('bills.due.debit', { date: formatDay(debitDate, today) });

	return {
		period: capitalize(formatMonthRange(bill.periodFrom, bill.periodTo)),
		dueLine,
		debitLine,
		paymentLine: paidLine ?? debitLine ?? dueLine,
		remainderLine: isPartlyPaid(bill)
			? t('bills.leftToPay', { amount: formatMoney(getOutstandingCents(bill)) })
			: null,
	};
}
