import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';

import { useIsTextLarge } from '@/src/hooks/use-is-text-large';
import { playSelectionHaptic } from '@/src/services/haptics';
import type { ColorName } from '@/src/theme/colors';

import { Icon } from './icon';
import { Text } from './text';

export type Segment<Value> = {
	value: Value;
	label: string;
	icon?: LucideIcon;
	selectedIconColor?: ColorName;
};

type SegmentedControlProps<Value> = {
	label: string;
	segments: readonly Segment<Value>[];
	value: Value;
	onChange: (value: Value) => void;
	/** Sizes the control by its labels. Yoga, unlike CSS, widens a parent for growing children. */
	isCompact?: boolean;
};

export function SegmentedControl<Value extends string | number>({
	label,
	segments,
	value,
	onChange,
	isCompact = false,
}: SegmentedControlProps<Value>) {
	const isTextLarge = useIsTextLarge();

	function selectSegment(segment: Segment<Value>) {
		playSelectionHaptic();
		onChange(segment.value);
	}

	return (
		<View role="tablist" aria-label={label} className="flex-row rounded-input bg-subtle">
			{segments.map((segment) => {
				const isSelected = segment.value === value;

				return (
					<Pressable
						key={segment.value}
						role="tab"
						aria-selected={isSelected}
						onPress={() => selectSegment(segment)}
						className={clsx(
							'min-h-11 shrink p-[3px] active:opacity-70',
							!isCompact && 'grow',
							segments.length === 3 && !isTextLarge && 'min-w-[31%]'
						)}
					>
						<View
							className={clsx(
								'grow flex-row items-center justify-center gap-1.5 rounded-[11px] border px-2.5 py-1',
								isSelected ? 'border-border bg-selected' : 'border-transparent'
							)}
						>
							{segment.icon && !isTextLarge && (
								<Icon
									icon={segment.icon}
									size={15}
									color={
										isSelected ? (segment.selectedIconColor ?? 'text') : 'muted'
									}
								/>
							)}
							<Text
								variant="caption"
								weight="medium"
								color={isSelected ? 'text' : 'muted'}
								className="shrink text-center"
							>
								{segment.label}
							</Text>
						</View>
					</Pressable>
				);
			})}
		</View>
	);
}
