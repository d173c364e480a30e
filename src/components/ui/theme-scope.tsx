import { vars } from 'nativewind';
import { View, type ViewProps } from 'react-native';

import { type ColorName, colorVariableNames } from '@/src/theme/colors';
import { useColors } from '@/src/theme/theme-context';

/** Defines the CSS variables behind the colour classes. Each root view and modal needs one. */
export function ThemeScope(props: Omit<ViewProps, 'style'>) {
	const colors = useColors();
	const variables = Object.entries(colors).map(([name, value]) => [
		`--${colorVariableNames[name as ColorName]}`,
		value,
	]);

	return <View style={vars(Object.fromEntries(variables))} {...props} />;
}
