import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Reading } from '@/src/api/generated';
import { Card } from '@/src/components/ui/card';
import { ProportionBar } from '@/src/components/ui/proportion-bar';
import { Section } from '@/src/components/ui/section';
import { Text } from '@/src/components/ui/text';
import { splitTimeBands, type TimeBand } from '@/src/domain/time-bands';
import { useFormatters } from '@/src/hooks/use-language';
import { useSeriesWording } from '@/src/hooks/use-series-wording';
import type { ColorName } from '@/src/theme/colors';
import { useColors } from '@/src/theme/theme-context';
import { capitalize } from '@/src/utils/formatters';

const LINE_CLASS_NAME = 'flex-row flex-wrap justify-between gap-x-3';
const BAND_COLORS: Record<TimeBand, ColorName> = {
	f1: 'accent',
	f2: 'electricityFill',
	f3: 'outline',
};

/** The F1, F2 and F3 split of `reading`. Absent when the reading does not carry it. */
export function TimeBandsSection({ reading }: { reading: Reading | undefined }) {
	const { t } = useTranslation();
	const { formatDate } = useFormatters();
	const { formatValue, markEstimate } = useSeriesWording('kWh');
	const colors = useColors();
	const shares = reading && splitTimeBands(reading);
	if (!reading || !shares) return null;

	return (
		<Section
			title={t('consumption.timeBands.title')}
			detail={markEstimate(
				capitalize(formatDate(reading.month, 'monthShortYear')),
				reading.source === 'estimated'
			)}
		>
			<Card className="gap-3 p-4">
				<ProportionBar
					segments={shares.map(({ band, quantity }) => ({
						weight: quantity,
						color: BAND_COLORS[band],
					}))}
				/>
				{shares.map(({ band, quantity, percent }) => (
					<View key={band} accessible className="flex-row gap-3">
						<View
							className="mt-1 h-3 w-3 rounded-full"
							style={{ backgroundColor: colors[BAND_COLORS[band]] }}
						/>
						<View className="flex-1">
							<View className={LINE_CLASS_NAME}>
								<Text weight="medium" className="shrink">
									{t(`consumption.timeBands.${band}.name`)}
								</Text>
								<Text weight="semibold">{`${percent}%`}</Text>
							</View>
							<View className={LINE_CLASS_NAME}>
								<Text variant="caption" color="muted" className="shrink">
									{t(`consumption.timeBands.${band}.hours`)}
								</Text>
								<Text variant="caption" color="muted">
									{formatValue(quantity)}
								</Text>
							</View>
						</View>
					</View>
				))}
				<Text variant="caption" color="muted" className="border-t border-border pt-3">
					{t('consumption.timeBands.explanation')}
				</Text>
			</Card>
		</Section>
	);
}
