import { isAxiosError } from 'axios';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { registerPushToken } from '@/src/api/generated';
import { useServices } from '@/src/services/services-context';
import { useAccountStore } from '@/src/store/account-store';

import { useIsActive } from './use-is-online';
import { useNotificationPermission } from './use-notification-permission';

/** Sends the push token once per launch. A failure is retried on reconnection or foregrounding. */
export function usePushRegistration(): void {
	const { t } = useTranslation();
	const { pushService } = useServices();
	const { permission } = useNotificationPermission();
	const isActive = useIsActive();
	const [isRegistered, setIsRegistered] = useState(false);

	// Android 13 shows its permission dialog only for an app that has a channel.
	useEffect(() => {
		pushService
			.setChannels(t('notifications.categories', { returnObjects: true }))
			.catch(console.warn);
	}, [pushService, t]);

	useEffect(() => {
		if (permission !== 'granted' || !isActive || isRegistered) return;
		pushService
			.register()
			.then((token) => registerPushToken({ body: { token } }))
			.then(() => setIsRegistered(true))
			.catch((error: unknown) => {
				// A failed request is routine. Any other error points to the build's push settings.
				if (!isAxiosError(error)) console.warn(error);
			});
	}, [isActive, isRegistered, permission, pushService]);
}

/**
 * Keeps a phone that holds no account unregistered. After an offline sign-out the server still has
 * the push token, and Android can revoke it only with a network, so each reconnection tries again.
 */
export function usePushUnregistration(isStateRestored: boolean): void {
	const { pushService, networkMonitor } = useServices();
	const hasAccount = useAccountStore((state) => state.accountId !== null);

	useEffect(() => {
		if (!isStateRestored || hasAccount) return;
		const unregister = () => void pushService.unregister().catch(console.warn);
		unregister();
		return networkMonitor.subscribe((isConnected) => isConnected && unregister());
	}, [hasAccount, isStateRestored, networkMonitor, pushService]);
}
