import { useTranslation } from 'react-i18next';

import { MeterHistory } from '@/src/components/self-reading/meter-history';
import { SelfReadingCard } from '@/src/components/self-reading/self-reading-card';
import { SupplyScreen } from '@/src/components/supplies/supply-screen';

export default function SelfReadingScreen() {
	const { t } = useTranslation();

	return (
		<SupplyScreen title={t('supplies.selfReading.title')}>
			{(supply, selfReadings) => (
				<>
					<SelfReadingCard supply={supply} selfReadings={selfReadings} />
					<MeterHistory supply={supply} selfReadings={selfReadings} />
				</>
			)}
		</SupplyScreen>
	);
}
