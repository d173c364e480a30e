import { onlineManager } from '@tanstack/react-query';

import type { DeviceServices } from '@/src/services/types';
import { useAccountStore } from '@/src/store/account-store';
import { useSessionStore } from '@/src/store/session-store';

import { logOut, type SessionToken } from './generated';
import { createPersistedQueryClient } from './query-client';

async function openSession(
	services: DeviceServices,
	{ token, accountId }: SessionToken
): Promise<void> {
	const cache = await createPersistedQueryClient(services.cacheStorage);
	useSessionStore.setState({ session: { token, accountId, ...cache }, hasExpired: false });
}

async function closeSession(services: DeviceServices, hasExpired: boolean): Promise<void> {
	useSessionStore.getState().session?.stopPersistence();
	useSessionStore.setState({ session: null, hasExpired });
	await services.tokenStorage.deleteToken();
}

async function deleteAccountData(
	services: DeviceServices,
	nextAccountId: string | null
): Promise<void> {
	await Promise.all([
		services.cacheStorage.clear(),
		services.documentStorage.clear(),
		services.reminderScheduler.cancelAll(),
	]);
	useAccountStore.setState({ ...useAccountStore.getInitialState(), accountId: nextAccountId });
}

/** Reopens the stored session without a request. */
export async function restoreSession(services: DeviceServices): Promise<void> {
	const token = await services.tokenStorage.getToken();
	const { accountId } = useAccountStore.getState();

	if (token !== null && accountId !== null) {
		await openSession(services, { token, accountId });
	} else if (token !== null) {
		// The iOS keychain survives a reinstall, and AsyncStorage does not.
		await services.tokenStorage.deleteToken();
	}
}

/** Opens the session that sign-in or registration returned. Another account's data is deleted. */
export async function startSession(
	services: DeviceServices,
	sessionToken: SessionToken
): Promise<void> {
	if (useAccountStore.getState().accountId !== sessionToken.accountId) {
		await deleteAccountData(services, sessionToken.accountId);
	}
	await services.tokenStorage.setToken(sessionToken.token);
	onlineManager.setOnline(true);
	await openSession(services, sessionToken);
}

/** Ends the session after a 401. The account's data stays until a different account signs in. */
export async function expireSession(services: DeviceServices): Promise<void> {
	await closeSession(services, true);
}

/** Ends the session and deletes the account's data, whether or not the server is reachable. */
export async function signOut(services: DeviceServices): Promise<void> {
	const token = useSessionStore.getState().session?.token;
	void logOut({ auth: token, throwOnError: false });
	// The data is deleted even if the keychain fails. The next launch then discards the token.
	await Promise.all([closeSession(services, false), deleteAccountData(services, null)]);
}
