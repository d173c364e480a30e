import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { configureApiClient } from '@/src/api/client';
import { expireSession, restoreSession } from '@/src/api/session';
import { useServices } from '@/src/services/services-context';
import type { DeviceServices } from '@/src/services/types';
import { useAccountStore } from '@/src/store/account-store';
import { usePreferencesStore } from '@/src/store/preferences-store';
import { useSessionStore } from '@/src/store/session-store';
import { fontAssets } from '@/src/theme/typography';

async function restoreState(services: DeviceServices): Promise<void> {
	configureApiClient({
		apiUrl: services.apiUrl,
		getToken: () => useSessionStore.getState().session?.token,
		onUnauthorized: () => void expireSession(services),
	});
	await Promise.all([
		usePreferencesStore.persist.rehydrate(),
		useAccountStore.persist.rehydrate(),
	]);
	await restoreSession(services);
}

/** Returns true once fonts and stored state are loaded. It awaits no request. */
export function useStartup(): boolean {
	const services = useServices();
	const [areFontsLoaded, fontError] = useFonts(fontAssets);
	const [isRestored, setIsRestored] = useState(false);

	useEffect(() => {
		// Unreadable storage leads to Sign in, and not to a splash screen that never ends.
		void restoreState(services)
			.catch(console.warn)
			.then(() => setIsRestored(true));
	}, [services]);

	return isRestored && (areFontsLoaded || fontError !== null);
}
