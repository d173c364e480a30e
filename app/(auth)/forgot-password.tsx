import { useLocalSearchParams } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordResetForm } from '@/src/components/auth/password-reset-form';
import { navigateBack } from '@/src/components/layout/headers';
import { StackScreen } from '@/src/components/layout/screens';
import { EmptyState } from '@/src/components/ui/empty-state';
import { useAnnouncement } from '@/src/hooks/use-announcement';

export default function ForgotPasswordScreen() {
	const { t } = useTranslation();
	const { email = '' } = useLocalSearchParams<{ email?: string }>();
	const [recipient, setRecipient] = useState<string | null>(null);
	useAnnouncement(recipient === null ? null : t('auth.forgotPassword.sentTitle'));

	return (
		<StackScreen title={t('auth.forgotPassword.title')}>
			{recipient === null ? (
				<PasswordResetForm defaultEmail={email} onSent={setRecipient} />
			) : (
				<EmptyState
					icon={MailCheck}
					title={t('auth.forgotPassword.sentTitle')}
					message={t('auth.forgotPassword.sentMessage', { email: recipient })}
					action={{ label: t('auth.forgotPassword.backToSignIn'), onPress: navigateBack }}
				/>
			)}
		</StackScreen>
	);
}
