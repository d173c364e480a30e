import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribeToNetwork(listener: () => void): () => void {
	return onlineManager.subscribe(listener);
}

/** False when the phone has no network or the server is unreachable. */
export function useIsOnline(): boolean {
	return useSyncExternalStore(subscribeToNetwork, () => onlineManager.isOnline());
}

function subscribeToFocus(listener: () => void): () => void {
	return focusManager.subscribe(listener);
}

/** True while the app is online and in the foreground. Each change to true also starts a sync. */
export function useIsActive(): boolean {
	const isInForeground = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
	return useIsOnline() && isInForeground;
}
