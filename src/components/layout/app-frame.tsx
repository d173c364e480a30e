import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeScope } from '@/src/components/ui/theme-scope';
import { ToastHost } from '@/src/components/ui/toast';
import { useLanguagePreference } from '@/src/hooks/use-language';
import { useThemePreference } from '@/src/hooks/use-theme-preference';
import { palettes } from '@/src/theme/colors';
import { ColorSchemeContext } from '@/src/theme/theme-context';

/** Provides the theme, language, gestures and keyboard, and keeps screens below the status bar. */
export function AppFrame({ children }: PropsWithChildren) {
	useLanguagePreference();
	const colorScheme = useThemePreference();
	const insets = useSafeAreaInsets();
	const isDark = colorScheme === 'dark';
	const baseTheme = isDark ? DarkTheme : DefaultTheme;
	const { background, surface, border } = palettes[colorScheme];

	return (
		<ColorSchemeContext value={colorScheme}>
			<ThemeProvider
				value={{
					...baseTheme,
					colors: { ...baseTheme.colors, background, border, card: surface },
				}}
			>
				<GestureHandlerRootView>
					<KeyboardProvider>
						<ThemeScope className="flex-1 bg-background">
							<StatusBar style={isDark ? 'light' : 'dark'} />
							<View className="flex-1" style={{ paddingTop: insets.top }}>
								{children}
							</View>
							<ToastHost />
						</ThemeScope>
					</KeyboardProvider>
				</GestureHandlerRootView>
			</ThemeProvider>
		</ColorSchemeContext>
	);
}
