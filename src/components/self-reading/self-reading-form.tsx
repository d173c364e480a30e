import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SelfReading, Supply } from '@/src/api/generated';
import { SubmitButton } from '@/src/components/forms/submit-button';
import { UnsavedChangesGuard } from '@/src/components/forms/unsaved-changes-guard';
import { Button } from '@/src/components/ui/button';
import { Card } from '@/src/components/ui/card';
import { ConfirmDialog } from '@/src/components/ui/dialog';
import { Text } from '@/src/components/ui/text';
import type { CalendarDate } from '@/src/domain/calendar';
import { formatMeterValue, type MeterValue } from '@/src/domain/self-reading';
import { useFormatters } from '@/src/hooks/use-language';
import { useSelfReadingForm } from '@/src/hooks/use-self-reading-form';
import { useToday } from '@/src/hooks/use-today';
import { showToast } from '@/src/store/toast-store';

import { MeterField } from './meter-field';

type SelfReadingFormProps = {
	supply: Supply;
	deadline: CalendarDate;
	lastKnown: MeterValue | undefined;
	/** The self reading that this form corrects. */
	current: SelfReading | undefined;
	onClose: () => void;
};

export function SelfReadingForm({
	supply,
	deadline,
	lastKnown,
	current,
	onClose,
}: SelfReadingFormProps) {
	const { t } = useTranslation();
	const { formatDay } = useFormatters();
	const today = useToday();
	const defaultDigits = String(current?.value ?? '');
	const { form, isConfirming, confirmValue, cancelConfirmation } = useSelfReadingForm({
		supply,
		lastKnown,
		defaultDigits,
		onSent: () => {
			showToast(t('supplies.selfReading.sentToast'));
			onClose();
		},
	});
	const digits = useWatch({ control: form.control, name: 'value' });
	const value = Number(digits);

	return (
		<Card className="gap-4 p-4">
			<View className="gap-1">
				<Text role="heading" aria-level={2} variant="heading">
					{t('supplies.selfReading.status.open', { to: formatDay(deadline, today) })}
				</Text>
				<Text variant="caption" color="muted">
					{t('supplies.selfReading.instructions')}
				</Text>
			</View>
			<MeterField form={form} supply={supply} lastKnown={lastKnown} />
			<View className="gap-1">
				<SubmitButton form={form} label={t('supplies.selfReading.send')} />
				{current && <Button variant="text" label={t('common.cancel')} onPress={onClose} />}
			</View>
			<ConfirmDialog
				isOpen={isConfirming}
				icon={TriangleAlert}
				title={t('supplies.selfReading.confirm.title', {
					value: formatMeterValue(supply, value),
				})}
				message={t('supplies.selfReading.confirm.message', {
					quantity: formatMeterValue(supply, value - (lastKnown?.value ?? 0)),
				})}
				confirmLabel={t('supplies.selfReading.confirm.send')}
				cancelLabel={t('supplies.selfReading.confirm.review')}
				onConfirm={() => confirmValue(value)}
				onCancel={cancelConfirmation}
			/>
			<UnsavedChangesGuard hasChanges={digits !== defaultDigits} />
		</Card>
	);
}
