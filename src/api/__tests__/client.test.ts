import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';

import { configureApiClient } from '../client';
import { getErrorCode } from '../errors';
import { getHealth } from '../generated';

/** Sends a request that fails with a network error after `durationMs`, and returns its code. */
async function getCodeOfNetworkErrorAfter(durationMs: number) {
	const errorCode = getHealth({
		adapter: (config) =>
			new Promise((_, reject) => {
				const error = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
				setTimeout(reject, durationMs, error);
			}),
	}).catch(getErrorCode);
	await jest.advanceTimersByTimeAsync(durationMs);
	return errorCode;
}

beforeEach(() => {
	jest.useFakeTimers();
	// Node's implementation ignores fake timers.
	jest.spyOn(AbortSignal, 'timeout').mockImplementation((durationMs) => {
		const controller = new AbortController();
		setTimeout(() => controller.abort(), durationMs);
		return controller.signal;
	});
	onlineManager.setOnline(true);
	configureApiClient({
		apiUrl: 'https://api.favilla.test',
		getToken: () => undefined,
		onUnauthorized: jest.fn(),
	});
});

test('a request with no response for 15 seconds is a timeout', async () => {
	expect(await getCodeOfNetworkErrorAfter(15_001)).toBe('timeout');
});

test('a timeout keeps the app online', async () => {
	await getCodeOfNetworkErrorAfter(15_001);

	expect(onlineManager.isOnline()).toBe(true);
});

test('a network error within 15 seconds means that the server is unreachable', async () => {
	expect(await getCodeOfNetworkErrorAfter(14_999)).toBe('unreachable');
});
