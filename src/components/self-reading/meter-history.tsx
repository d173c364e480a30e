import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import type { SelfReading, Supply } from '@/src/api/generated';
import { Badge } from '@/src/components/ui/badge';
import { RowGroup } from '@/src/components/ui/card';
import { Row } from '@/src/components/ui/row';
import { Section } from '@/src/components/ui/section';
import { formatMeterValue, listMeterHistory } from '@/src/domain/self-reading';
import { useFormatters } from '@/src/hooks/use-language';

const BADGE_APPEARANCES = {
	sent: { icon: Clock, tone: 'neutral' },
	accepted: { icon: Check, tone: 'success' },
	published: { tone: 'neutral' },
} as const;

type MeterHistoryProps = { supply: Supply; selfReadings: SelfReading[] };

export function MeterHistory({ supply, selfReadings }: MeterHistoryProps) {
	const { t } = useTranslation();
	const { formatDate } = useFormatters();
	const entries = listMeterHistory(supply, selfReadings);

	if (entries.length === 0) return null;

	return (
		<Section title={t('supplies.selfReading.history.title')}>
			<RowGroup>
				{entries.map(({ value, date, status }, index) => (
					<Row
						key={index}
						title={formatMeterValue(supply, value)}
						subtitle={date === null ? undefined : formatDate(date)}
						trailing={
							<Badge
								label={t(`supplies.selfReading.history.${status}`)}
								{...BADGE_APPEARANCES[status]}
							/>
						}
					/>
				))}
			</RowGroup>
		</Section>
	);
}
