import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from './button';
import { Overlay } from './overlay';
import { Text } from './text';

const ENTRY_OFFSET = 120;
const DISMISS_OFFSET = 80;
const SLIDE_TIMING = { duration: 220 };

type SheetProps = PropsWithChildren<{ title: string; isOpen: boolean; onClose: () => void }>;

function SheetPanel({ title, onClose, children }: Omit<SheetProps, 'isOpen'>) {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const offset = useSharedValue(ENTRY_OFFSET);
	const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
	const dragGesture = usePanGesture({
		activeOffsetY: 10,
		onUpdate: (event) => offset.set(Math.max(0, event.translationY)),
		onDeactivate: () => {
			if (offset.get() > DISMISS_OFFSET) {
				scheduleOnRN(onClose);
			} else {
				offset.set(withTiming(0, SLIDE_TIMING));
			}
		},
	});

	useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);

	return (
		<Animated.View style={[{ maxHeight: '88%' }, animatedStyle]}>
			<View className="shrink rounded-t-[28px] bg-background">
				<GestureDetector gesture={dragGesture}>
					<View collapsable={false} className="pb-1 pl-5 pr-2 pt-2">
						<View className="h-1 w-9 self-center rounded-full bg-outline opacity-50" />
						<View className="flex-row items-center gap-2">
							<Text role="heading" variant="subtitle" className="flex-1">
								{title}
							</Text>
							<IconButton
								icon={X}
								color="muted"
								label={t('common.close')}
								onPress={onClose}
							/>
						</View>
					</View>
				</GestureDetector>
				<ScrollView keyboardShouldPersistTaps="handled">
					<View className="gap-3 px-4 pt-1" style={{ paddingBottom: insets.bottom + 16 }}>
						{children}
					</View>
				</ScrollView>
			</View>
		</Animated.View>
	);
}

/** A bottom sheet with scrolling content. Dragging its header down closes it. */
export function Sheet({ isOpen, ...panel }: SheetProps) {
	return (
		<Overlay
			label={panel.title}
			isOpen={isOpen}
			onClose={panel.onClose}
			className="justify-end"
		>
			<SheetPanel {...panel} />
		</Overlay>
	);
}
