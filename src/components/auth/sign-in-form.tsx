import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { logIn } from '@/src/api/generated';
import { startSession } from '@/src/api/session';
import { CurrentPasswordField, EmailField } from '@/src/components/forms/account-fields';
import { SubmitButton } from '@/src/components/forms/submit-button';
import { Button } from '@/src/components/ui/button';
import { Notice } from '@/src/components/ui/notice';
import { credentialsSchema } from '@/src/domain/validation';
import { useApiForm } from '@/src/hooks/use-api-form';
import { useServices } from '@/src/services/services-context';
import { useSessionStore } from '@/src/store/session-store';

export function SignInForm() {
	const { t } = useTranslation();
	const services = useServices();
	const hasExpired = useSessionStore((state) => state.hasExpired);
	const form = useApiForm({
		schema: credentialsSchema,
		defaultValues: { email: '', password: '' },
		fieldErrorsByCode: { invalid_credentials: { password: 'incorrect' } },
		async onSubmit(body) {
			const { data: sessionToken } = await logIn({ body });
			await startSession(services, sessionToken);
		},
	});
	const email = useWatch({ control: form.control, name: 'email' });

	return (
		<View className="gap-4">
			{hasExpired && (
				<Notice isAlert icon={Clock} tone="warning" message={t('errors.unauthorized')} />
			)}
			<EmailField
				form={form}
				name="email"
				nextField="password"
				label={t('auth.email')}
				autoComplete="username"
			/>
			<CurrentPasswordField
				form={form}
				name="password"
				label={t('auth.password')}
				errorMessages={{ incorrect: t('errors.invalid_credentials') }}
			/>
			<View className="gap-1">
				<SubmitButton form={form} label={t('auth.signIn.submit')} />
				<Button
					label={t('auth.forgotPassword.title')}
					variant="text"
					onPress={() =>
						router.navigate({ pathname: '/forgot-password', params: { email } })
					}
				/>
			</View>
		</View>
	);
}
