import {
	noop,
	type Query,
	type QueryClient,
	type QueryKey,
	useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { subscribeToEvents } from '@/src/api/events';
import { expireSession } from '@/src/api/session';
import { useServices } from '@/src/services/services-context';

import { useIsActive } from './use-is-online';

/**
 * A request in flight may have read its data before the change, so it is awaited and then repeated.
 * When it fails this rejects instead: a repeat would replace the error with another 15 s of loading.
 */
async function refetchQuery(queryClient: QueryClient, query: Query): Promise<void> {
	if (query.state.fetchStatus === 'fetching') await query.promise;
	await queryClient.invalidateQueries(
		{ queryKey: query.queryKey, exact: true },
		{ cancelRefetch: false }
	);
}

function refetchChangedQueries(queryClient: QueryClient, queryKey?: QueryKey): void {
	for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
		refetchQuery(queryClient, query).catch(noop);
	}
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
				resources.forEach((name) => refetchChangedQueries(queryClient, [name])),
			onReconnect: () => refetchChangedQueries(queryClient),
			onUnauthorized: () => void expireSession(services),
		});
	}, [isActive, queryClient, services, token]);
}
