// Import this before expo-notifications. Its functions become mocks and its enums stay real.
// jest-expo passes for Expo Go and lacks the Android channel modules, so the import needs both stubs.
jest.mock('expo', () => ({
	...jest.requireActual('expo'),
	isRunningInExpoGo: () => false,
	requireNativeModule: () => ({
		addListener: jest.fn(),
		getRegistrationInfoAsync: async () => null,
	}),
}));
jest.mock('expo-notifications');
