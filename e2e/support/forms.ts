import type { Page } from '@playwright/test';

/** Locates the field on the screen in front: a screen below it may have the same label. */
export function getField(page: Page, label: string) {
	return page.getByRole('textbox', { name: label, exact: true });
}

/** Types each value into the field with that label, then presses the button named `buttonName`. */
export async function submitForm(
	page: Page,
	valuesByLabel: Record<string, string>,
	buttonName: string
) {
	for (const [label, value] of Object.entries(valuesByLabel)) {
		await getField(page, label).fill(value);
	}
	await page.getByRole('button', { name: buttonName, exact: true }).click();
}
