import { useTranslation } from 'react-i18next';

import { SupplyDetails } from '@/src/components/supplies/supply-details';
import { SupplyScreen } from '@/src/components/supplies/supply-screen';

export default function SupplyDetailScreen() {
	const { t } = useTranslation();

	return (
		<SupplyScreen title={t('supplies.detail.title')}>
			{(supply, selfReadings) => (
				<SupplyDetails supply={supply} selfReadings={selfReadings} />
			)}
		</SupplyScreen>
	);
}
