import { buildBill, buildSelfReading, buildSupply } from '@/test/factories';

import { findLatestBill, pickHomePrompt, summarizePayments } from '../home';
import { groupSites } from '../sites';

const TODAY = '2027-01-11';

describe('findLatestBill', () => {
	const [site] = groupSites([buildSupply()]);

	test('the latest bill has the latest issue date, not the latest due date', () => {
		const bills = [
			buildBill({ id: 'older', issueDate: '2026-12-01', dueDate: '2027-03-01' }),
			buildBill({ id: 'newer', issueDate: '2027-01-06', dueDate: '2027-01-26' }),
		];

		expect(findLatestBill(bills, site)?.bill.id).toBe('newer');
	});

	test('of two bills issued on one day, the unpaid one is the latest', () => {
		const bills = [buildBill({ id: 'paid', status: 'paid' }), buildBill({ id: 'unpaid' })];

		expect(findLatestBill(bills, site)?.bill.id).toBe('unpaid');
	});

	test('a bill of another site is ignored', () => {
		expect(findLatestBill([buildBill({ supplyId: 'other-supply' })], site)).toBeUndefined();
	});
});

describe('summarizePayments', () => {
	test('an account with no bills has no summary', () => {
		expect(summarizePayments([], undefined, TODAY)).toBeNull();
	});

	test('paid bills and credits leave nothing to pay', () => {
		const bills = [buildBill({ status: 'paid' }), buildBill({ amountCents: -1860 })];

		expect(summarizePayments(bills, bills[0], TODAY)?.kind).toBe('nothingToPay');
	});

	test('the overdue summary holds only the bills past their due date', () => {
		const lateBill = buildBill({
			status: 'partially_paid',
			paidCents: 100,
			dueDate: '2027-01-10',
		});
		const bills = [buildBill({ dueDate: TODAY }), lateBill];

		expect(summarizePayments(bills, bills[0], TODAY)).toEqual({
			kind: 'overdue',
			bills: [lateBill],
		});
	});

	test('an unpaid bill is still to pay when the latest bill is paid', () => {
		const bills = [buildBill({ status: 'paid' }), buildBill()];

		expect(summarizePayments(bills, bills[0], TODAY)).toEqual({
			kind: 'toPay',
			bills: [bills[1]],
		});
	});

	test('the latest bill is not repeated when it is the only one to pay', () => {
		const bill = buildBill();

		expect(summarizePayments([bill], bill, TODAY)).toBeNull();
	});
});

describe('pickHomePrompt', () => {
	const openWindow = { selfReadingFrom: '2027-01-08', selfReadingTo: '2027-01-14' };

	test('an open window has priority over price terms that end sooner', () => {
		const supply = buildSupply({ ...openWindow, priceEndDate: '2027-01-12' });

		expect(pickHomePrompt([supply], [], TODAY)?.kind).toBe('selfReading');
	});

	test('the price terms are picked once the reading is sent', () => {
		const supply = buildSupply({ ...openWindow, priceEndDate: '2027-02-01' });

		expect(pickHomePrompt([supply], [buildSelfReading()], TODAY)?.kind).toBe('priceEnd');
	});

	test('a reading of an earlier window does not dismiss the prompt', () => {
		const selfReadings = [buildSelfReading({ windowFrom: '2026-11-08' })];

		expect(pickHomePrompt([buildSupply(openWindow)], selfReadings, TODAY)?.kind).toBe(
			'selfReading'
		);
	});

	test('the window that closes first is picked', () => {
		const supplies = [
			buildSupply({ ...openWindow, id: 'later' }),
			buildSupply({ ...openWindow, id: 'sooner', selfReadingTo: '2027-01-12' }),
		];

		expect(pickHomePrompt(supplies, [], TODAY)?.supply.id).toBe('sooner');
	});

	test('an upcoming window and distant price terms give no prompt', () => {
		const supply = buildSupply({
			selfReadingFrom: '2027-01-12',
			selfReadingTo: '2027-01-18',
			priceEndDate: '2027-12-31',
		});

		expect(pickHomePrompt([supply], [], TODAY)).toBeUndefined();
	});
});
