import type { Locator, Page } from '@playwright/test';

const CPU_THROTTLING_RATE = 4;

export async function throttleCpu(page: Page) {
	const session = await page.context().newCDPSession(page);
	await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLING_RATE });
}

/**
 * Clicks `control` and returns the milliseconds until the next frame is painted. React renders a
 * click's state change before that frame, so the result includes it. The clock runs in the page.
 */
export function measureClick(control: Locator): Promise<number> {
	return control.evaluate(async (element: HTMLElement) => {
		const waitForPaint = () =>
			new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

		// Without a timeout, a throttled page on a busy machine can wait minutes for an idle period.
		await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 }));
		const startTime = performance.now();
		element.click();
		await waitForPaint();
		return performance.now() - startTime;
	});
}

export function printMedian(label: string, durationsMs: number[]) {
	const sorted = durationsMs.toSorted((first, second) => first - second).map(Math.round);
	const median = sorted[Math.floor(sorted.length / 2)];

	console.log(
		`${label}: median ${median} ms (${sorted[0]} to ${sorted.at(-1)} ms, ${sorted.length} samples)`
	);
}
