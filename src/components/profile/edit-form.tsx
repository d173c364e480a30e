import type { LucideIcon } from 'lucide-react-native';
import { type PropsWithChildren, useEffect } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormIntroduction } from '@/src/components/forms/form-introduction';
import { SubmitButton } from '@/src/components/forms/submit-button';
import { UnsavedChangesGuard } from '@/src/components/forms/unsaved-changes-guard';
import { navigateBack } from '@/src/components/layout/headers';
import { Text } from '@/src/components/ui/text';
import type { ApiForm } from '@/src/hooks/use-api-form';
import { showToast } from '@/src/store/toast-store';

type EditFormProps<Values extends FieldValues> = PropsWithChildren<{
	form: ApiForm<Values>;
	icon: LucideIcon;
	introduction: string;
	successMessage?: string;
}>;

/** Surrounds the fields of a Profile form, and returns to Profile once they are saved. */
export function EditForm<Values extends FieldValues>({
	form,
	icon,
	introduction,
	successMessage,
	children,
}: EditFormProps<Values>) {
	const { t } = useTranslation();
	const { isDirty, isSubmitSuccessful } = useFormState({ control: form.control });
	const toastMessage = successMessage ?? t('profile.saved');

	// An effect, so that navigation follows the render that lifts the guard.
	useEffect(() => {
		if (!isSubmitSuccessful) return;
		showToast(toastMessage);
		navigateBack();
	}, [isSubmitSuccessful, toastMessage]);

	return (
		<View className="gap-4">
			<FormIntroduction icon={icon} message={introduction} />
			{children}
			<SubmitButton form={form} label={t('common.save')} />
			{form.isDisabled && (
				<Text variant="caption" color="muted" className="text-center">
					{t('profile.offlineHint')}
				</Text>
			)}
			<UnsavedChangesGuard hasChanges={isDirty && !isSubmitSuccessful} />
		</View>
	);
}
