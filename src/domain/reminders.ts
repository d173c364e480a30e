import { parseISO } from 'date-fns/parseISO';

import type { Bill } from '@/src/api/generated';

import { isOutstanding } from './bill-status';
import { addDays } from './calendar';

const REMINDER_LEAD_DAYS = 3;
const REMINDER_TIME = '09:00';

/** iOS keeps the 64 soonest local notifications of an app and drops the others without an error. */
export const MAX_REMINDER_COUNT = 64;

export type LocalReminder = { billId: string; fireAt: string; localNotificationId: string };

/** Returns 09:00 in the phone's time zone, 3 days before the due date. It may be in the past. */
export function getReminderTime(bill: Bill): Date {
	return parseISO(`${addDays(bill.dueDate, -REMINDER_LEAD_DAYS)}T${REMINDER_TIME}`);
}

type ReminderChanges = { remindersToCancel: LocalReminder[]; billsToSchedule: Bill[] };

/** `bills` must hold every outstanding bill. A moved reminder appears in both lists. */
export function planReminderChanges(
	reminders: readonly LocalReminder[],
	bills: readonly Bill[],
	now: Date
): ReminderChanges {
	const changes: ReminderChanges = { remindersToCancel: [], billsToSchedule: [] };

	for (const reminder of reminders) {
		const bill = bills.find(({ id }) => id === reminder.billId);
		if (!bill || !isOutstanding(bill) || getReminderTime(bill) <= now) {
			changes.remindersToCancel.push(reminder);
		} else if (getReminderTime(bill).toISOString() !== reminder.fireAt) {
			changes.remindersToCancel.push(reminder);
			changes.billsToSchedule.push(bill);
		}
	}
	return changes;
}
