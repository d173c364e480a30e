import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme as nativeColorScheme } from 'nativewind';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { usePreferencesStore } from '@/src/store/preferences-store';
import { type ColorScheme, palettes } from '@/src/theme/colors';

/** Returns the colour scheme in effect, and applies it to the keyboard and other native views. */
export function useThemePreference(): ColorScheme {
	const preference = usePreferencesStore((state) => state.theme);
	const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
	const colorScheme = preference === 'system' ? systemScheme : preference;

	useEffect(() => nativeColorScheme.set(preference), [preference]);

	useEffect(() => {
		void setBackgroundColorAsync(palettes[colorScheme].background);
	}, [colorScheme]);

	return colorScheme;
}
