import type { Locator, Page } from '@playwright/test';

const CPU_THROTTLING_RATE = 4;

export async function throttleCpu(page: Page) {
	const session = await page.context().newCDPSession(page);
	await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLING_RATE });
}

/**
 * Clicks `control` and returns the milliseconds until the next frame is painted. React renders a
 * click's urgent state change before that frame. With `changingText`, a regular expression, the
 * clock runs until the page's first match of it has changed. The clock runs in the page.
 */
export function measureClick(control: Locator, changingText?: RegExp): Promise<number> {
	return control.evaluate(async (element: HTMLElement, pattern) => {
		const readText = () => pattern?.exec(document.body.textContent)?.[0];
		const waitForPaint = () =>
			new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

		// Without a timeout, a throttled page on a busy machine can wait minutes for an idle period.
		await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 }));
		const previousText = readText();
		const startTime = performance.now();
		element.click();
		await waitForPaint();
		if (pattern) {
			while (readText() === previousText) await new Promise((resolve) => setTimeout(resolve));
			await waitForPaint();
		}
		return performance.now() - startTime;
	}, changingText);
}

export function printMedian(label: string, durationsMs: number[]) {
	const sorted = durationsMs.toSorted((first, second) => first - second).map(Math.round);
	const median = sorted[Math.floor(sorted.length / 2)];

	console.log(
		`${label}: median ${median} ms (${sorted[0]} to ${sorted.at(-1)} ms, ${sorted.length} samples)`
	);
}
