import { addNetworkStateListener } from 'expo-network';

import type { NetworkMonitor } from './types';

export const networkMonitor: NetworkMonitor = {
	subscribe(listener) {
		const subscription = addNetworkStateListener((state) =>
			listener(state.isConnected !== false)
		);
		return () => subscription.remove();
	},
};
