import '@/test/mock-expo-notifications';
import * as Notifications from 'expo-notifications';

import { reminderScheduler } from '../reminder-scheduler';

test('a reminder uses a date trigger on the reminder channel', async () => {
	const fireAt = new Date('2027-01-23T08:00:00Z');
	const data = { category: 'reminder', accountId: 'account', billId: 'bill' };

	await reminderScheduler.schedule({ id: 'id', fireAt, title: 'Title', body: 'Body', data });

	expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
		identifier: 'id',
		content: { title: 'Title', body: 'Body', data, sound: true },
		trigger: { type: 'date', date: fireAt, channelId: 'reminder' },
	});
});

test('cancel removes the notification with that id', async () => {
	await reminderScheduler.cancel('id');

	expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('id');
});

test('cancelAll removes every scheduled notification', async () => {
	await reminderScheduler.cancelAll();

	expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
});
