import type { Bill } from '@/src/api/generated';
import { buildBill, buildSupply } from '@/test/factories';

import {
	ACTIVE_SUPPLIES,
	type BillFilters,
	filterBills,
	listIssueYears,
	NO_FILTERS,
} from '../bill-filters';

const supplies = [
	buildSupply({ id: 'electricity' }),
	buildSupply({ id: 'gas', commodity: 'gas' }),
	buildSupply({ id: 'closed', status: 'closed', address: 'Via Roma 1, Torino' }),
];

function listMatchingIds(bills: Bill[], filters: Partial<BillFilters>) {
	return filterBills(bills, supplies, { ...NO_FILTERS, ...filters }, '2027-01-11').map(
		({ bill }) => bill.id
	);
}

describe('by supply', () => {
	const bills = supplies.map(({ id }) => buildBill({ id, supplyId: id }));

	test.each([
		['no filter includes a closed supply', {}, ['electricity', 'gas', 'closed']],
		['a commodity excludes the other', { commodity: 'gas' }, ['gas']],
		['active supplies exclude a closed one', { site: ACTIVE_SUPPLIES }, ['electricity', 'gas']],
		['a site excludes other addresses', { site: 'via roma 1 torino' }, ['closed']],
		['filters combine', { site: ACTIVE_SUPPLIES, commodity: 'electricity' }, ['electricity']],
	] as const)('%s', (_name, filters, expectedIds) => {
		expect(listMatchingIds(bills, filters)).toEqual(expectedIds);
	});
});

describe('by status', () => {
	const partial = { status: 'partially_paid', paidCents: 100 } as const;
	const bills = [
		buildBill({ id: 'due-today', dueDate: '2027-01-11' }),
		buildBill({ id: 'overdue', dueDate: '2027-01-10' }),
		buildBill({ id: 'partial', ...partial }),
		buildBill({ id: 'late-partial', ...partial, dueDate: '2027-01-10' }),
		buildBill({ id: 'paid', status: 'paid', dueDate: '2027-01-10' }),
		buildBill({ id: 'credit', amountCents: -1860, dueDate: '2027-01-10' }),
		buildBill({ id: 'zero', amountCents: 0, dueDate: '2027-01-10' }),
	].map((bill) => ({ ...bill, supplyId: 'gas' }));

	test.each([
		['unpaid', ['due-today', 'overdue', 'partial', 'late-partial']],
		['overdue', ['overdue', 'late-partial']],
		['partially_paid', ['partial', 'late-partial']],
		['paid', ['paid']],
		['credit', ['credit']],
	] as const)('%s matches %j', (status, expectedIds) => {
		expect(listMatchingIds(bills, { status })).toEqual(expectedIds);
	});
});

test('the year filter uses the issue date and not the period', () => {
	const bills = [
		buildBill({ id: 'new', supplyId: 'gas', issueDate: '2027-01-01', periodTo: '2026-12-31' }),
		buildBill({ id: 'old', supplyId: 'gas', issueDate: '2026-12-31' }),
	];

	expect(listMatchingIds(bills, { year: 2026 })).toEqual(['old']);
});

test('issue years are listed once each, latest first', () => {
	const bills = ['2025-03-01', '2027-01-06', '2025-01-01'].map((issueDate) =>
		buildBill({ issueDate })
	);

	expect(listIssueYears(bills)).toEqual([2027, 2025]);
});
