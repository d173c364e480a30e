import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { NOTIFICATION_CATEGORIES } from '@/src/domain/notifications';

import type { PushService } from './types';

// In the foreground the screen updates by itself, so a notification shows without a sound.
Notifications.setNotificationHandler({
	handleNotification: async () => ({
		shouldShowBanner: true,
		shouldShowList: true,
		shouldPlaySound: false,
		shouldSetBadge: false,
	}),
});

/** The tap that launches the app can arrive both as the last response and as an event. */
let lastTappedId: string | null = null;

export const pushService: PushService = {
	register: async () => (await Notifications.getExpoPushTokenAsync()).data,
	async unregister() {
		await Notifications.dismissAllNotificationsAsync();
		// Otherwise Expo attaches the replacement device token to the same push token.
		await Notifications.setAutoServerRegistrationEnabledAsync(false);
		await Notifications.unregisterForNotificationsAsync();
	},
	onReceive(handler) {
		const subscription = Notifications.addNotificationReceivedListener(({ request }) =>
			handler(request.content.data)
		);
		return () => subscription.remove();
	},
	onTap(handler) {
		function handleResponse({ notification: { request } }: Notifications.NotificationResponse) {
			Notifications.clearLastNotificationResponse();
			if (request.identifier === lastTappedId) return;
			lastTappedId = request.identifier;
			handler(request.content.data);
		}

		const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
		const pendingResponse = Notifications.getLastNotificationResponse();
		if (pendingResponse) handleResponse(pendingResponse);
		return () => subscription.remove();
	},
	async permissionState() {
		// Android 13 reports the status "denied" before the first request, so `canAskAgain` decides.
		const { status, canAskAgain } = await Notifications.getPermissionsAsync();
		if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
		return canAskAgain ? 'undetermined' : 'denied';
	},
	async requestPermission() {
		await Notifications.requestPermissionsAsync();
	},
	openSettings: () => Linking.openSettings(),
	async setChannels(names) {
		await Promise.all(
			NOTIFICATION_CATEGORIES.map((category) =>
				Notifications.setNotificationChannelAsync(category, {
					name: names[category],
					importance:
						category === 'consumption'
							? Notifications.AndroidImportance.DEFAULT
							: Notifications.AndroidImportance.HIGH,
				})
			)
		);
	},
};
