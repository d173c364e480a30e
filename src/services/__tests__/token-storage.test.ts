import * as SecureStore from 'expo-secure-store';

import { tokenStorage } from '../token-storage';

jest.mock('expo-secure-store', () => {
	const keychain = new Map<string, string>();

	return {
		AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
		getItemAsync: async (key: string) => keychain.get(key) ?? null,
		setItemAsync: jest.fn(async (key: string, value: string) => void keychain.set(key, value)),
		deleteItemAsync: async (key: string) => void keychain.delete(key),
	};
});

test('a stored token is read back', async () => {
	await tokenStorage.setToken('token-1');

	expect(await tokenStorage.getToken()).toBe('token-1');
});

test('a deleted token reads as null', async () => {
	await tokenStorage.setToken('token-1');

	await tokenStorage.deleteToken();

	expect(await tokenStorage.getToken()).toBeNull();
});

test('the token is stored so that a backup does not carry it to another phone', async () => {
	await tokenStorage.setToken('token-1');

	expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('favilla.session-token', 'token-1', {
		keychainAccessible: 'this-device-only',
	});
});
