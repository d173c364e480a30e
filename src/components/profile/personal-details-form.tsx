import IdCard from 'lucide-react-native/icons/id-card';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/src/api/generated';
import { TaxCodeField } from '@/src/components/forms/account-fields';
import { FormField } from '@/src/components/forms/form-field';
import { personalDetailsSchema } from '@/src/domain/validation';
import { useProfileForm } from '@/src/hooks/use-profile-form';

import { EditForm } from './edit-form';

export function PersonalDetailsForm({ profile }: { profile: Profile }) {
	const { t } = useTranslation();
	const { firstName, lastName, taxCode } = profile;
	const form = useProfileForm(personalDetailsSchema, { firstName, lastName, taxCode });

	return (
		<EditForm form={form} icon={IdCard} introduction={t('profile.personal.introduction')}>
			<FormField
				form={form}
				name="firstName"
				nextField="lastName"
				label={t('profile.personal.firstName')}
				autoCapitalize="words"
				autoComplete="given-name"
			/>
			<FormField
				form={form}
				name="lastName"
				nextField="taxCode"
				label={t('profile.personal.lastName')}
				autoCapitalize="words"
				autoComplete="family-name"
			/>
			<TaxCodeField form={form} name="taxCode" label={t('profile.personal.taxCode')} />
		</EditForm>
	);
}
