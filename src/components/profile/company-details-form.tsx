import Building from 'lucide-react-native/icons/building';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/src/api/generated';
import { FormField } from '@/src/components/forms/form-field';
import { companyDetailsSchema } from '@/src/domain/validation';
import { useProfileForm } from '@/src/hooks/use-profile-form';

import { EditForm } from './edit-form';

export function CompanyDetailsForm({ profile }: { profile: Profile }) {
	const { t } = useTranslation();
	const form = useProfileForm(companyDetailsSchema, {
		companyName: profile.companyName ?? '',
		vatNumber: profile.vatNumber ?? '',
	});

	return (
		<EditForm form={form} icon={Building} introduction={t('profile.company.introduction')}>
			<FormField
				form={form}
				name="companyName"
				nextField="vatNumber"
				label={t('profile.company.companyName')}
				multiline
				autoCapitalize="words"
				autoComplete="organization"
			/>
			<FormField
				form={form}
				name="vatNumber"
				label={t('profile.company.vatNumber')}
				inputMode="numeric"
				autoComplete="off"
				errorMessages={{ invalid: t('errors.formats.vatNumber') }}
			/>
		</EditForm>
	);
}
