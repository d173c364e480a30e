import { clsx } from 'clsx';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Pressable, View } from 'react-native';

import { Text } from '@/src/components/ui/text';
import { useIsTextLarge } from '@/src/hooks/use-is-text-large';
import { playSelectionHaptic } from '@/src/services/haptics';
import { useColors } from '@/src/theme/theme-context';

/** Five labels share 320 points, so they scale less than body text, as the system tab bars do. */
const MAX_FONT_SCALE = 1.15;

/** Sizes each tab by its label: equal widths would truncate "Consumption" on a narrow phone. */
export function TabBar({ state, descriptors, emitter, navigateToTab, insets }: BottomTabBarProps) {
	const colors = useColors();
	const isTextLarge = useIsTextLarge();

	return (
		<View
			role="tablist"
			className="flex-row border-t border-border bg-surface px-1"
			style={{ paddingBottom: insets.bottom }}
		>
			{state.routes.map((route, index) => {
				const options = descriptors[route.key]?.options ?? {};
				const isSelected = index === state.index;
				const color = isSelected ? 'accent' : 'muted';

				return (
					<Pressable
						key={route.key}
						role="tab"
						aria-label={options.tabBarAccessibilityLabel ?? options.title}
						aria-selected={isSelected}
						onPress={() => {
							playSelectionHaptic();
							emitter.emit({
								type: 'tabPress',
								target: route.key,
								canPreventDefault: true,
							});
							if (!isSelected) navigateToTab(route.key);
						}}
						className={clsx(
							'grow flex-col-reverse items-center justify-end gap-0.5 pb-2 pt-2.5 active:opacity-70',
							isTextLarge ? 'min-w-11' : 'min-w-[18.5%]'
						)}
					>
						{/* The title precedes the badge in the tree, as it does in the label. */}
						<Text
							variant="footnote"
							color={color}
							maxFontSizeMultiplier={MAX_FONT_SCALE}
							style={{ fontSize: 11 }}
						>
							{options.title}
						</Text>
						{/* In a column, Yoga limits the badge to the icon's width and truncates "99+". */}
						<View aria-hidden className="flex-row">
							{options.tabBarIcon?.({
								focused: isSelected,
								color: colors[color],
								size: 23,
							})}
							{options.tabBarBadge !== undefined && (
								<View className="absolute -top-1.5 left-3.5 min-w-[18px] items-center rounded-full bg-accent px-1 py-px">
									<Text
										variant="footnote"
										weight="semibold"
										color="onAccent"
										numberOfLines={1}
										maxFontSizeMultiplier={1}
										style={{ fontSize: 11 }}
									>
										{options.tabBarBadge}
									</Text>
								</View>
							)}
						</View>
					</Pressable>
				);
			})}
		</View>
	);
}
