import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Pressable } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';

type PickerChipProps = {
	/** What the chip selects, for screen readers: "Status". */
	name: string;
	/** The current selection: "Any status". */
	label: string;
	onPress: () => void;
	icon?: LucideIcon;
	isHighlighted?: boolean;
	/** Drops the border, background and padding. */
	isPlain?: boolean;
};

/** A pill that shows the current selection and opens a picker. */
export function PickerChip({
	name,
	label,
	onPress,
	icon,
	isHighlighted = false,
	isPlain = false,
}: PickerChipProps) {
	const color = isHighlighted ? 'accent' : 'text';
	const pillClassName = clsx(
		'rounded-full border px-3.5',
		isHighlighted ? 'border-accent bg-accent-soft' : 'border-border bg-surface'
	);

	return (
		<Pressable
			role="button"
			aria-label={`${name}: ${label}`}
			onPress={onPress}
			className={clsx(
				'min-h-11 shrink flex-row items-center gap-1.5 active:opacity-70',
				!isPlain && pillClassName
			)}
		>
			{icon && <Icon icon={icon} color="accent" size={16} />}
			<Text
				variant="caption"
				weight="medium"
				color={color}
				numberOfLines={1}
				className="shrink"
			>
				{label}
			</Text>
			<Icon icon={ChevronDown} color={color} size={16} />
		</Pressable>
	);
}
