import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SelfReading, Supply } from '@/src/api/generated';
import { Badge } from '@/src/components/ui/badge';
import { RowGroup } from '@/src/components/ui/card';
import { Section } from '@/src/components/ui/section';
import { Text } from '@/src/components/ui/text';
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
					<View
						key={index}
						accessible
						className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 px-4 py-3"
					>
						<View className="shrink">
							<Text weight="medium">{formatMeterValue(supply, value)}</Text>
							{date !== null && (
								<Text variant="caption" color="muted">
									{formatDate(date)}
								</Text>
							)}
						</View>
						<Badge
							label={t(`supplies.selfReading.history.${status}`)}
							{...BADGE_APPEARANCES[status]}
						/>
					</View>
				))}
			</RowGroup>
		</Section>
	);
}
