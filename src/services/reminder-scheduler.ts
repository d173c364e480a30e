import * as Notifications from 'expo-notifications';

import type { ReminderScheduler } from './types';

export const reminderScheduler: ReminderScheduler = {
	async schedule({ id, fireAt, title, body, data }) {
		await Notifications.scheduleNotificationAsync({
			identifier: id,
			content: { title, body, data, sound: true },
			trigger: {
				type: Notifications.SchedulableTriggerInputTypes.DATE,
				date: fireAt,
				channelId: data.category,
			},
		});
	},
	cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
	cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
};
