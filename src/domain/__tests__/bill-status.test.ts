import { buildBill } from '@/test/factories';

import {
	getDisplayStatus,
	getOutstandingCents,
	isPastDue,
	sumOutstandingCents,
} from '../bill-status';

const TODAY = '2027-01-11';

test('an unpaid bill is not overdue on its due date', () => {
	expect(getDisplayStatus(buildBill({ dueDate: '2027-01-11' }), TODAY)).toBe('unpaid');
});

test('an unpaid bill that was due yesterday is overdue', () => {
	expect(getDisplayStatus(buildBill({ dueDate: '2027-01-10' }), TODAY)).toBe('overdue');
});

test('a paid bill has nothing outstanding even when paidCents is 0', () => {
	expect(getOutstandingCents(buildBill({ status: 'paid', paidCents: 0 }))).toBe(0);
});

describe('a partially paid bill after its due date', () => {
	const bill = buildBill({
		status: 'partially_paid',
		amountCents: 5230,
		paidCents: 3230,
		dueDate: '2027-01-10',
	});

	test('keeps its status', () => {
		expect(getDisplayStatus(bill, TODAY)).toBe('partially_paid');
	});

	test('is past due', () => {
		expect(isPastDue(bill, TODAY)).toBe(true);
	});

	test('has the remainder outstanding', () => {
		expect(getOutstandingCents(bill)).toBe(2000);
	});
});

test('a negative bill is a credit after its due date', () => {
	expect(getDisplayStatus(buildBill({ amountCents: -1860, dueDate: '2026-09-26' }), TODAY)).toBe(
		'credit'
	);
});

test('a zero bill is not overdue after its due date', () => {
	expect(getDisplayStatus(buildBill({ amountCents: 0, dueDate: '2026-09-26' }), TODAY)).toBe(
		'nothing_due'
	);
});

test('a credit does not reduce the total to pay', () => {
	const bills = [buildBill({ amountCents: 13140 }), buildBill({ amountCents: -1860 })];

	expect(sumOutstandingCents(bills)).toBe(13140);
});
