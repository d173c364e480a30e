import { addNetworkStateListener } from 'expo-network';

import { networkMonitor } from '../network-monitor';

const mockRemove = jest.fn();

jest.mock('expo-network', () => ({
	addNetworkStateListener: jest.fn(() => ({ remove: mockRemove })),
}));

test.each([
	[{ isConnected: true }, true],
	[{ isConnected: false }, false],
	[{}, true],
])('the network state %j is reported as %s', (state, isConnected) => {
	const listener = jest.fn();
	networkMonitor.subscribe(listener);

	jest.mocked(addNetworkStateListener).mock.lastCall[0](state);

	expect(listener.mock.calls).toEqual([[isConnected]]);
});

test('unsubscribing removes the native listener', () => {
	networkMonitor.subscribe(jest.fn())();

	expect(mockRemove).toHaveBeenCalledTimes(1);
});
