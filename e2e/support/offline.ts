import type { Page } from '@playwright/test';

import { PREVIEW_URL } from './addresses';

const SYNCED_QUERY_COUNT = 7;

/** Waits until every synced query is in storage. */
export async function waitForCache(page: Page) {
	await page.waitForFunction(
		(queryCount) =>
			Object.keys(localStorage).filter((key) => /^favilla\.cache\..*\.0$/.test(key))
				.length === queryCount,
		SYNCED_QUERY_COUNT,
		{ timeout: 60_000 }
	);
}

/** Takes the browser offline. The preview's own files still load, as an installed app's do. */
export async function enableAirplaneMode(page: Page) {
	await page.route(`${PREVIEW_URL}/**`, async (route) =>
		route.fulfill({ response: await route.fetch() })
	);
	// Chromium treats a fulfilled page as a public site, which may not call localhost by default.
	await page.context().grantPermissions(['local-network-access']);
	await page.context().setOffline(true);
}
