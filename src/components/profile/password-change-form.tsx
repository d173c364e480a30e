import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { changePassword } from '@/src/api/generated';
import { CurrentPasswordField, NewPasswordField } from '@/src/components/forms/account-fields';
import { passwordChangeSchema } from '@/src/domain/validation';
import { useApiForm } from '@/src/hooks/use-api-form';
import { useIsOnline } from '@/src/hooks/use-is-online';

import { EditForm } from './edit-form';

export function PasswordChangeForm() {
	const { t } = useTranslation();
	const isOnline = useIsOnline();
	const form = useApiForm({
		schema: passwordChangeSchema,
		defaultValues: { currentPassword: '', newPassword: '' },
		isDisabled: !isOnline,
		onSubmit: (body) => changePassword({ body }),
	});

	return (
		<EditForm
			form={form}
			icon={KeyRound}
			introduction={t('profile.password.introduction')}
			successMessage={t('profile.password.saved')}
		>
			<CurrentPasswordField
				form={form}
				name="currentPassword"
				nextField="newPassword"
				label={t('profile.password.current')}
			/>
			<NewPasswordField form={form} name="newPassword" label={t('profile.password.new')} />
		</EditForm>
	);
}
