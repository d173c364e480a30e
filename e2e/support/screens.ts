import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import demoAccounts from '@/dev/demo-accounts.json' with { type: 'json' };
import { en } from '@/src/i18n/en';
import { it } from '@/src/i18n/it';

import type { createBackOffice } from './back-office';
import { test } from './fixtures';

const { password } = demoAccounts;

export const DEMO_LOGINS = {
	household: { ...demoAccounts.household, password },
	business: { ...demoAccounts.business, password },
	empty: { ...demoAccounts.empty, password },
};

const LANGUAGES = [
	{ language: 'en', locale: 'en-GB', strings: en },
	{ language: 'it', locale: 'it-IT', strings: it },
];
const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = [
	{ width: 390, height: 844 },
	{ width: 320, height: 640 },
];
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

type ScreenContext = {
	page: Page;
	backOffice: ReturnType<typeof createBackOffice>;
	/** The app's strings in the language of this run, for locating controls. */
	strings: typeof en;
	/** Saves the page as `name` in each theme and width, and checks it with axe in each theme. */
	capture: (name: string, options?: { height?: number }) => Promise<void>;
};

async function listViolations(page: Page) {
	const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
	return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

/** Waits for the re-render and the layout pass that follow a change of theme or viewport. */
async function waitForLayout(page: Page) {
	await page.waitForTimeout(150);
}

/** Declares a walk through screens, which runs once per language. */
export function captureScreens(
	title: string,
	visitScreens: (context: ScreenContext) => Promise<void>
) {
	for (const { language, locale, strings } of LANGUAGES) {
		test.describe(language, () => {
			test.use({ locale });

			test(title, async ({ page, backOffice }) => {
				test.slow();

				async function capture(name: string, { height }: { height?: number } = {}) {
					for (const colorScheme of COLOR_SCHEMES) {
						await page.emulateMedia({ colorScheme });
						for (const viewport of VIEWPORTS) {
							await page.setViewportSize({
								...viewport,
								height: height ?? viewport.height,
							});
							await waitForLayout(page);
							await page.screenshot({
								path: `screenshots/${name}.${language}.${colorScheme}.${viewport.width}.png`,
							});
						}
						expect
							.soft(await listViolations(page), `axe on ${name}, ${colorScheme}`)
							.toEqual([]);
					}
					await page.emulateMedia({ colorScheme: 'light' });
					await page.setViewportSize(VIEWPORTS[0]);
				}

				await visitScreens({ page, backOffice, strings, capture });
			});
		});
	}
}
