import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import type { FieldCode, Supply } from '@/src/api/generated';
import { Text } from '@/src/components/ui/text';
import { InlineError } from '@/src/components/ui/text-field';
import { formatMeterValue, getMaxDigitCount, type MeterValue } from '@/src/domain/self-reading';
import { UNITS } from '@/src/domain/sites';
import type { ApiForm } from '@/src/hooks/use-api-form';

import { MeterRegister } from './meter-register';

type MeterFieldProps = {
	form: ApiForm<{ value: string }>;
	supply: Supply;
	lastKnown: MeterValue | undefined;
};

/** One real text input under the drawn register takes the taps, number pad and screen reader. */
export function MeterField({ form, supply, lastKnown }: MeterFieldProps) {
	const { t } = useTranslation();
	const [isFocused, setIsFocused] = useState(false);
	const {
		field: { ref, value, onChange },
		fieldState: { error },
	} = useController({ control: form.control, name: 'value' });

	const errorMessages: Partial<Record<FieldCode, string>> = {
		required: t('supplies.selfReading.errors.required'),
		below_last_reading:
			lastKnown &&
			t('supplies.selfReading.errors.belowLast', {
				value: formatMeterValue(supply, lastKnown.value),
			}),
	};
	const errorMessage =
		error &&
		(errorMessages[error.message as FieldCode] ?? t('supplies.selfReading.errors.invalid'));
	const usage = lastKnown && /^\d+$/.test(value) ? Number(value) - lastKnown.value : 0;
	const hint =
		usage > 0
			? t('supplies.selfReading.usage', { quantity: formatMeterValue(supply, usage) })
			: t('supplies.selfReading.tapToType');
	const validState = isFocused ? 'focused' : 'idle';

	return (
		<View className="gap-2">
			<View>
				<TextInput
					ref={ref}
					aria-label={t('supplies.selfReading.field', { unit: UNITS[supply.commodity] })}
					accessibilityHint={errorMessage ?? t('supplies.selfReading.instructions')}
					value={value}
					onChangeText={onChange}
					onFocus={() => setIsFocused(true)}
					onBlur={() => setIsFocused(false)}
					onSubmitEditing={() => void form.submit()}
					inputMode="numeric"
					enterKeyHint="done"
					autoComplete="off"
					maxLength={getMaxDigitCount(supply)}
					caretHidden
					style={styles.input}
				/>
				<MeterRegister
					supply={supply}
					digits={value}
					state={error ? 'invalid' : validState}
				/>
			</View>
			{errorMessage === undefined ? (
				<Text variant="caption" color="muted" className="text-center">
					{hint}
				</Text>
			) : (
				<InlineError message={errorMessage} />
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	// Text this small is left of any tap, so the caret always follows the last digit.
	input: { position: 'absolute', inset: 8, fontSize: 1 },
});
