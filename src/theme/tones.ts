import type { ColorName } from './colors';

/** Foreground and background pairs that reach a 4.5:1 contrast in both colour schemes. */
export const tones = {
	neutral: { foreground: 'muted', background: 'subtle' },
	accent: { foreground: 'accent', background: 'accentSoft' },
	electricity: { foreground: 'electricity', background: 'electricitySoft' },
	gas: { foreground: 'gas', background: 'gasSoft' },
	success: { foreground: 'success', background: 'successSoft' },
	warning: { foreground: 'warning', background: 'warningSoft' },
	danger: { foreground: 'danger', background: 'dangerSoft' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
