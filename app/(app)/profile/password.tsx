import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/src/components/layout/screens';
import { PasswordChangeForm } from '@/src/components/profile/password-change-form';

export default function ChangePasswordScreen() {
	const { t } = useTranslation();

	return (
		<StackScreen title={t('profile.password.title')}>
			<PasswordChangeForm />
		</StackScreen>
	);
}
