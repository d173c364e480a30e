import { useTranslation } from 'react-i18next';

import { ContactDetailsForm } from '@/src/components/profile/contact-details-form';
import { ProfileFormScreen } from '@/src/components/profile/profile-form-screen';

export default function ContactDetailsScreen() {
	const { t } = useTranslation();

	return <ProfileFormScreen title={t('profile.contact.title')} form={ContactDetailsForm} />;
}
