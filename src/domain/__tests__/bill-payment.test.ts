import type { Bill } from '@/src/api/generated';
import { buildBill } from '@/test/factories';

import {
	encodePagopaNotice,
	formatPlainAmount,
	getPaymentOptions,
	groupCharacters,
} from '../bill-payment';

const TODAY = '2027-01-11';

function getOptions(overrides: Partial<Bill>) {
	const bill = buildBill({
		pagopaNoticeNumber: '302000100000009424',
		pagopaCreditorCode: '00000000018',
		transferPayee: 'Favilla Energia',
		transferIban: 'IT60X0542811101000000123456',
		...overrides,
	});
	return getPaymentOptions(bill, TODAY);
}

test('a bill with no payment data has no options', () => {
	expect(getPaymentOptions(buildBill(), TODAY)).toBeNull();
});

test.each([
	['paid', { status: 'paid' }],
	['credit', { amountCents: -1860 }],
	['zero', { amountCents: 0 }],
] as const)('a %s bill has no options', (_name, overrides) => {
	expect(getOptions({ ...overrides, directDebitDate: '2027-01-26' })).toBeNull();
});

test('a partially paid bill asks for the remainder', () => {
	const options = getOptions({ status: 'partially_paid', amountCents: 5230, paidCents: 3230 });

	expect(options).toMatchObject({
		pagopa: { amountCents: 2000 },
		transfer: { amountCents: 2000 },
	});
});

test('a direct debit due today excludes the other methods', () => {
	expect(getOptions({ directDebitDate: '2027-01-11' })).toEqual({
		directDebit: { date: '2027-01-11', isUpcoming: true },
		pagopa: null,
		transfer: null,
	});
});

test('a direct debit whose date has passed leaves the other methods available', () => {
	expect(getOptions({ directDebitDate: '2027-01-10' })).toMatchObject({
		directDebit: { isUpcoming: false },
		pagopa: { noticeNumber: '302000100000009424' },
	});
});

test('a pagoPA code holds the notice number, the creditor code and the cents', () => {
	const notice = {
		noticeNumber: '302000100000009424',
		creditorCode: '00000000018',
		amountCents: 13140,
	};

	expect(encodePagopaNotice(notice)).toBe('PAGOPA|002|302000100000009424|00000000018|13140');
});

test.each([
	['IT60X0542811101000000123456', 'IT60 X054 2811 1010 0000 0123 456'],
	['12345678', '1234 5678'],
])('%s is grouped as %s', (code, expected) => {
	expect(groupCharacters(code)).toBe(expected);
});

test.each([
	[12345678, '123456,78'],
	[-5, '-0,05'],
	[0, '0,00'],
])('%i cents is the plain amount %s', (cents, expected) => {
	expect(formatPlainAmount(cents)).toBe(expected);
});
