import { hex as getContrastRatio } from 'wcag-contrast';

import { palettes } from '../colors';
import { tones } from '../tones';

describe.each(Object.entries(palettes))('the %s palette', (_scheme, palette) => {
	test.each(Object.entries(tones))('has legible %s text', (_name, { foreground, background }) => {
		const ratios = [palette.background, palette.surface, palette[background]].map(
			(backgroundColor) => getContrastRatio(palette[foreground], backgroundColor)
		);

		expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
	});
});
