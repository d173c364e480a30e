import { type FieldValues, type Path, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FieldCode } from '@/src/api/generated';
import { TextField, type TextFieldProps } from '@/src/components/ui/text-field';
import type { ApiForm } from '@/src/hooks/use-api-form';

export type FormFieldProps<Values extends FieldValues> = Omit<TextFieldProps, 'error'> & {
	form: ApiForm<Values>;
	name: Path<Values>;
	/** The field that the return key moves to. Without one, the return key submits. */
	nextField?: Path<Values>;
	/** Replaces the general message of a field code. */
	errorMessages?: Partial<Record<FieldCode, string>>;
};

export function FormField<Values extends FieldValues>({
	form,
	name,
	nextField,
	errorMessages = {},
	...input
}: FormFieldProps<Values>) {
	const { t } = useTranslation();
	const {
		field: { ref, value, onChange, onBlur },
		fieldState: { error },
	} = useController({ control: form.control, name });
	const code = error?.message as FieldCode | undefined;

	return (
		<TextField
			ref={ref}
			value={value}
			onChangeText={onChange}
			onBlur={onBlur}
			error={
				code &&
				(errorMessages[code] ?? t([`errors.fields.${code}`, 'errors.fields.invalid']))
			}
			autoCorrect={false}
			enterKeyHint={nextField ? 'next' : 'go'}
			submitBehavior="submit"
			onSubmitEditing={() => (nextField ? form.focusField(nextField) : void form.submit())}
			{...input}
		/>
	);
}
