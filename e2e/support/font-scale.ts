import type { Page } from '@playwright/test';

/** Runs in the page. Scales each text as it mounts, up to the limit that its React props set. */
function scaleTextElements(fontScale: number) {
	// SVG text keeps its size on a phone too.
	const selector = '[style*="font-size"]:not(svg *)';
	const scaledElements = new WeakSet<Element>();

	// react-native-web drops these props before the DOM, so only the React tree has them.
	function getMaxFontScale(element: Element) {
		let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1];
		for (; fiber; fiber = fiber.return) {
			const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
			if (allowFontScaling === false) return 1;
			if (maxFontSizeMultiplier !== undefined) return maxFontSizeMultiplier;
		}
		return Infinity;
	}

	new MutationObserver(() => {
		for (const element of document.querySelectorAll<HTMLElement>(selector)) {
			if (scaledElements.has(element)) continue;
			scaledElements.add(element);
			const scale = Math.min(fontScale, getMaxFontScale(element));
			for (const property of ['fontSize', 'lineHeight'] as const) {
				element.style[property] &&= `${parseFloat(element.style[property]) * scale}px`;
			}
		}
	}).observe(document, { childList: true, subtree: true });
}

/** Emulates the phone's text size setting, which react-native-web lacks, from the next load on. */
export async function emulateFontScale(page: Page, fontScale: number) {
	await page.addInitScript(scaleTextElements, fontScale);

	// `useWindowDimensions().fontScale` is a constant in react-native-web.
	await page.route('**/_expo/static/js/**', async (route) => {
		const response = await route.fetch();
		const bundle = await response.text();
		await route.fulfill({
			response,
			body: bundle.replaceAll('fontScale:1,', `fontScale:${fontScale},`),
		});
	});
}
