import { Switch } from 'react-native';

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

	function handleValueChange(nextValue: boolean) {
		playSelectionHaptic();
		onChange(nextValue);
	}

	return (
		<Row
			{...row}
			trailing={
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
			}
		/>
	);
}
