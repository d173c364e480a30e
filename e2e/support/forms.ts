import type { Page } from '@playwright/test';

/** Unlike `getByLabel`, it skips a field with the same label on a screen lower in the stack. */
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
