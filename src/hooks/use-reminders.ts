import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { Bill } from '@/src/api/generated';
import { getReminderTime, type LocalReminder, planReminderChanges } from '@/src/domain/reminders';
import { useServices } from '@/src/services/services-context';
import { useAccountStore } from '@/src/store/account-store';

import { useBills } from './use-account-data';
import { useFormatters } from './use-language';

type Reminders = {
	reminders: LocalReminder[];
	scheduleReminder: (bill: Bill) => Promise<void>;
	cancelReminder: (reminder: LocalReminder) => Promise<void>;
};

/** The store changes only after the system has accepted a change. */
export function useReminders(): Reminders {
	const { t } = useTranslation();
	const { formatDate } = useFormatters();
	const { reminderScheduler } = useServices();
	const accountId = useAccountStore((state) => state.accountId);
	const reminders = useAccountStore((state) => state.reminders);

	async function scheduleReminder(bill: Bill) {
		if (accountId === null) return;
		const id = randomUUID();
		const fireAt = getReminderTime(bill);
		await reminderScheduler.schedule({
			id,
			fireAt,
			// The text shows on the lock screen, so it holds no amount.
			title: t('notifications.reminder.notificationTitle'),
			body: t('notifications.reminder.notificationBody', {
				number: bill.number,
				date: formatDate(bill.dueDate, 'long'),
			}),
			data: { category: 'reminder', accountId, billId: bill.id },
		});
		const reminder = { billId: bill.id, fireAt: fireAt.toISOString(), localNotificationId: id };
		useAccountStore.setState((state) => ({ reminders: [...state.reminders, reminder] }));
	}

	async function cancelReminder(reminder: LocalReminder) {
		await reminderScheduler.cancel(reminder.localNotificationId);
		useAccountStore.setState((state) => ({
			reminders: state.reminders.filter((other) => other !== reminder),
		}));
	}

	return { reminders, scheduleReminder, cancelReminder };
}

/** After each sync, cancels the reminders of paid bills and moves those whose due date changed. */
export function useReminderReconciliation(): void {
	const { data, dataUpdatedAt, isFetchedAfterMount, isSuccess } = useBills();
	// Restored bills can be older than a reminder, whose bill would then look deleted.
	const syncedBills = isFetchedAfterMount && isSuccess ? data.items : null;
	const { scheduleReminder, cancelReminder } = useReminders();

	const reconcileReminders = useEffectEvent(async (bills: Bill[]) => {
		const changes = planReminderChanges(
			useAccountStore.getState().reminders,
			bills,
			new Date()
		);
		await Promise.all(changes.remindersToCancel.map(cancelReminder));
		await Promise.all(changes.billsToSchedule.map(scheduleReminder));
	});

	useEffect(() => {
		if (syncedBills) reconcileReminders(syncedBills).catch(console.warn);
	}, [syncedBills, dataUpdatedAt]);
}
