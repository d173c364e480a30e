import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribe(listener: () => void): () => void {
	return onlineManager.subscribe(listener);
}

/** False when the phone has no network or the server is unreachable. */
export function useIsOnline(): boolean {
	return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}
