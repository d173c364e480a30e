import { screen } from '@testing-library/react-native';

import { buildBill, buildMessage, buildReading } from '../factories';
import { routes } from '../fake-api';
import { advanceTime, emitEvent, renderApp } from '../render-app';

/** 08:15 in New York, the time zone of these tests. */
const SYNC_TIME = '2027-01-11T13:15:00Z';
const LATER_THAT_DAY = '2027-01-11T15:00:00Z';
const A_WEEK_LATER = '2027-01-18T15:00:00Z';

/** Syncs once on Home, and then makes the server unreachable. */
async function syncAndDisconnect() {
	const app = await renderApp({
		now: SYNC_TIME,
		bills: [buildBill({ id: 'bill', number: 'E-27-00412' })],
		readings: [buildReading({ quantity: 199 })],
		messages: [buildMessage({ id: 'notice' })],
	});
	app.api.onEveryRequest().networkError();
	return app;
}

test.each([
	['/', '€131.40'],
	['/bills', /E-27-00412/],
	['/bills/bill', 'Bill E-27-00412'],
	['/consumption', /^199/],
	['/messages', 'Planned maintenance'],
	['/messages/notice', /Power will be off/],
	['/profile', 'Giulia Esempio'],
])('a cold start offline after a week shows %s', async (url, text) => {
	const app = await syncAndDisconnect();

	await app.relaunch({ url, now: A_WEEK_LATER });

	expect(screen.getAllByText(text)).not.toHaveLength(0);
});

test('the banner shows the time of the last sync', async () => {
	const app = await syncAndDisconnect();

	await app.relaunch({ now: LATER_THAT_DAY });

	expect(screen.getByText('Offline – data from 08:15')).toBeOnTheScreen();
});

test('the banner adds the date when the last sync was not today', async () => {
	const app = await syncAndDisconnect();

	await app.relaunch({ now: A_WEEK_LATER });

	expect(screen.getByText('Offline – data from 11 Jan, 08:15')).toBeOnTheScreen();
});

test('the banner shows the time of the oldest data after a partly failed sync', async () => {
	const app = await syncAndDisconnect();
	app.api.serveFixtures();
	app.api.mock.onGet(routes.readings).networkError();

	await app.relaunch({ now: LATER_THAT_DAY });

	expect(screen.getByText('Offline – data from 08:15')).toBeOnTheScreen();
});

test('reading a message offline leaves the time of the banner', async () => {
	const app = await syncAndDisconnect();

	await app.relaunch({ url: '/messages/notice', now: LATER_THAT_DAY });

	expect(screen.getByText('Offline – data from 08:15')).toBeOnTheScreen();
});

test('the cache survives a failed refresh followed by a relaunch', async () => {
	const app = await syncAndDisconnect();
	app.api.onEveryRequest().reply(500, { code: 'internal_error', fields: null });
	await app.relaunch();
	app.api.onEveryRequest().networkError();

	await app.relaunch({ url: '/bills' });

	expect(screen.getByText(/E-27-00412/)).toBeOnTheScreen();
});

test('a cached launch shows its data while every request is pending', async () => {
	const app = await syncAndDisconnect();
	app.api.onEveryRequest().reply(() => new Promise(() => {}));

	await app.relaunch({ url: '/bills' });

	expect(screen.getByText(/E-27-00412/)).toBeOnTheScreen();
});

test('a corrupt cache leads to the error state and not to a crash', async () => {
	const app = await syncAndDisconnect();
	for (const [key] of await app.services.cacheStorage.entries()) {
		await app.services.cacheStorage.setItem(key, '{"state":{"data":42}}');
	}

	await app.relaunch({ url: '/bills' });

	expect(screen.getByText('We could not load this')).toBeOnTheScreen();
});

test('losing the network shows the banner without a request', async () => {
	const app = await renderApp({ now: SYNC_TIME });

	await emitEvent(() => app.services.networkMonitor.setConnected(false));

	expect(screen.getByText('Offline – data from 08:15')).toBeOnTheScreen();
});

test('the return of the network refreshes the data', async () => {
	const app = await syncAndDisconnect();
	await app.relaunch();
	app.api.serveFixtures();
	app.api.fixtures.messages = [buildMessage(), buildMessage()];

	await emitEvent(() => app.services.networkMonitor.setConnected(true));

	expect(screen.getByRole('tab', { name: 'Messages, 2 unread' })).toBeOnTheScreen();
});

test('the banner clears when an unreachable server answers again', async () => {
	const app = await renderApp({ prepare: ({ api }) => api.onEveryRequest().networkError() });
	expect(screen.getByText('Offline')).toBeOnTheScreen();

	app.api.serveFixtures();
	await advanceTime(5000);

	expect(screen.queryByText(/Offline/)).not.toBeOnTheScreen();
});
