import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_500Medium } from '@expo-google-fonts/lexend/500Medium';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { Lexend_700Bold } from '@expo-google-fonts/lexend/700Bold';
import type { TextStyle } from 'react-native';

export const fontAssets = {
	Lexend_400Regular,
	Lexend_500Medium,
	Lexend_600SemiBold,
	Lexend_700Bold,
};

/** One family per weight: Android ignores `fontWeight` for fonts loaded at run time. */
export const fontFamilies = {
	regular: 'Lexend_400Regular',
	medium: 'Lexend_500Medium',
	semibold: 'Lexend_600SemiBold',
	bold: 'Lexend_700Bold',
} as const satisfies Record<string, keyof typeof fontAssets>;

export type FontWeight = keyof typeof fontFamilies;

export const textVariants = {
	amount: { fontFamily: fontFamilies.bold, fontSize: 44, lineHeight: 54, letterSpacing: -1 },
	title: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
	subtitle: { fontFamily: fontFamilies.semibold, fontSize: 20, lineHeight: 26 },
	heading: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 23 },
	body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
	caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
	footnote: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
	label: {
		fontFamily: fontFamilies.semibold,
		fontSize: 12,
		lineHeight: 16,
		letterSpacing: 0.8,
		textTransform: 'uppercase',
	},
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
