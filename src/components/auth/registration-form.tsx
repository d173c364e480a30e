import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { register } from '@/src/api/generated';
import { startSession } from '@/src/api/session';
import { EmailField, NewPasswordField, TaxCodeField } from '@/src/components/forms/account-fields';
import { FormField } from '@/src/components/forms/form-field';
import { SubmitButton } from '@/src/components/forms/submit-button';
import { UnsavedChangesGuard } from '@/src/components/forms/unsaved-changes-guard';
import { Text } from '@/src/components/ui/text';
import { registrationSchema } from '@/src/domain/validation';
import { useApiForm } from '@/src/hooks/use-api-form';
import { useLanguage } from '@/src/hooks/use-language';
import { useServices } from '@/src/services/services-context';

import { BillIllustration } from './bill-illustration';

function StepHeading({ stepNumber, title }: { stepNumber: number; title: string }) {
	return (
		<View className="flex-row items-center gap-2.5 pt-1">
			<View
				aria-hidden
				className="h-7 w-7 items-center justify-center rounded-full bg-accent"
			>
				<Text variant="caption" weight="bold" color="onAccent" maxFontSizeMultiplier={1.3}>
					{stepNumber}
				</Text>
			</View>
			<Text role="heading" aria-level={2} variant="heading" className="flex-1">
				{title}
			</Text>
		</View>
	);
}

export function RegistrationForm() {
	const { t } = useTranslation();
	const services = useServices();
	const language = useLanguage();
	const form = useApiForm({
		schema: registrationSchema,
		defaultValues: { customerCode: '', taxId: '', email: '', password: '' },
		fieldErrorsByCode: { already_registered: { customerCode: 'already_in_use' } },
		async onSubmit(values) {
			const { data: sessionToken } = await register({ body: { ...values, language } });
			await startSession(services, sessionToken);
		},
	});
	const { isDirty } = useFormState({ control: form.control });

	return (
		<View className="gap-4">
			<StepHeading stepNumber={1} title={t('auth.register.billSection')} />
			<BillIllustration />
			<FormField
				form={form}
				name="customerCode"
				nextField="taxId"
				label={t('auth.register.customerCode')}
				hint={t('auth.register.billHint')}
				autoCapitalize="characters"
				autoComplete="off"
				errorMessages={{
					invalid: t('errors.formats.customerCode'),
					already_in_use: t('errors.already_registered'),
				}}
			/>
			<TaxCodeField
				form={form}
				name="taxId"
				nextField="email"
				label={t('auth.register.taxId')}
				hint={t('auth.register.taxIdHint')}
			/>
			<StepHeading stepNumber={2} title={t('auth.register.signInSection')} />
			<EmailField
				form={form}
				name="email"
				nextField="password"
				label={t('auth.email')}
				autoComplete="username"
			/>
			<NewPasswordField form={form} name="password" label={t('auth.password')} />
			<SubmitButton form={form} label={t('auth.register.submit')} />
			<UnsavedChangesGuard hasChanges={isDirty} />
		</View>
	);
}
