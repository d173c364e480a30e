import { createWebSocket } from '@/test/fake-web-socket';

import { subscribeToEvents } from '../events';

function subscribe() {
	const createSocket = jest.fn(createWebSocket);
	const unsubscribe = subscribeToEvents({
		createSocket,
		token: 'token',
		onInvalidate: jest.fn(),
		onReconnect: jest.fn(),
		onUnauthorized: jest.fn(),
	});
	const getSocket = () => createSocket.mock.results.at(-1).value;

	/** Closes the socket and returns the fake milliseconds until the next one is created. */
	function dropConnection() {
		const closeTime = Date.now();
		getSocket().emitClose(1006);
		jest.advanceTimersToNextTimer();
		return Date.now() - closeTime;
	}

	return { createSocket, getSocket, dropConnection, unsubscribe };
}

beforeEach(() => {
	jest.useFakeTimers();
	jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => jest.restoreAllMocks());

test('the retry delay doubles up to 30 seconds', () => {
	const { dropConnection } = subscribe();

	expect(Array.from({ length: 7 }, dropConnection)).toEqual([
		1000, 2000, 4000, 8000, 16_000, 30_000, 30_000,
	]);
});

test('a ready connection resets the retry delay', () => {
	const { dropConnection, getSocket } = subscribe();
	dropConnection();
	dropConnection();

	getSocket().emitReady();

	expect(dropConnection()).toBe(1000);
});

test('a refused token is not retried', () => {
	const { createSocket, getSocket } = subscribe();

	getSocket().emitClose(4401);
	jest.runAllTimers();

	expect(createSocket).toHaveBeenCalledTimes(1);
});

test('unsubscribing cancels a pending retry', () => {
	const { createSocket, getSocket, unsubscribe } = subscribe();
	getSocket().emitClose(1006);

	unsubscribe();
	jest.runAllTimers();

	expect(createSocket).toHaveBeenCalledTimes(1);
});
