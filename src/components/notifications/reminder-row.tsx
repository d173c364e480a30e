import { useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import type { Bill } from '@/src/api/generated';
import { Card } from '@/src/components/ui/card';
import { IconCircle } from '@/src/components/ui/icon';
import { SwitchRow } from '@/src/components/ui/switch-row';
import { isOutstanding } from '@/src/domain/bill-status';
import { getLocalDate } from '@/src/domain/calendar';
import { getReminderTime, MAX_REMINDER_COUNT } from '@/src/domain/reminders';
import { useFormatters } from '@/src/hooks/use-language';
import { useNotificationPermission } from '@/src/hooks/use-notification-permission';
import { useReminders } from '@/src/hooks/use-reminders';
import { useHasPassed, useToday } from '@/src/hooks/use-today';
import { showToast } from '@/src/store/toast-store';

import { PermissionHint } from './permission-hint';

/** The "Remind me" card of a bill. It renders nothing when the bill has nothing outstanding. */
export function ReminderRow({ bill }: { bill: Bill }) {
	const { t } = useTranslation();
	const { formatDay } = useFormatters();
	const today = useToday();
	const { requestPermission } = useNotificationPermission();
	const { reminders, scheduleReminder, cancelReminder } = useReminders();
	const reminder = reminders.find(({ billId }) => billId === bill.id);
	const fireAt = getReminderTime(bill);
	const hasPassed = useHasPassed(fireAt);
	const isAtLimit = !reminder && reminders.length >= MAX_REMINDER_COUNT;

	const toggle = useMutation({
		async mutationFn(isRequested: boolean) {
			if (!isRequested && reminder) {
				await cancelReminder(reminder);
			} else if (isRequested && (await requestPermission())) {
				await scheduleReminder(bill);
			}
		},
		onError: () => showToast(t('notifications.reminder.failed'), 'error'),
	});

	function getSubtitle(): string {
		if (hasPassed) {
			return bill.dueDate < today
				? t('notifications.reminder.pastDue')
				: t('notifications.reminder.tooLate');
		}
		if (isAtLimit) return t('notifications.reminder.limit', { limit: MAX_REMINDER_COUNT });
		return t('notifications.reminder.firesAt', {
			date: formatDay(getLocalDate(fireAt), today),
		});
	}

	if (!isOutstanding(bill)) return null;

	const isOn = !hasPassed && reminder !== undefined;

	return (
		<>
			<Card>
				<SwitchRow
					title={t('notifications.reminder.title')}
					subtitle={getSubtitle()}
					leading={<IconCircle icon={Bell} tone={hasPassed ? 'neutral' : 'accent'} />}
					value={toggle.isPending ? toggle.variables : isOn}
					isDisabled={hasPassed || isAtLimit}
					onChange={(value) => !toggle.isPending && toggle.mutate(value)}
				/>
			</Card>
			{(isOn || toggle.isSuccess) && (
				<PermissionHint message={t('notifications.permission.reminderHint')} />
			)}
		</>
	);
}
