import '@/test/mock-expo-notifications';
import * as Notifications from 'expo-notifications';

import { pushService } from '../push-service';

const notifications = jest.mocked(Notifications);
const [[foregroundHandler]] = notifications.setNotificationHandler.mock.calls;

function buildNotification(identifier: string) {
	return { request: { identifier, content: { data: { messageId: identifier } } } };
}

function emitTap(identifier: string) {
	const [listener] = notifications.addNotificationResponseReceivedListener.mock.lastCall;
	listener({ notification: buildNotification(identifier) });
}

beforeEach(() => jest.resetAllMocks());

test('register returns the Expo push token', async () => {
	notifications.getExpoPushTokenAsync.mockResolvedValue({ data: 'ExponentPushToken[phone]' });

	expect(await pushService.register()).toBe('ExponentPushToken[phone]');
});

test('unregister stops automatic registration even when the token cannot be revoked', async () => {
	notifications.unregisterForNotificationsAsync.mockRejectedValue(new Error('no network'));

	await expect(pushService.unregister()).rejects.toThrow('no network');

	expect(notifications.setAutoServerRegistrationEnabledAsync).toHaveBeenCalledWith(false);
});

test('unregister dismisses the delivered notifications', async () => {
	await pushService.unregister();

	expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('a notification in the foreground shows a banner without a sound', async () => {
	expect(await foregroundHandler.handleNotification()).toMatchObject({
		shouldShowBanner: true,
		shouldPlaySound: false,
	});
});

test('onReceive reports the data of a notification', () => {
	const handler = jest.fn();
	pushService.onReceive(handler);

	notifications.addNotificationReceivedListener.mock.lastCall[0](buildNotification('received'));

	expect(handler.mock.calls).toEqual([[{ messageId: 'received' }]]);
});

test('onTap reports each tap', () => {
	const handler = jest.fn();
	pushService.onTap(handler);

	emitTap('first');
	emitTap('second');

	expect(handler.mock.calls).toEqual([[{ messageId: 'first' }], [{ messageId: 'second' }]]);
});

test('the tap that launched the app is reported once, although its event follows', () => {
	const handler = jest.fn();
	notifications.getLastNotificationResponse.mockReturnValue({
		notification: buildNotification('launch'),
	});

	pushService.onTap(handler);
	expect(handler).toHaveBeenCalledWith({ messageId: 'launch' });
	emitTap('launch');

	expect(handler).toHaveBeenCalledTimes(1);
});

test('a reported tap is cleared, so that the next session does not open it', () => {
	pushService.onTap(jest.fn());

	emitTap('cleared');

	expect(notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test.each([
	['granted', true, 'granted'],
	['undetermined', true, 'undetermined'],
	['denied', true, 'undetermined'],
	['denied', false, 'denied'],
])('the status %s with canAskAgain %s is %s', async (status, canAskAgain, expectedState) => {
	notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });

	expect(await pushService.permissionState()).toBe(expectedState);
});

test('each category has a channel with the id that the server sends', async () => {
	await pushService.setChannels({
		new_bill: 'Bollette',
		consumption: 'Consumi',
		communication: 'Avvisi',
		reminder: 'Promemoria',
	});

	expect(notifications.setNotificationChannelAsync.mock.calls).toMatchObject([
		['new_bill', { name: 'Bollette' }],
		['consumption', { name: 'Consumi' }],
		['communication', { name: 'Avvisi' }],
		['reminder', { name: 'Promemoria' }],
	]);
});
