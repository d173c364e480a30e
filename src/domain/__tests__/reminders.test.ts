import { buildBill } from '@/test/factories';

import { getReminderTime, planReminderChanges } from '../reminders';

// Jest runs in New York, where 09:00 is 14:00 UTC in winter.
const NOW = new Date('2027-01-11T11:00:00Z');
const reminder = { billId: 'bill', fireAt: '2027-01-23T14:00:00.000Z', localNotificationId: 'id' };

function planFor(overrides: object, now = NOW) {
	const bill = buildBill({ id: 'bill', dueDate: '2027-01-26', ...overrides });
	const { remindersToCancel, billsToSchedule } = planReminderChanges([reminder], [bill], now);
	return { isCancelled: remindersToCancel.length > 0, isScheduled: billsToSchedule.length > 0 };
}

test('a reminder fires at 09:00 local time, 3 days before the due date', () => {
	const bill = buildBill({ dueDate: '2027-02-01' });

	expect(getReminderTime(bill).toISOString()).toBe('2027-01-29T14:00:00.000Z');
});

test('a reminder stays at 09:00 when the clocks change before the due date', () => {
	const bill = buildBill({ dueDate: '2027-03-16' });

	expect(getReminderTime(bill).toISOString()).toBe('2027-03-13T14:00:00.000Z');
});

test('the reminder of an unchanged bill stays', () => {
	expect(planFor({})).toEqual({ isCancelled: false, isScheduled: false });
});

test('the reminder of a partially paid bill stays', () => {
	expect(planFor({ status: 'partially_paid', paidCents: 100 }).isCancelled).toBe(false);
});

test('the reminder of a paid bill is cancelled', () => {
	expect(planFor({ status: 'paid' })).toEqual({ isCancelled: true, isScheduled: false });
});

test('the reminder of a deleted bill is cancelled', () => {
	expect(planReminderChanges([reminder], [], NOW).remindersToCancel).toEqual([reminder]);
});

test('a reminder moves with the due date', () => {
	expect(planFor({ dueDate: '2027-02-10' })).toEqual({ isCancelled: true, isScheduled: true });
});

test('a reminder is not moved into the past', () => {
	expect(planFor({ dueDate: '2027-01-12' })).toEqual({ isCancelled: true, isScheduled: false });
});

test('a reminder that has fired is removed', () => {
	expect(planFor({}, new Date(reminder.fireAt))).toEqual({
		isCancelled: true,
		isScheduled: false,
	});
});
