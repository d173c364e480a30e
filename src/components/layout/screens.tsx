import { useScrollToTop } from 'expo-router';
import { type ComponentRef, type PropsWithChildren, type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type HeaderProps, StackHeader, TabHeader } from './headers';
import { PullToRefresh } from './pull-to-refresh';

/** Keeps the focused field's error line above the keyboard as well. */
const KEYBOARD_CLEARANCE = 72;

type TabScreenProps = PropsWithChildren<HeaderProps & { subtitle?: ReactNode }>;

/** A tab with scrolling content and pull to refresh. A list tab uses `TabHeader` directly. */
export function TabScreen({ children, subtitle, ...header }: TabScreenProps) {
	const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
	useScrollToTop(scrollViewRef);

	return (
		<View className="flex-1">
			<TabHeader {...header} />
			{subtitle && <View className="-mt-4 min-h-4 flex-row px-4">{subtitle}</View>}
			<ScrollView
				ref={scrollViewRef}
				refreshControl={<PullToRefresh />}
				contentContainerStyle={{ flexGrow: 1 }}
			>
				<View className="grow gap-3 px-4 pb-6">{children}</View>
			</ScrollView>
		</View>
	);
}

/** Scrolling content that stays clear of the keyboard and the home indicator. */
export function ScrollingContent({ children }: PropsWithChildren) {
	const insets = useSafeAreaInsets();

	return (
		<KeyboardAwareScrollView
			bottomOffset={KEYBOARD_CLEARANCE}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + 24 }}
		>
			<View className="grow gap-3 px-4 pt-1">{children}</View>
		</KeyboardAwareScrollView>
	);
}

/** A pushed screen: a detail page or a form. */
export function StackScreen({ children, ...header }: PropsWithChildren<HeaderProps>) {
	return (
		<View className="flex-1">
			<StackHeader {...header} />
			<ScrollingContent>{children}</ScrollingContent>
		</View>
	);
}
