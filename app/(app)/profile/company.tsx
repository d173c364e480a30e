import { useTranslation } from 'react-i18next';

import { CompanyDetailsForm } from '@/src/components/profile/company-details-form';
import { ProfileFormScreen } from '@/src/components/profile/profile-form-screen';

export default function CompanyDetailsScreen() {
	const { t } = useTranslation();

	return <ProfileFormScreen title={t('profile.company.title')} form={CompanyDetailsForm} />;
}
