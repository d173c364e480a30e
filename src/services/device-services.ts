import Constants from 'expo-constants';

import { cacheStorage } from './cache-storage';
import { documentStorage } from './document-storage';
import { networkMonitor } from './network-monitor';
import { pushService } from './push-service';
import { reminderScheduler } from './reminder-scheduler';
import { tokenStorage } from './token-storage';
import type { DeviceServices } from './types';

export function createDeviceServices(): DeviceServices {
	const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
	if (typeof apiUrl !== 'string') {
		throw new Error('API_URL is not set. Start Metro with "npm run dev".');
	}

	return {
		apiUrl,
		tokenStorage,
		cacheStorage,
		documentStorage,
		networkMonitor,
		pushService,
		reminderScheduler,
		createWebSocket: (url) => new WebSocket(url),
	};
}
