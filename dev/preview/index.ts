import './preview.css';
import { registerApp } from '@/src/register-app';
import { cacheStorage } from '@/src/services/cache-storage';

import { documentStorage, networkMonitor, tokenStorage } from './browser-services';
import { pushService, reminderScheduler, startNotificationDelivery } from './notifications';
import { getStackUrl } from './stack-url';

startNotificationDelivery();

registerApp({
	apiUrl: getStackUrl('api'),
	tokenStorage,
	cacheStorage,
	documentStorage,
	networkMonitor,
	pushService,
	reminderScheduler,
	createWebSocket: (url) => new WebSocket(url),
});
