import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { subscribeToEvents } from '@/src/api/events';
import { expireSession } from '@/src/api/session';
import { useServices } from '@/src/services/services-context';

import { useIsActive } from './use-is-online';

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
				resources.forEach(
					(name) => void queryClient.invalidateQueries({ queryKey: [name] })
				),
			onReconnect: () => void queryClient.invalidateQueries(),
			onUnauthorized: () => void expireSession(services),
		});
	}, [isActive, queryClient, services, token]);
}
