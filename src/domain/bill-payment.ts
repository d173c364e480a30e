import type { Bill } from '@/src/api/generated';

import { getOutstandingCents, getUpcomingDebitDate, isOutstanding } from './bill-status';
import type { CalendarDate } from './calendar';

export type PagopaNotice = { noticeNumber: string; creditorCode: string; amountCents: number };

export type BankTransfer = {
	payee: string;
	iban: string;
	reference: string | null;
	amountCents: number;
};

export type PaymentOptions = {
	/** `isUpcoming` is false once the date has passed with no payment recorded. */
	directDebit: { date: CalendarDate; isUpcoming: boolean } | null;
	pagopa: PagopaNotice | null;
	transfer: BankTransfer | null;
};

function getPagopaNotice(bill: Bill): PagopaNotice | null {
	const { pagopaNoticeNumber: noticeNumber, pagopaCreditorCode: creditorCode } = bill;
	if (noticeNumber === null || creditorCode === null) return null;
	return { noticeNumber, creditorCode, amountCents: getOutstandingCents(bill) };
}

function getBankTransfer(bill: Bill): BankTransfer | null {
	const { transferPayee: payee, transferIban: iban, transferReference: reference } = bill;
	if (payee === null || iban === null) return null;
	return { payee, iban, reference, amountCents: getOutstandingCents(bill) };
}

/**
 * Returns the ways to pay what is outstanding, or null when there are none. An upcoming direct
 * debit excludes the others, so that the bill is not paid twice.
 */
export function getPaymentOptions(bill: Bill, today: CalendarDate): PaymentOptions | null {
	if (!isOutstanding(bill)) return null;

	const isUpcoming = getUpcomingDebitDate(bill, today) !== null;
	const options = {
		directDebit:
			bill.directDebitDate === null ? null : { date: bill.directDebitDate, isUpcoming },
		pagopa: isUpcoming ? null : getPagopaNotice(bill),
		transfer: isUpcoming ? null : getBankTransfer(bill),
	};
	return Object.values(options).some((option) => option !== null) ? options : null;
}

/** Returns the text of a pagoPA QR code. */
export function encodePagopaNotice(notice: PagopaNotice): string {
	return `PAGOPA|002|${notice.noticeNumber}|${notice.creditorCode}|${notice.amountCents}`;
}

/** Splits an IBAN or a notice number into groups of four characters, as paper bills print them. */
export function groupCharacters(code: string): string {
	return code.replace(/.{4}(?!$)/g, '$& ');
}

/** "1234,50": the form that Italian banking apps and spreadsheets read as a number. */
export function formatPlainAmount(cents: number): string {
	return (cents / 100).toFixed(2).replace('.', ',');
}
