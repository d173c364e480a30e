import { type FieldValues, useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/button';
import { InlineError } from '@/src/components/ui/text-field';
import type { ApiForm } from '@/src/hooks/use-api-form';

type SubmitButtonProps<Values extends FieldValues> = { form: ApiForm<Values>; label: string };

/** The form's main button, below the error that belongs to no field. */
export function SubmitButton<Values extends FieldValues>({
	form,
	label,
}: SubmitButtonProps<Values>) {
	const { errors, isSubmitting } = useFormState({ control: form.control });
	const errorMessage = errors.root?.request?.message;

	return (
		<View className="gap-4">
			{errorMessage !== undefined && <InlineError message={errorMessage} />}
			<Button
				label={label}
				isBusy={isSubmitting}
				isDisabled={form.isDisabled}
				onPress={form.submit}
			/>
		</View>
	);
}
