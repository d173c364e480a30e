import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, cleanup } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { ServicesContext } from '@/src/services/services-context';
import { useAccountStore } from '@/src/store/account-store';
import { usePreferencesStore } from '@/src/store/preferences-store';
import { useSessionStore } from '@/src/store/session-store';
import { hideToast } from '@/src/store/toast-store';

import { createFakeApi, type FakeApi, type Fixtures } from './fake-api';
import { createFakeServices, type FakeServices } from './fake-services';

/** 12:00 in Rome on the day that route tests treat as today. */
const DEFAULT_LAUNCH_TIME = '2027-01-11T11:00:00Z';

type LaunchOptions = { url?: string; now?: string };

type RenderAppOptions = LaunchOptions &
	Partial<Fixtures> & {
		isSignedIn?: boolean;
		/** Runs before the launch, to change a route or a device service. */
		prepare?: (context: { api: FakeApi; services: FakeServices }) => unknown;
	};

/** Runs the timers and promises that are due within `durationMs`. */
export async function advanceTime(durationMs = 100) {
	await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `emit`, which reports a device or server event, and then what the event causes. */
export async function emitEvent(emit: () => unknown) {
	await act(async () => void emit());
	await advanceTime();
}

export async function setAppState(state: 'active' | 'background') {
	const { calls } = jest.mocked(AppState.addEventListener).mock;
	await emitEvent(() =>
		calls.forEach(([type, listener]) => type === 'change' && listener(state))
	);
}

/** Discards what a process keeps in memory, and leaves AsyncStorage as it was. */
async function resetProcessState() {
	await cleanup();
	const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
	useSessionStore.getState().session?.stopPersistence();
	useSessionStore.setState(useSessionStore.getInitialState());
	useAccountStore.setState(useAccountStore.getInitialState());
	usePreferencesStore.setState(usePreferencesStore.getInitialState());
	hideToast();
	onlineManager.setOnline(true);
	focusManager.setFocused(true);
	jest.mocked(AppState.addEventListener).mockClear();
	await AsyncStorage.clear();
	await AsyncStorage.multiSet(storedEntries);
}

/** Launches the real routes against the fake API, signed in by default, and awaits the first sync. */
export async function renderApp({
	url,
	now,
	isSignedIn = true,
	prepare,
	...fixtures
}: RenderAppOptions = {}) {
	const api = createFakeApi(fixtures);
	const services = createFakeServices();

	async function launch(options: LaunchOptions = {}) {
		await resetProcessState();
		jest.useFakeTimers({ now: new Date(options.now ?? now ?? DEFAULT_LAUNCH_TIME) });
		const router = await renderRouter('./app', {
			initialUrl: options.url,
			wrapper: ({ children }) => (
				<ServicesContext value={services}>{children}</ServicesContext>
			),
		});
		await advanceTime();
		await advanceTime();
		return router;
	}

	if (isSignedIn) {
		await services.tokenStorage.setToken('token-1');
		useAccountStore.setState({
			...useAccountStore.getInitialState(),
			accountId: api.fixtures.profile.accountId,
		});
	}
	await prepare?.({ api, services });
	const { getPathname, getSearchParams } = await launch({ url });

	return { api, services, getPathname, getSearchParams, relaunch: launch };
}
