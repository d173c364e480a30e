import AsyncStorage from '@react-native-async-storage/async-storage';

import type { CacheStorage } from './types';

const KEY_PREFIX = 'favilla.cache.';

async function listStorageKeys(): Promise<string[]> {
	const keys = await AsyncStorage.getAllKeys();
	return keys.filter((key) => key.startsWith(KEY_PREFIX));
}

export const cacheStorage: CacheStorage = {
	getItem: (key) => AsyncStorage.getItem(KEY_PREFIX + key),
	setItem: (key, value) => AsyncStorage.setItem(KEY_PREFIX + key, value),
	removeItem: (key) => AsyncStorage.removeItem(KEY_PREFIX + key),
	async entries() {
		const entries = await AsyncStorage.multiGet(await listStorageKeys());
		return entries.map(([key, value]) => [key.slice(KEY_PREFIX.length), value ?? '']);
	},
	clear: async () => AsyncStorage.multiRemove(await listStorageKeys()),
};
