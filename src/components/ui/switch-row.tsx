import { Switch, View } from 'react-native';

import { useIsTextLarge } from '@/src/hooks/use-is-text-large';
import { playSelectionHaptic } from '@/src/services/haptics';
import { useColors } from '@/src/theme/theme-context';

import { Row, type RowProps } from './row';

type SwitchRowProps = Omit<RowProps, 'trailing'> & {
	value: boolean;
	onChange: (value: boolean) => unknown;
	isDisabled?: boolean;
};

export function SwitchRow({ value, onChange, isDisabled = false, ...row }: SwitchRowProps) {
	const colors = useColors();
	const isTextLarge = useIsTextLarge();

	function handleValueChange(nextValue: boolean) {
		playSelectionHaptic();
		onChange(nextValue);
	}

	const control = (
		<Switch
			// Unlike View, the native Switch ignores `aria-label`.
			accessibilityLabel={row.title}
			value={value}
			disabled={isDisabled}
			onValueChange={handleValueChange}
			trackColor={{ true: colors.accent, false: colors.outline }}
			thumbColor={colors.onBrand}
			ios_backgroundColor={colors.outline}
			// On iOS a Switch aligns itself to the top of its row.
			style={{ alignSelf: 'center', opacity: isDisabled ? 0.5 : 1 }}
		/>
	);

	if (!isTextLarge) return <Row {...row} trailing={control} />;

	return (
		<View>
			<Row {...row} />
			<View className="flex-row px-4 pb-3">{control}</View>
		</View>
	);
}
