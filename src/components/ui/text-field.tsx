import { clsx } from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useAnnouncement } from '@/src/hooks/use-announcement';
import { useColors } from '@/src/theme/theme-context';
import { fontFamilies } from '@/src/theme/typography';

import { IconButton } from './button';
import { Icon } from './icon';
import { Text } from './text';

export function InlineError({ message }: { message: string }) {
	useAnnouncement(message);

	return (
		<View role="alert" className="flex-row gap-1.5">
			<View className="pt-px">
				<Icon icon={CircleAlert} color="danger" size={16} />
			</View>
			<Text variant="caption" color="danger" className="flex-1">
				{message}
			</Text>
		</View>
	);
}

export type TextFieldProps = ComponentProps<typeof TextInput> & {
	label: string;
	hint?: string;
	error?: string;
	/** Masks the value and adds a button that reveals it. */
	isPassword?: boolean;
};

export function TextField({
	label,
	hint,
	error,
	isPassword = false,
	onBlur,
	...input
}: TextFieldProps) {
	const { t } = useTranslation();
	const colors = useColors();
	const [isFocused, setIsFocused] = useState(false);
	const [isRevealed, setIsRevealed] = useState(false);
	const validBorderClassName = isFocused ? 'border-accent' : 'border-outline';

	return (
		<View className="gap-1.5">
			<Text aria-hidden variant="label" color="muted">
				{label}
			</Text>
			<View
				className={clsx(
					'flex-row items-center rounded-input border bg-surface pr-1',
					error ? 'border-danger' : validBorderClassName
				)}
			>
				<TextInput
					aria-label={label}
					accessibilityHint={error ?? hint}
					secureTextEntry={isPassword && !isRevealed}
					maxFontSizeMultiplier={2}
					placeholderTextColor={colors.muted}
					cursorColor={colors.accent}
					className="min-h-[50px] min-w-0 flex-1 px-4 py-3 text-text"
					style={{
						fontFamily: fontFamilies.regular,
						fontSize: 16,
						outlineWidth: 0,
						outlineStyle: 'solid',
					}}
					onFocus={() => setIsFocused(true)}
					onBlur={(event) => {
						setIsFocused(false);
						onBlur?.(event);
					}}
					{...input}
				/>
				{isPassword && (
					<IconButton
						icon={isRevealed ? EyeOff : Eye}
						color="muted"
						label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
						onPress={() => setIsRevealed(!isRevealed)}
					/>
				)}
			</View>
			{error !== undefined && <InlineError message={error} />}
			{error === undefined && hint !== undefined && (
				<Text variant="caption" color="muted">
					{hint}
				</Text>
			)}
		</View>
	);
}
