import { screen } from '@testing-library/react-native';

import { buildMessage } from '../factories';
import { routes } from '../fake-api';
import { advanceTime, emitEvent, renderApp, setAppState } from '../render-app';

async function renderConnecting(options = {}) {
	const app = await renderApp(options);
	const listSockets = () => app.services.createWebSocket.mock.results.map(({ value }) => value);
	return { ...app, socket: listSockets()[0], listSockets };
}

async function renderConnected() {
	const app = await renderConnecting();
	await emitEvent(app.socket.emitReady);
	app.api.mock.resetHistory();
	return app;
}

test('the token goes in the first frame and not in the URL', async () => {
	const { socket } = await renderConnected();

	expect(socket.url).toBe('wss://api.favilla.test/events');
	expect(socket.send.mock.calls).toEqual([['{"token":"token-1"}']]);
});

test('the first connection does not repeat the launch sync', async () => {
	const app = await renderConnecting();

	await emitEvent(app.socket.emitReady);

	expect(app.api.listRequests(routes.messages)).toHaveLength(1);
});

test('an event during the first load is not lost to its slow response', async () => {
	const replyWithSlowEmptyPage = () =>
		new Promise((resolve) => setTimeout(resolve, 1000, [200, { items: [], nextCursor: null }]));
	const app = await renderConnecting({
		prepare: ({ api }) => api.mock.onGet(routes.messages).reply(replyWithSlowEmptyPage),
	});
	app.api.serveFixtures();
	app.api.fixtures.messages = [buildMessage()];

	await emitEvent(() => app.socket.emitFrame({ type: 'invalidate', resources: ['messages'] }));
	await advanceTime(1000);

	expect(screen.getByRole('tab', { name: 'Messages, 1 unread' })).toBeOnTheScreen();
});

test('a first load that fails after an event shows its error', async () => {
	const replyWithSlowFailure = () => new Promise((resolve) => setTimeout(resolve, 1000, [503]));
	const app = await renderConnecting({
		url: '/messages',
		prepare: ({ api }) => api.mock.onGet(routes.messages).reply(replyWithSlowFailure),
	});

	await emitEvent(() => app.socket.emitFrame({ type: 'invalidate', resources: ['messages'] }));
	await advanceTime(1000);

	expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('an event shows the new data with no pull', async () => {
	const app = await renderConnected();
	app.api.fixtures.messages = [buildMessage()];

	await emitEvent(() => app.socket.emitFrame({ type: 'invalidate', resources: ['messages'] }));

	expect(screen.getByRole('tab', { name: 'Messages, 1 unread' })).toBeOnTheScreen();
});

test('an event refetches no other resource', async () => {
	const app = await renderConnected();

	await emitEvent(() => app.socket.emitFrame({ type: 'invalidate', resources: ['messages'] }));

	expect(app.api.listRequests(routes.readings)).toEqual([]);
});

test('a reconnection fetches what changed while the socket was closed', async () => {
	const app = await renderConnected();
	await emitEvent(() => app.socket.emitClose(1006));
	app.api.fixtures.messages = [buildMessage()];

	await advanceTime(1000);
	await emitEvent(app.listSockets()[1].emitReady);

	expect(screen.getByRole('tab', { name: 'Messages, 1 unread' })).toBeOnTheScreen();
});

test('the socket stays closed in the background', async () => {
	const app = await renderConnected();

	await setAppState('background');
	await advanceTime(60_000);

	expect(app.socket.close).toHaveBeenCalledTimes(1);
	expect(app.listSockets()).toHaveLength(1);
});

test('a return to the foreground reconnects, and syncs without waiting for the socket', async () => {
	const app = await renderConnected();
	await setAppState('background');

	await setAppState('active');

	expect(app.listSockets()).toHaveLength(2);
	expect(app.api.listRequests(routes.messages)).toHaveLength(1);
});

test('close code 4401 returns to Sign in', async () => {
	const app = await renderConnected();

	await emitEvent(() => app.socket.emitClose(4401));

	expect(app.getPathname()).toBe('/sign-in');
});
