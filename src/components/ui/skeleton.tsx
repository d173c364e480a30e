import { clsx } from 'clsx';
import { type PropsWithChildren, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withRepeat,
	withTiming,
} from 'react-native-reanimated';

import { RowGroup } from './card';

/** Pulses the placeholders inside it, and reads as one "Loading" element. */
export function Skeleton({ children }: PropsWithChildren) {
	const { t } = useTranslation();
	const opacity = useSharedValue(1);
	const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

	useEffect(
		() => opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)),
		[opacity]
	);

	return (
		<Animated.View
			accessible
			tabIndex={0}
			role="progressbar"
			aria-label={t('common.loading')}
			style={[{ gap: 12 }, animatedStyle]}
		>
			{children}
		</Animated.View>
	);
}

/** A placeholder shape. `className` sets its size and radius. */
export function SkeletonBlock({ className }: { className: string }) {
	return <View className={clsx('bg-subtle', className)} />;
}

export function SkeletonRows({ rowCount }: { rowCount: number }) {
	return (
		<RowGroup>
			{Array.from({ length: rowCount }, (_, index) => (
				<View key={index} className="flex-row items-center gap-3 p-4">
					<SkeletonBlock className="h-10 w-10 rounded-full" />
					<View className="flex-1 gap-2">
						<SkeletonBlock className="h-4 w-3/5 rounded-full" />
						<SkeletonBlock className="h-3 w-2/5 rounded-full" />
					</View>
				</View>
			))}
		</RowGroup>
	);
}
