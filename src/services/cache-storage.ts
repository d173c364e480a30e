import AsyncStorage from '@react-native-async-storage/async-storage';

import type { CacheStorage } from './types';

const KEY_PREFIX = 'favilla.cache.';
const FIRST_PART_SUFFIX = '.0';

/**
 * Android stores 6 MB in all but cannot read back a row above 2 MB. In four equal parts, any value
 * that can be written can be read. A fixed count lets one transaction replace all of them.
 */
const PART_COUNT = 4;

function getPartKeys(key: string): string[] {
	return Array.from({ length: PART_COUNT }, (_, index) => `${KEY_PREFIX}${key}.${index}`);
}

async function listStorageKeys(): Promise<string[]> {
	const keys = await AsyncStorage.getAllKeys();
	return keys.filter((key) => key.startsWith(KEY_PREFIX));
}

async function readValue(key: string): Promise<string> {
	const parts = await AsyncStorage.multiGet(getPartKeys(key));
	return parts.map(([, part]) => part).join('');
}

export const cacheStorage: CacheStorage = {
	getItem: async (key) => (await readValue(key)) || null,
	setItem(key, value) {
		const partLength = Math.ceil(value.length / PART_COUNT);
		return AsyncStorage.multiSet(
			getPartKeys(key).map((partKey, index) => [
				partKey,
				value.slice(index * partLength, (index + 1) * partLength),
			])
		);
	},
	removeItem: (key) => AsyncStorage.multiRemove(getPartKeys(key)),
	async entries() {
		const keys = (await listStorageKeys())
			.filter((partKey) => partKey.endsWith(FIRST_PART_SUFFIX))
			.map((partKey) => partKey.slice(KEY_PREFIX.length, -FIRST_PART_SUFFIX.length));
		return Promise.all(keys.map(async (key) => [key, await readValue(key)]));
	},
	clear: async () => AsyncStorage.multiRemove(await listStorageKeys()),
};
