import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useIsTextLarge } from '@/src/hooks/use-is-text-large';
import type { ColorName } from '@/src/theme/colors';

import { Icon } from './icon';
import { Text } from './text';

const ROW_CLASS_NAME = 'min-h-[52px] flex-row items-center gap-3 px-4 py-3';

export type RowProps = {
	title: string;
	subtitle?: string;
	titleColor?: ColorName;
	leading?: ReactNode;
	trailing?: ReactNode;
};

function RowContent({ title, subtitle, titleColor, leading, trailing }: RowProps) {
	const isTextLarge = useIsTextLarge();

	return (
		<>
			{!isTextLarge && leading}
			<View className="flex-1">
				<Text weight="medium" color={titleColor}>
					{title}
				</Text>
				{subtitle !== undefined && (
					<Text variant="caption" color="muted">
						{subtitle}
					</Text>
				)}
			</View>
			{trailing}
		</>
	);
}

export function Row(props: RowProps) {
	return (
		<View className={ROW_CLASS_NAME}>
			<RowContent {...props} />
		</View>
	);
}

type PressableRowProps = RowProps & { onPress: () => unknown; isDisabled?: boolean };

export function PressableRow({
	onPress,
	isDisabled = false,
	trailing = <Icon icon={ChevronRight} size={18} />,
	...content
}: PressableRowProps) {
	return (
		<Pressable
			role="button"
			disabled={isDisabled}
			onPress={() => onPress()}
			className={clsx(ROW_CLASS_NAME, 'active:bg-subtle', isDisabled && 'opacity-40')}
		>
			<RowContent {...content} trailing={trailing} />
		</Pressable>
	);
}

type ValueRowProps = { label: string; value: string; note?: string; isEmphasized?: boolean };

/** A read-only label and value. The value moves to its own line when both do not fit. */
export function ValueRow({ label, value, note, isEmphasized = false }: ValueRowProps) {
	return (
		<View
			accessible
			className="flex-row flex-wrap items-center justify-between gap-x-4 px-4 py-3"
		>
			<Text
				color={isEmphasized ? 'text' : 'muted'}
				weight={isEmphasized ? 'semibold' : 'regular'}
			>
				{label}
			</Text>
			<View className="shrink grow items-end">
				<Text weight={isEmphasized ? 'bold' : 'medium'} className="text-right">
					{value}
				</Text>
				{note !== undefined && (
					<Text variant="caption" color="muted" className="text-right">
						{note}
					</Text>
				)}
			</View>
		</View>
	);
}
