import { expect, type Page, test as baseTest } from '@playwright/test';

import { API_URL } from './addresses';
import { type BackOffice, createBackOffice, PASSWORD } from './back-office';

type Fixtures = {
	backOffice: BackOffice;
	/** Off by default: a push for a test's own set-up data would cover the header. */
	isPushDeliveryEnabled: boolean;
};

export const test = baseTest.extend<Fixtures>({
	isPushDeliveryEnabled: [false, { option: true }],
	backOffice: ({ request }, provide) => provide(createBackOffice(request)),
	page: async ({ page, isPushDeliveryEnabled }, provide) => {
		if (!isPushDeliveryEnabled) {
			await page.addInitScript(() => Object.assign(window, { isPushDeliveryDisabled: true }));
		}
		const uncaughtErrors: Error[] = [];
		page.on('pageerror', (error) => uncaughtErrors.push(error));
		await provide(page);
		expect(uncaughtErrors).toEqual([]);
	},
});

/** Opens a static file, which gives access to the preview's storage while the app is not running. */
export async function closeApp(page: Page) {
	await page.goto('/metadata.json');
}

/** Opens `path` with a stored session, as a launch after an earlier sign-in does. */
export async function launchSignedIn(
	page: Page,
	login: { email: string; password?: string },
	path = '/'
) {
	const response = await page.request.post(`${API_URL}/auth/login`, {
		data: { email: login.email, password: login.password ?? PASSWORD },
	});
	await expect(response).toBeOK();

	await closeApp(page);
	await page.evaluate(
		({ token, accountId }) => {
			localStorage.setItem('preview.session-token', token);
			localStorage.setItem(
				'favilla.account',
				JSON.stringify({ state: { accountId }, version: 1 })
			);
		},
		await response.json()
	);
	await page.goto(path);
}

export async function openTab(page: Page, name: string) {
	await page.getByRole('tablist').last().getByRole('tab', { name }).click();
}

export async function waitForApiResponse(page: Page, method: string, pathSuffix: string) {
	await page.waitForResponse(
		(response) => response.request().method() === method && response.url().endsWith(pathSuffix)
	);
}
