import { useTranslation } from 'react-i18next';

import { PersonalDetailsForm } from '@/src/components/profile/personal-details-form';
import { ProfileFormScreen } from '@/src/components/profile/profile-form-screen';

export default function PersonalDetailsScreen() {
	const { t } = useTranslation();

	return <ProfileFormScreen title={t('profile.personal.title')} form={PersonalDetailsForm} />;
}
