import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/addresses';

export default defineConfig({
	projects: [
		{ name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
		{ name: 'screens', testDir: 'e2e/screens', testMatch: '*.screens.ts' },
		{ name: 'benchmark', testDir: 'e2e/benchmarks', testMatch: '*.benchmark.ts' },
	],
	fullyParallel: true,
	forbidOnly: Boolean(process.env.CI),
	reporter: 'list',
	timeout: 90_000,
	expect: { timeout: 15_000 },
	use: {
		baseURL: PREVIEW_URL,
		viewport: { width: 390, height: 844 },
		hasTouch: true,
		locale: 'en-GB',
		timezoneId: 'Europe/Rome',
		reducedMotion: 'reduce',
		screenshot: 'only-on-failure',
		launchOptions: {
			// Without a path, Playwright uses the browser of `npx playwright install`.
			executablePath:
				process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true }) ?? undefined,
		},
	},
	webServer: [
		{
			command: `server/.venv/bin/python -m dev.server --temporary --port ${PREVIEW_PORT}`,
			url: `${API_URL}/health`,
			timeout: 180_000,
			gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
		},
		{
			command: `sirv dev/preview/dist --single --dev --quiet --host localhost --port ${PREVIEW_PORT}`,
			url: PREVIEW_URL,
		},
	],
});
