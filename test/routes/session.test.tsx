import { act, screen } from '@testing-library/react-native';
import { type AxiosRequestConfig, CanceledError } from 'axios';

import { signOut as endSession } from '@/src/api/session';

import { buildBill, buildProfile } from '../factories';
import { routes } from '../fake-api';
import { fillFields, pressButton, selectTab } from '../interactions';
import { advanceTime, renderApp } from '../render-app';

type App = Awaited<ReturnType<typeof renderApp>>;

const PDF_ROUTE = /\/pdf$/;
const PDF_FILE = { name: 'bill.pdf', mimeType: 'application/pdf' } as const;
const UNAUTHORIZED_BODY = { code: 'unauthorized', fields: null };
const OTHER_PROFILE = buildProfile({ accountId: 'account-2', customerCode: '00200002' });
const bill = buildBill();

async function signIn({ api }: App, accountId: string) {
	api.mock.onPost(/\/auth\/login$/).reply(200, { token: 'token-2', accountId });
	await fillFields({ 'E-mail': 'name@example.com', Password: 'my password' });
	await pressButton('Sign in');
}

async function signOut() {
	await selectTab('Profile');
	await pressButton('Sign out');
	await pressButton('Sign out');
}

describe('after a 401', () => {
	/** Leaves every later read pending, so that only cached data can appear. */
	async function renderExpiredSession() {
		const app = await renderApp();
		await app.services.documentStorage.saveFile(PDF_FILE, '%PDF');
		app.api.onEveryRequest().reply(401, UNAUTHORIZED_BODY);
		await app.relaunch();
		app.api.mock.resetHandlers();
		app.api.mock.onGet().reply(() => new Promise(() => {}));
		app.api.mock.onPut(routes.pushToken).reply(204);
		return app;
	}

	test('Sign in explains why, and the token is deleted', async () => {
		const app = await renderExpiredSession();

		expect(screen.getByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
		expect(await app.services.tokenStorage.getToken()).toBeNull();
	});

	test('the same account finds its cache and documents', async () => {
		const app = await renderExpiredSession();

		await signIn(app, 'account-1');
		await selectTab('Profile');

		expect(screen.getByText('Customer code 00100001')).toBeOnTheScreen();
		expect(await app.services.documentStorage.hasFile(PDF_FILE)).toBe(true);
	});

	test('a different account finds neither', async () => {
		const app = await renderExpiredSession();

		await signIn(app, 'account-2');
		await selectTab('Profile');

		expect(screen.queryByText('Customer code 00100001')).not.toBeOnTheScreen();
		expect(await app.services.cacheStorage.entries()).toEqual([]);
		expect(await app.services.documentStorage.hasFile(PDF_FILE)).toBe(false);
	});
});

test('a 401 on the PDF download, whose body is binary, returns to Sign in', async () => {
	const app = await renderApp({ url: `/bills/${bill.id}`, bills: [bill] });
	app.api.mock.onGet(PDF_ROUTE).reply(401, new ArrayBuffer(8));

	await pressButton('Download PDF');

	expect(app.getPathname()).toBe('/sign-in');
});

describe('sign-out', () => {
	test('deletes the token, the cache and the documents', async () => {
		const { services } = await renderApp();
		await services.documentStorage.saveFile(PDF_FILE, '%PDF');

		await signOut();

		expect(await services.tokenStorage.getToken()).toBeNull();
		expect(await services.cacheStorage.entries()).toEqual([]);
		expect(await services.documentStorage.hasFile(PDF_FILE)).toBe(false);
	});

	test('deletes the documents when the keychain fails', async () => {
		const { services } = await renderApp();
		await services.documentStorage.saveFile(PDF_FILE, '%PDF');
		jest.spyOn(services.tokenStorage, 'deleteToken').mockRejectedValue(new Error('locked'));

		await act(() => expect(endSession(services)).rejects.toThrow('locked'));

		expect(await services.documentStorage.hasFile(PDF_FILE)).toBe(false);
	});

	test('ends the session on the server', async () => {
		const { api } = await renderApp();

		await signOut();

		expect(api.mock.history.post).toMatchObject([
			{
				url: 'https://api.favilla.test/auth/logout',
				headers: { Authorization: 'Bearer token-1' },
			},
		]);
	});
});

describe('a request of the previous account', () => {
	/** Leaves the next request to `route` pending, and returns the function that resolves it. */
	function deferResponse({ api }: App, route: RegExp) {
		let resolveRequest: (response: [number, unknown]) => void;
		api.mock.onGet(route).reply(() => new Promise((resolve) => (resolveRequest = resolve)));

		return async (status: number, body: unknown) => {
			resolveRequest([status, body]);
			await advanceTime();
		};
	}

	async function switchAccount(app: App) {
		await signOut();
		app.api.fixtures.profile = OTHER_PROFILE;
		app.api.serveFixtures();
		await signIn(app, 'account-2');
		await selectTab('Profile');
	}

	async function switchAccountDuringSync() {
		const app = await renderApp();
		const sendResponse = deferResponse(app, routes.profile);
		await app.relaunch();
		await switchAccount(app);
		return { ...app, sendResponse };
	}

	test('does not show its response to the next account', async () => {
		const app = await switchAccountDuringSync();

		await app.sendResponse(200, buildProfile());

		expect(screen.getByText('Customer code 00200002')).toBeOnTheScreen();
	});

	test('does not write its response to the cache of the next account', async () => {
		const app = await switchAccountDuringSync();
		await app.sendResponse(200, buildProfile());
		app.api.onEveryRequest().networkError();

		await app.relaunch({ url: '/profile' });

		expect(screen.getByText('Customer code 00200002')).toBeOnTheScreen();
	});

	test('does not sign the next account out with its 401', async () => {
		const app = await switchAccountDuringSync();

		await app.sendResponse(401, UNAUTHORIZED_BODY);

		expect(await app.services.tokenStorage.getToken()).toBe('token-2');
	});

	test('neither saves nor opens its PDF', async () => {
		const app = await renderApp({ url: `/bills/${bill.id}`, bills: [bill] });
		const sendResponse = deferResponse(app, PDF_ROUTE);
		await pressButton('Download PDF');
		await pressButton('Back');
		await switchAccount(app);

		await sendResponse(200, new ArrayBuffer(8));

		expect(app.services.documentStorage.files.size).toBe(0);
		expect(app.services.documentStorage.openFile).not.toHaveBeenCalled();
	});
});

test('a keychain token that survived a reinstall is discarded', async () => {
	const app = await renderApp({
		isSignedIn: false,
		prepare: ({ services }) => services.tokenStorage.setToken('token-1'),
	});

	expect(app.getPathname()).toBe('/sign-in');
	expect(await app.services.tokenStorage.getToken()).toBeNull();
});

describe('a server that does not answer', () => {
	// Node's implementation ignores fake timers.
	beforeEach(() => {
		jest.spyOn(AbortSignal, 'timeout').mockImplementation((durationMs) => {
			const controller = new AbortController();
			setTimeout(() => controller.abort(), durationMs);
			return controller.signal;
		});
	});
	afterEach(() => jest.mocked(AbortSignal.timeout).mockRestore());

	/** Fails as the XHR adapter does: once the request's signal is aborted. */
	function rejectOnAbort({ signal }: AxiosRequestConfig) {
		return new Promise<never>((_, reject) =>
			signal.addEventListener('abort', () => reject(new CanceledError()))
		);
	}

	async function relaunchWithSlowServer() {
		const app = await renderApp();
		app.api.mock.onGet(routes.profile).reply(rejectOnAbort);
		await app.relaunch({ url: '/profile' });
		return app;
	}

	test('shows the inline error after 15 s, above the cached data', async () => {
		await relaunchWithSlowServer();

		await advanceTime(14_000);
		expect(screen.queryByText(/taking too long/)).not.toBeOnTheScreen();
		await advanceTime(1000);

		expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
		expect(screen.getByText('Customer code 00100001')).toBeOnTheScreen();
	});

	test('"Try again" loads the data and removes the error', async () => {
		const app = await relaunchWithSlowServer();
		await advanceTime(15_000);
		app.api.fixtures.profile = buildProfile({ phone: '+393331234567' });
		app.api.serveFixtures();

		await pressButton('Try again');

		expect(screen.getByText('+393331234567')).toBeOnTheScreen();
		expect(screen.queryByText(/taking too long/)).not.toBeOnTheScreen();
	});
});
