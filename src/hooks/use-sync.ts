import { focusManager, onlineManager, useQueries, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getHealth } from '@/src/api/generated';
import { syncedQueries } from '@/src/api/queries';
import { useServices } from '@/src/services/services-context';

import { useIsOnline } from './use-is-online';

const PROBE_INTERVAL_MS = 3000;

/** Any status proves that the server is reachable. A failure leaves the app offline. */
function probeServer(): void {
	getHealth({ validateStatus: null }).then(
		() => onlineManager.setOnline(true),
		() => onlineManager.setOnline(false)
	);
}

/** Refetches the synced queries on launch, on return to the foreground and on reconnection. */
export function useSync(): void {
	const { networkMonitor } = useServices();
	const isOnline = useIsOnline();

	useQueries({
		queries: syncedQueries.map((query) => ({
			...query,
			refetchOnMount: true,
			notifyOnChangeProps: [],
		})),
	});

	useEffect(() => {
		onlineManager.setEventListener((setOnline) => networkMonitor.subscribe(setOnline));
	}, [networkMonitor]);

	useEffect(() => {
		const subscription = AppState.addEventListener('change', (state) =>
			focusManager.setFocused(state !== 'background')
		);
		return () => subscription.remove();
	}, []);

	useEffect(() => {
		if (isOnline) return;
		const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
		return () => clearInterval(timer);
	}, [isOnline]);
}

/** Returns the time of the oldest synced data, or null when nothing is cached. */
export function useLastSyncTime(): number | null {
	const updateTimes = useQueries({ queries: syncedQueries })
		.map((result) => result.dataUpdatedAt)
		.filter((time) => time > 0);

	return updateTimes.length > 0 ? Math.min(...updateTimes) : null;
}

/** A refresh that the user asked for. `isRefreshing` ignores background refetches. */
export function useRefresh(): { isRefreshing: boolean; refresh: () => Promise<void> } {
	const queryClient = useQueryClient();
	const [isRefreshing, setIsRefreshing] = useState(false);

	async function refresh() {
		setIsRefreshing(true);
		await queryClient.invalidateQueries();
		setIsRefreshing(false);
	}

	return { isRefreshing, refresh };
}
