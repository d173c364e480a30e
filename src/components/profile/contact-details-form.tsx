import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/src/api/generated';
import { EmailField } from '@/src/components/forms/account-fields';
import { FormField } from '@/src/components/forms/form-field';
import { contactDetailsSchema } from '@/src/domain/validation';
import { useProfileForm } from '@/src/hooks/use-profile-form';

import { EditForm } from './edit-form';

export function ContactDetailsForm({ profile }: { profile: Profile }) {
	const { t } = useTranslation();
	const { phone, email, postalAddress } = profile;
	const form = useProfileForm(contactDetailsSchema, { phone, email, postalAddress });

	return (
		<EditForm form={form} icon={Phone} introduction={t('profile.contact.introduction')}>
			<FormField
				form={form}
				name="phone"
				nextField="email"
				label={t('profile.contact.phone')}
				inputMode="tel"
				autoComplete="tel"
				errorMessages={{ invalid: t('errors.formats.phone') }}
			/>
			<EmailField
				form={form}
				name="email"
				nextField="postalAddress"
				label={t('profile.contact.email')}
				hint={t('profile.contact.emailHint')}
			/>
			<FormField
				form={form}
				name="postalAddress"
				label={t('profile.contact.postalAddress')}
				multiline
				autoCapitalize="words"
				autoComplete="street-address"
			/>
		</EditForm>
	);
}
