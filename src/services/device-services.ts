import Constants from 'expo-constants';

import { validateApiUrl } from './api-url';
import { cacheStorage } from './cache-storage';
import { documentStorage } from './document-storage';
import { networkMonitor } from './network-monitor';
import { pushService } from './push-service';
import { reminderScheduler } from './reminder-scheduler';
import { tokenStorage } from './token-storage';
import type { DeviceServices } from './types';

export function createDeviceServices(): DeviceServices {
	return {
		apiUrl: validateApiUrl(Constants.expoConfig?.extra?.apiUrl, { isRelease: !__DEV__ }),
		tokenStorage,
		cacheStorage,
		documentStorage,
		networkMonitor,
		pushService,
		reminderScheduler,
		createWebSocket: (url) => new WebSocket(url),
	};
}
