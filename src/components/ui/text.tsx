import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/src/theme/colors';
import { useColors } from '@/src/theme/theme-context';
import {
	type FontWeight,
	fontFamilies,
	type TextVariant,
	textVariants,
} from '@/src/theme/typography';

export type TextProps = NativeTextProps & {
	variant?: TextVariant;
	color?: ColorName;
	weight?: FontWeight;
};

/** Display sizes are legible already, and at 200% an amount would not fit on one line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { amount: 1.2, title: 1.4 };

export function Text({ variant = 'body', color = 'text', weight, style, ...props }: TextProps) {
	const colors = useColors();

	return (
		<NativeText
			maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
			style={[
				textVariants[variant],
				{ color: colors[color], includeFontPadding: false },
				weight && { fontFamily: fontFamilies[weight] },
				style,
			]}
			{...props}
		/>
	);
}
