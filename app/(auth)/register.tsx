import { useTranslation } from 'react-i18next';

import { RegistrationForm } from '@/src/components/auth/registration-form';
import { StackScreen } from '@/src/components/layout/screens';

export default function RegisterScreen() {
	const { t } = useTranslation();

	return (
		<StackScreen title={t('auth.register.title')}>
			<RegistrationForm />
		</StackScreen>
	);
}
