import type { Bill } from '@/src/api/generated';
import { buildBill, buildSupply } from '@/test/factories';

import { groupBillSections } from '../bill-sections';

function summarizeSections(bills: Partial<Bill>[], isHistoryComplete = true) {
	const entries = bills.map((bill) => ({ bill: buildBill(bill), supply: buildSupply() }));

	return groupBillSections(entries, { isHistoryComplete }).map((section) => ({
		year: section.year,
		ids: section.entries.map(({ bill }) => bill.id),
		totalCents: section.totalCents,
	}));
}

const settledBills = [
	{ id: 'a', issueDate: '2026-11-06', status: 'paid', amountCents: 13305 },
	{ id: 'credit', issueDate: '2026-09-06', amountCents: -1860 },
	{ id: 'b', issueDate: '2025-11-06', status: 'paid', amountCents: 10000 },
] as const;

test('bills to pay come first, by due date, with the outstanding total', () => {
	const sections = summarizeSections([
		{ id: 'paid', status: 'paid', amountCents: 500 },
		{ id: 'later', dueDate: '2027-01-26', amountCents: 13140 },
		{ id: 'earlier', dueDate: '2027-01-08', amountCents: 5230, paidCents: 3230 },
	]);

	expect(sections).toEqual([
		{ year: null, ids: ['earlier', 'later'], totalCents: 15140 },
		{ year: 2027, ids: ['paid'], totalCents: 500 },
	]);
});

test('a credit reduces the total of its year', () => {
	expect(summarizeSections([...settledBills])).toEqual([
		{ year: 2026, ids: ['a', 'credit'], totalCents: 11445 },
		{ year: 2025, ids: ['b'], totalCents: 10000 },
	]);
});

test('the earliest year of an incomplete history has no total', () => {
	const sections = summarizeSections([...settledBills], false);

	expect(sections.map((section) => section.totalCents)).toEqual([11445, null]);
});
