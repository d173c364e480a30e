import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MIN_PASSWORD_LENGTH } from '@/src/domain/validation';

import { FormField, type FormFieldProps } from './form-field';

/** Pass `autoComplete="username"` for the sign-in address, which password managers store. */
export function EmailField<Values extends FieldValues>(props: FormFieldProps<Values>) {
	const { t } = useTranslation();

	return (
		<FormField
			inputMode="email"
			autoCapitalize="none"
			autoComplete="email"
			errorMessages={{
				invalid: t('errors.formats.email'),
				already_in_use: t('errors.emailInUse'),
			}}
			{...props}
		/>
	);
}

export function CurrentPasswordField<Values extends FieldValues>(props: FormFieldProps<Values>) {
	return (
		<FormField isPassword autoCapitalize="none" autoComplete="current-password" {...props} />
	);
}

export function NewPasswordField<Values extends FieldValues>(props: FormFieldProps<Values>) {
	const { t } = useTranslation();
	const minLength = MIN_PASSWORD_LENGTH;

	return (
		<FormField
			isPassword
			autoCapitalize="none"
			autoComplete="new-password"
			passwordRules={`minlength: ${minLength};`}
			hint={t('auth.newPasswordHint', { minLength })}
			errorMessages={{ too_short: t('errors.formats.password', { minLength }) }}
			{...props}
		/>
	);
}

export function TaxCodeField<Values extends FieldValues>(props: FormFieldProps<Values>) {
	const { t } = useTranslation();

	return (
		<FormField
			autoCapitalize="characters"
			autoComplete="off"
			errorMessages={{
				invalid: t('errors.formats.taxCode'),
				no_match: t('auth.register.noMatch'),
			}}
			{...props}
		/>
	);
}
