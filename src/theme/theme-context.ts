import { createContext, use } from 'react';

import { type ColorScheme, type Palette, palettes } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** Returns the current palette, for SVG and native props that take no class name. */
export function useColors(): Palette {
	return palettes[use(ColorSchemeContext)];
}
