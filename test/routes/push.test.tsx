import { screen } from '@testing-library/react-native';

import { expireSession, signOut, startSession } from '@/src/api/session';

import { buildBill, buildMessage } from '../factories';
import { routes } from '../fake-api';
import { pressButton } from '../interactions';
import { emitEvent, renderApp, setAppState } from '../render-app';

const bills = [buildBill({ id: 'bill' })];

function buildPush(overrides = {}) {
	return {
		category: 'new_bill',
		accountId: 'account-1',
		messageId: 'notice',
		billId: 'bill',
		supplyId: 'supply-1',
		...overrides,
	};
}

describe('token registration', () => {
	test('a launch sends the push token', async () => {
		const app = await renderApp();

		expect(app.api.listRequests(routes.pushToken)).toMatchObject([
			{ data: '{"token":"ExponentPushToken[test]"}' },
		]);
	});

	test('a return to the foreground does not send the token again', async () => {
		const app = await renderApp();

		await setAppState('background');
		await setAppState('active');

		expect(app.api.listRequests(routes.pushToken)).toHaveLength(1);
	});

	test('Home opens while the token request is pending', async () => {
		await renderApp({
			prepare: ({ services }) =>
				services.pushService.register.mockReturnValue(new Promise(() => {})),
		});

		expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
	});

	test('a failed registration is retried on the return to the foreground', async () => {
		jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
		const app = await renderApp({
			prepare: ({ services }) =>
				services.pushService.register.mockRejectedValueOnce(new Error('timeout')),
		});
		expect(app.api.listRequests(routes.pushToken)).toHaveLength(0);

		await setAppState('background');
		await setAppState('active');

		expect(app.api.listRequests(routes.pushToken)).toHaveLength(1);
	});

	test('an offline sign-out unregisters the phone', async () => {
		const app = await renderApp();
		app.api.onEveryRequest().networkError();

		await emitEvent(() => signOut(app.services));

		expect(app.services.pushService.unregister).toHaveBeenCalledTimes(1);
	});

	test('a signed-out phone unregisters again when the network returns', async () => {
		const { services } = await renderApp({ isSignedIn: false });
		services.pushService.unregister.mockClear();

		await emitEvent(() => services.networkMonitor.setConnected(true));

		expect(services.pushService.unregister).toHaveBeenCalledTimes(1);
	});

	test('an expired session stays registered, after a relaunch too', async () => {
		const app = await renderApp();

		await emitEvent(() => expireSession(app.services));
		await app.relaunch();

		expect(app.services.pushService.unregister).not.toHaveBeenCalled();
	});
});

describe('permission prompt', () => {
	function renderUndetermined() {
		return renderApp({
			prepare: ({ services }) => (services.pushService.permission = 'undetermined'),
		});
	}

	test('the reason shows before the system dialog', async () => {
		const app = await renderUndetermined();

		expect(screen.getByText(/We will tell you when a bill/)).toBeOnTheScreen();
		expect(app.services.pushService.requestPermission).not.toHaveBeenCalled();
	});

	test('the channels exist before the system dialog', async () => {
		const app = await renderUndetermined();

		expect(app.services.pushService.setChannels).toHaveBeenCalledWith({
			new_bill: 'New bills',
			consumption: 'Consumption updates',
			communication: 'Communications',
			reminder: 'Due date reminders',
		});
	});

	test('granting permission sends the token', async () => {
		const app = await renderUndetermined();
		expect(app.api.listRequests(routes.pushToken)).toHaveLength(0);

		await pressButton('Turn on notifications');

		expect(app.api.listRequests(routes.pushToken)).toHaveLength(1);
	});

	test('"Not now" is remembered after a relaunch', async () => {
		const app = await renderUndetermined();
		await pressButton('Not now');

		await app.relaunch();

		expect(screen.queryByText('Never miss a bill')).not.toBeOnTheScreen();
	});
});

test('a consumption push refetches the readings', async () => {
	const app = await renderApp();

	await emitEvent(() =>
		app.services.pushService.emitPush(buildPush({ category: 'consumption' }))
	);

	expect(app.api.listRequests(routes.readings)).toHaveLength(2);
});

describe('tap', () => {
	test.each([
		['new_bill', '/bills/bill'],
		['reminder', '/bills/bill'],
		['consumption', '/consumption'],
		['communication', '/messages/notice'],
	])('a %s notification opens %s', async (category, pathname) => {
		const app = await renderApp({ bills });

		await emitEvent(() => app.services.pushService.emitTap(buildPush({ category })));

		expect(app.getPathname()).toBe(pathname);
	});

	test.each([
		['new_bill', '/bills/bill'],
		['consumption', '/consumption'],
	])('a %s notification that launches the app opens %s', async (category, pathname) => {
		const app = await renderApp({
			bills,
			prepare: ({ services }) => services.pushService.emitTap(buildPush({ category })),
		});

		expect(app.getPathname()).toBe(pathname);
	});

	test('a notification closes the dialog of the screen that it covers', async () => {
		const app = await renderApp({ bills, url: '/profile' });
		await pressButton('Sign out');

		await emitEvent(() => app.services.pushService.emitTap(buildPush()));

		expect(
			screen.queryByRole('button', { name: 'Cancel', includeHiddenElements: true })
		).not.toBeOnTheScreen();
	});

	test('Back leads to Home from a bill that launched the app', async () => {
		const app = await renderApp({
			bills,
			prepare: ({ services }) => services.pushService.emitTap(buildPush()),
		});

		await pressButton('Back');

		expect(app.getPathname()).toBe('/');
	});

	test('a consumption notification selects its supply', async () => {
		const app = await renderApp({ bills, url: '/bills/bill' });

		await emitEvent(() =>
			app.services.pushService.emitTap(buildPush({ category: 'consumption' }))
		);

		expect(app.getSearchParams()).toMatchObject({ supplyId: 'supply-1' });
	});

	test('a message newer than the last sync is fetched and shown', async () => {
		const app = await renderApp();
		app.api.fixtures.messages = [buildMessage({ id: 'notice', title: 'New tariff' })];

		await emitEvent(() =>
			app.services.pushService.emitTap(buildPush({ category: 'communication' }))
		);

		expect(screen.getByRole('heading', { name: 'New tariff' })).toBeOnTheScreen();
	});

	test.each([
		['the same account opens the bill', 'account-1', '/bills/bill'],
		['another account opens Home', 'account-2', '/'],
	])('after a tap with an expired session, %s', async (_name, accountId, pathname) => {
		const app = await renderApp({ bills });
		await emitEvent(() => expireSession(app.services));
		await emitEvent(() => app.services.pushService.emitTap(buildPush()));

		await emitEvent(() => startSession(app.services, { token: 'token-2', accountId }));

		expect(app.getPathname()).toBe(pathname);
	});

	test.each([[null], [{ category: 'offer', accountId: 'account-1' }]])(
		'the malformed data %j opens nothing',
		async (data) => {
			const app = await renderApp();

			await emitEvent(() => app.services.pushService.emitTap(data));

			expect(app.getPathname()).toBe('/');
		}
	);
});
