import type { Page } from '@playwright/test';

import { closeApp, launchSignedIn, waitForApiResponse } from './fixtures';

/** The preview's stand-ins for the system's notification banners. */
export function getBanners(page: Page) {
	return page.getByRole('region', { name: 'System banners' }).getByRole('button');
}

export async function waitForPushRegistration(page: Page) {
	await waitForApiResponse(page, 'PUT', '/push-token');
}

/** Launches signed in and waits until the server has the push token. */
export async function launchWithPush(...launchArguments: Parameters<typeof launchSignedIn>) {
	await Promise.all([
		waitForPushRegistration(launchArguments[0]),
		launchSignedIn(...launchArguments),
	]);
}

/** Sets the notification permission that the next launch finds. */
export async function presetPermission(page: Page, permission: 'undetermined' | 'denied') {
	await closeApp(page);
	await page.evaluate(
		(value) => localStorage.setItem('preview.notification-permission', value),
		permission
	);
}
