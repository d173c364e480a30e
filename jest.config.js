const UNTRANSPILED_PACKAGES = [
	'react-native',
	'@react-native',
	'expo',
	'@expo',
	'@shopify/flash-list',
	'd3-',
	'fast-check',
	'internmap',
	'lucide-react-native',
	'pure-rand',
	'standard-navigation',
];

function createProject(platform) {
	const preset = require(`jest-expo/${platform}/jest-preset`);

	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		roots: ['<rootDir>/src', '<rootDir>/test'],
		testMatch: ['**/*.test.{ts,tsx}'],
		resolver: 'react-native-reanimated/jest/resolver',
		transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
		transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
		moduleNameMapper: {
			'\\.css$': '<rootDir>/test/empty-module.ts',
			'^@/(.*)$': '<rootDir>/$1',
		},
		setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
	};
}

// West of UTC, a date parsed as UTC falls on the previous day, so such a mistake fails a test.
process.env.TZ = 'America/New_York';

/** @type {import('jest').Config} */
module.exports = {
	projects: ['ios', 'android'].map(createProject),
	// The first route test of a worker transforms the whole app.
	testTimeout: 180_000,
};
