import Check from 'lucide-react-native/icons/check';
import { Pressable } from 'react-native';

import { playSelectionHaptic } from '@/src/services/haptics';

import { RowGroup } from './card';
import { Icon } from './icon';
import { Row } from './row';
import { Sheet } from './sheet';

export type Option<Value> = { value: Value; label: string; description?: string };

type OptionSheetProps<Value> = {
	title: string;
	isOpen: boolean;
	options: readonly Option<Value>[];
	value: Value;
	onChange: (value: Value) => unknown;
	onClose: () => void;
};

/** A single-choice picker that closes on selection. */
export function OptionSheet<Value extends string | number | null>({
	options,
	value,
	onChange,
	...sheet
}: OptionSheetProps<Value>) {
	function selectOption(option: Option<Value>) {
		playSelectionHaptic();
		onChange(option.value);
		sheet.onClose();
	}

	return (
		<Sheet {...sheet}>
			<RowGroup>
				{options.map((option) => {
					const isSelected = option.value === value;

					return (
						<Pressable
							key={String(option.value)}
							role="radio"
							aria-checked={isSelected}
							onPress={() => selectOption(option)}
							className="active:bg-subtle"
						>
							<Row
								title={option.label}
								subtitle={option.description}
								titleColor={isSelected ? 'accent' : 'text'}
								trailing={isSelected && <Icon icon={Check} color="accent" />}
							/>
						</Pressable>
					);
				})}
			</RowGroup>
		</Sheet>
	);
}
