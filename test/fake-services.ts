import { cacheStorage } from '@/src/services/cache-storage';
import type { DeviceServices, DocumentFile } from '@/src/services/types';

import { createPushService, createReminderScheduler } from './fake-notifications';
import { createWebSocket } from './fake-web-socket';

function createTokenStorage() {
	let storedToken: string | null = null;

	return {
		getToken: async () => storedToken,
		async setToken(token: string) {
			storedToken = token;
		},
		async deleteToken() {
			storedToken = null;
		},
	};
}

function createDocumentStorage() {
	const files = new Map<string, Uint8Array | string>();

	return {
		files,
		saveFile: async (file: DocumentFile, content: Uint8Array | string) =>
			void files.set(file.name, content),
		hasFile: async (file: DocumentFile) => files.has(file.name),
		openFile: jest.fn(async (_file: DocumentFile) => {}),
		shareFile: jest.fn(async (_file: DocumentFile) => {}),
		clear: async () => files.clear(),
	};
}

function createNetworkMonitor() {
	const listeners = new Set<(isConnected: boolean) => void>();

	return {
		subscribe(listener: (isConnected: boolean) => void) {
			listeners.add(listener);
			return () => void listeners.delete(listener);
		},
		setConnected: (isConnected: boolean) =>
			listeners.forEach((listener) => listener(isConnected)),
	};
}

export function createFakeServices() {
	return {
		apiUrl: 'https://api.favilla.test',
		tokenStorage: createTokenStorage(),
		cacheStorage,
		documentStorage: createDocumentStorage(),
		networkMonitor: createNetworkMonitor(),
		pushService: createPushService(),
		reminderScheduler: createReminderScheduler(),
		createWebSocket: jest.fn(createWebSocket),
	} satisfies DeviceServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
