import { type QueryClient, type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { subscribeToEvents } from '@/src/api/events';
import { expireSession } from '@/src/api/session';
import { useServices } from '@/src/services/services-context';

import { useIsActive } from './use-is-online';

/**
 * A request in flight may have read its data before the change, and `invalidateQueries` joins a
 * first load instead of repeating it. Such requests are therefore awaited first.
 */
async function refetchChangedQueries(queryClient: QueryClient, queryKey?: QueryKey): Promise<void> {
	await queryClient.refetchQueries(
		{ queryKey, fetchStatus: 'fetching' },
		{ cancelRefetch: false }
	);
	await queryClient.invalidateQueries({ queryKey });
}

/** Refetches the resources that the server reports as changed while the app is open. */
export function useLiveUpdates(token: string): void {
	const services = useServices();
	const queryClient = useQueryClient();
	const isActive = useIsActive();

	useEffect(() => {
		if (!isActive) return;
		return subscribeToEvents({
			createSocket: () =>
				services.createWebSocket(`${services.apiUrl.replace(/^http/, 'ws')}/events`),
			token,
			onInvalidate: (resources) =>
				resources.forEach((name) => void refetchChangedQueries(queryClient, [name])),
			onReady: () => void refetchChangedQueries(queryClient),
			onUnauthorized: () => void expireSession(services),
		});
	}, [isActive, queryClient, services, token]);
}
