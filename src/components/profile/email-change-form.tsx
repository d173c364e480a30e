import { useQueryClient } from '@tanstack/react-query';
import AtSign from 'lucide-react-native/icons/at-sign';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/src/api/generated';
import { saveSignInEmail } from '@/src/api/profile';
import { CurrentPasswordField, EmailField } from '@/src/components/forms/account-fields';
import { emailChangeSchema } from '@/src/domain/validation';
import { useApiForm } from '@/src/hooks/use-api-form';
import { useIsOnline } from '@/src/hooks/use-is-online';

import { EditForm } from './edit-form';

export function EmailChangeForm({ profile }: { profile: Profile }) {
	const { t } = useTranslation();
	const queryClient = useQueryClient();
	const isOnline = useIsOnline();
	const form = useApiForm({
		schema: emailChangeSchema,
		defaultValues: { email: '', currentPassword: '' },
		isDisabled: !isOnline,
		onSubmit: (body) => saveSignInEmail(queryClient, body),
	});

	return (
		<EditForm
			form={form}
			icon={AtSign}
			introduction={t('profile.signInEmail.introduction', { email: profile.signInEmail })}
			successMessage={t('profile.signInEmail.saved')}
		>
			<EmailField
				form={form}
				name="email"
				nextField="currentPassword"
				label={t('profile.signInEmail.new')}
				autoComplete="username"
			/>
			<CurrentPasswordField
				form={form}
				name="currentPassword"
				label={t('profile.password.current')}
			/>
		</EditForm>
	);
}
