import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { requestPasswordReset } from '@/src/api/generated';
import { EmailField } from '@/src/components/forms/account-fields';
import { FormIntroduction } from '@/src/components/forms/form-introduction';
import { SubmitButton } from '@/src/components/forms/submit-button';
import { passwordResetSchema } from '@/src/domain/validation';
import { useApiForm } from '@/src/hooks/use-api-form';
import { playResultHaptic } from '@/src/services/haptics';

type PasswordResetFormProps = { defaultEmail: string; onSent: (recipient: string) => void };

export function PasswordResetForm({ defaultEmail, onSent }: PasswordResetFormProps) {
	const { t } = useTranslation();
	const form = useApiForm({
		schema: passwordResetSchema,
		defaultValues: { email: defaultEmail },
		async onSubmit(body) {
			await requestPasswordReset({ body });
			playResultHaptic('success');
			onSent(body.email);
		},
	});

	return (
		<View className="gap-4">
			<FormIntroduction icon={KeyRound} message={t('auth.forgotPassword.introduction')} />
			<EmailField form={form} name="email" label={t('auth.email')} autoComplete="username" />
			<SubmitButton form={form} label={t('auth.forgotPassword.submit')} />
		</View>
	);
}
