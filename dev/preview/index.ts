import './preview.css';
import { registerApp } from '@/src/register-app';
import { cacheStorage } from '@/src/services/cache-storage';

import { documentStorage, networkMonitor, tokenStorage } from './browser-services';
import { getStackUrl } from './stack-url';

registerApp({
	apiUrl: getStackUrl('api'),
	tokenStorage,
	cacheStorage,
	documentStorage,
	networkMonitor,
});
