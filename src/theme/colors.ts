const light = {
	background: '#F7F3EC',
	surface: '#FFFDF9',
	subtle: '#EFE8DC',
	border: '#E4DBCB',
	outline: '#8F816C',
	text: '#1D1712',
	muted: '#6A5C4A',
	accent: '#B04A18',
	onAccent: '#FFFFFF',
	accentSoft: '#FBE9DD',
	electricity: '#8A5800',
	electricityFill: '#C27F00',
	electricitySoft: '#FDF0D0',
	gas: '#1F5F94',
	gasFill: '#3582C2',
	gasSoft: '#E1EEF8',
	success: '#226B3D',
	successSoft: '#E2F2E6',
	danger: '#B3202C',
	dangerSoft: '#FCE6E6',
	warning: '#8A5200',
	warningSoft: '#FCEED6',
	selected: '#FFFDF9',
	scrim: '#1D171299',
	onBrand: '#FFFFFF',
	onBrandMuted: '#FBE9DD',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const dark: Palette = {
	background: '#15110E',
	surface: '#211B16',
	subtle: '#2D251E',
	border: '#3A3128',
	outline: '#85776A',
	text: '#F6EFE4',
	muted: '#B5A793',
	accent: '#F29463',
	onAccent: '#24120A',
	accentSoft: '#3B2418',
	electricity: '#F4C152',
	electricityFill: '#E8AB2A',
	electricitySoft: '#382C12',
	gas: '#8CC3F0',
	gasFill: '#5AA5E3',
	gasSoft: '#172C3D',
	success: '#7DD19A',
	successSoft: '#18301F',
	danger: '#FF9494',
	dangerSoft: '#40191B',
	warning: '#F0B969',
	warningSoft: '#392912',
	selected: '#4A3E33',
	scrim: '#000000B3',
	onBrand: light.onBrand,
	onBrandMuted: light.onBrandMuted,
};

export const palettes: Record<ColorScheme, Palette> = { light, dark };

/** Maps each token to its CSS variable and Tailwind name: `accentSoft` is `bg-accent-soft`. */
export const colorVariableNames = Object.fromEntries(
	Object.keys(light).map((name) => [name, name.replace(/[A-Z]/g, '-$&').toLowerCase()])
) as Record<ColorName, string>;
