import { clsx } from 'clsx';
import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, useEffect } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { ThemeScope } from './theme-scope';

type OverlayProps = PropsWithChildren<{
	label: string;
	isOpen: boolean;
	onClose: () => void;
	className: string;
}>;

/** A modal over a scrim. A tap on the scrim and Android's back button both call `onClose`. */
export function Overlay({ label, isOpen, onClose, className, children }: OverlayProps) {
	const isMotionReduced = useReducedMotion();
	const isScreenFocused = useIsFocused();

	// A native modal would stay above the screen that a notification tap or a link opens.
	useEffect(() => {
		if (isOpen && !isScreenFocused) onClose();
	}, [isOpen, isScreenFocused, onClose]);

	return (
		<Modal
			aria-label={label}
			visible={isOpen}
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			animationType={isMotionReduced ? 'none' : 'fade'}
			onRequestClose={onClose}
		>
			<GestureHandlerRootView>
				<ThemeScope className="flex-1">
					<Pressable
						aria-hidden
						tabIndex={-1}
						onPress={onClose}
						className="bg-scrim"
						style={StyleSheet.absoluteFill}
					/>
					<KeyboardAvoidingView
						behavior="padding"
						pointerEvents="box-none"
						style={{ flex: 1 }}
					>
						<View
							pointerEvents="box-none"
							// A flattened view would not receive VoiceOver's escape gesture.
							collapsable={false}
							onAccessibilityEscape={onClose}
							className={clsx('flex-1', className)}
						>
							{children}
						</View>
					</KeyboardAvoidingView>
				</ThemeScope>
			</GestureHandlerRootView>
		</Modal>
	);
}
