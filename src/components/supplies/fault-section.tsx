import Phone from 'lucide-react-native/icons/phone';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { Commodity } from '@/src/api/generated';
import { Button } from '@/src/components/ui/button';
import { Card } from '@/src/components/ui/card';
import { Notice } from '@/src/components/ui/notice';
import { Section } from '@/src/components/ui/section';
import { Text } from '@/src/components/ui/text';
import { showToast } from '@/src/store/toast-store';

/** An Italian toll-free number, which is printed in groups of three digits. */
const TOLL_FREE_PATTERN = /^(80\d)(\d{3})(\d{3}|)$/;

export function FaultSection({ commodity, phone }: { commodity: Commodity; phone: string }) {
	const { t } = useTranslation();
	const printedPhone = phone.replace(TOLL_FREE_PATTERN, '$1 $2 $3').trim();

	function callDistributor() {
		Linking.openURL(`tel:${phone}`).catch(() =>
			showToast(t('supplies.faults.cannotCall', { phone: printedPhone }), 'error')
		);
	}

	return (
		<Section title={t('supplies.faults.title')}>
			<Card className="gap-3 p-4">
				{commodity === 'gas' && (
					<Notice
						icon={Wind}
						tone="warning"
						title={t('supplies.faults.gasSmell.title')}
						message={t('supplies.faults.gasSmell.message')}
					/>
				)}
				<Text variant="caption" color="muted">
					{t(`supplies.faults.${commodity}`)}
				</Text>
				<Button
					variant="secondary"
					icon={Phone}
					label={t('supplies.faults.call', { phone: printedPhone })}
					onPress={callDistributor}
				/>
			</Card>
		</Section>
	);
}
