import { useTranslation } from 'react-i18next';

import { EmailChangeForm } from '@/src/components/profile/email-change-form';
import { ProfileFormScreen } from '@/src/components/profile/profile-form-screen';

export default function ChangeEmailScreen() {
	const { t } = useTranslation();

	return <ProfileFormScreen title={t('profile.signInEmail.title')} form={EmailChangeForm} />;
}
