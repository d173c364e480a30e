import AsyncStorage from '@react-native-async-storage/async-storage';

import { cacheStorage } from '../cache-storage';

test.each(['a', 'abcde', 'abcdefgh'])('the value "%s" is read back whole', async (value) => {
	await cacheStorage.setItem('key', value);

	expect(await cacheStorage.getItem('key')).toBe(value);
});

test('a shorter value leaves nothing of the previous one', async () => {
	await cacheStorage.setItem('key', 'abcdefgh');

	await cacheStorage.setItem('key', 'z');

	expect(await cacheStorage.getItem('key')).toBe('z');
});

test('a removed key has no value', async () => {
	await cacheStorage.setItem('key', 'contents');

	await cacheStorage.removeItem('key');

	expect(await cacheStorage.getItem('key')).toBeNull();
});

test('entries lists the cache and no other stored key', async () => {
	await AsyncStorage.setItem('favilla.preferences', '{}');
	await cacheStorage.setItem('key', 'contents');

	expect(await cacheStorage.entries()).toEqual([['key', 'contents']]);
});

test('clear deletes the cache and no other stored key', async () => {
	await AsyncStorage.setItem('favilla.preferences', '{}');
	await cacheStorage.setItem('key', 'contents');

	await cacheStorage.clear();

	expect(await AsyncStorage.getAllKeys()).toEqual(['favilla.preferences']);
});
