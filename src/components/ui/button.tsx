import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable } from 'react-native';

import type { ColorName } from '@/src/theme/colors';
import { useColors } from '@/src/theme/theme-context';

import { Icon } from './icon';
import { Text } from './text';

const VARIANTS = {
	primary: { className: 'min-h-[52px] bg-accent px-5', color: 'onAccent' },
	secondary: { className: 'min-h-[52px] bg-accent-soft px-5', color: 'accent' },
	destructive: { className: 'min-h-[52px] bg-danger px-5', color: 'onAccent' },
	text: { className: 'min-h-11 px-1', color: 'accent' },
} as const satisfies Record<string, { className: string; color: ColorName }>;

type ButtonProps = {
	label: string;
	onPress: () => unknown;
	variant?: keyof typeof VARIANTS;
	icon?: LucideIcon;
	isDisabled?: boolean;
	/** Shows progress inside the button and ignores further presses. */
	isBusy?: boolean;
	className?: string;
};

export function Button({
	label,
	onPress,
	variant = 'primary',
	icon,
	isDisabled = false,
	isBusy = false,
	className,
}: ButtonProps) {
	const colors = useColors();
	const { className: variantClassName, color } = VARIANTS[variant];

	return (
		<Pressable
			role="button"
			aria-label={label}
			aria-busy={isBusy}
			disabled={isDisabled || isBusy}
			onPress={() => onPress()}
			className={clsx(
				'flex-row items-center justify-center gap-2 rounded-button py-2 active:opacity-70',
				variantClassName,
				isDisabled && 'opacity-40',
				className
			)}
		>
			{isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
			{!isBusy && icon && <Icon icon={icon} color={color} />}
			<Text
				variant={variant === 'text' ? 'body' : 'heading'}
				weight="semibold"
				color={color}
				className="shrink text-center"
			>
				{label}
			</Text>
		</Pressable>
	);
}

type IconButtonProps = {
	icon: LucideIcon;
	label: string;
	onPress: () => unknown;
	color?: ColorName;
	isDisabled?: boolean;
};

export function IconButton({
	icon,
	label,
	onPress,
	color = 'text',
	isDisabled = false,
}: IconButtonProps) {
	return (
		<Pressable
			role="button"
			aria-label={label}
			disabled={isDisabled}
			onPress={() => onPress()}
			className={clsx(
				'h-11 w-11 items-center justify-center rounded-full active:bg-subtle',
				isDisabled && 'opacity-30'
			)}
		>
			<Icon icon={icon} color={color} size={22} />
		</Pressable>
	);
}
