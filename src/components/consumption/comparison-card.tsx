import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/card';
import { Text } from '@/src/components/ui/text';
import type { CalendarDate } from '@/src/domain/calendar';
import { findMonth, type Series, type SeriesUnit } from '@/src/domain/consumption-series';
import {
	type Comparison,
	compareWithLastYear,
	compareWithPreviousMonth,
} from '@/src/domain/consumption-statistics';
import { useIsTextLarge } from '@/src/hooks/use-is-text-large';
import { useFormatters } from '@/src/hooks/use-language';
import { useSeriesWording } from '@/src/hooks/use-series-wording';

import { PercentChange } from './percent-change';

type ComparisonColumnProps = { series: Series; comparison: Comparison; unit: SeriesUnit };

function ComparisonColumn({ series, comparison, unit }: ComparisonColumnProps) {
	const { t } = useTranslation();
	const { formatDate } = useFormatters();
	const { formatFigure, missingLabel, partialLabel } = useSeriesWording(unit);
	const isTextLarge = useIsTextLarge();
	const { baseMonth, base, percentChange, isEstimated } = comparison;
	const absenceLabel = findMonth(series, baseMonth) ? partialLabel : missingLabel;

	return (
		<View accessible className={clsx('gap-0.5', !isTextLarge && 'flex-1')}>
			<Text variant="caption" color="muted">
				{t('consumption.versus', { month: formatDate(baseMonth, 'monthYear') })}
			</Text>
			<PercentChange percent={percentChange} variant="subtitle" isEstimated={isEstimated} />
			<Text variant="caption" color="muted">
				{base ? formatFigure(base) : absenceLabel}
			</Text>
		</View>
	);
}

type ComparisonCardProps = { series: Series; month: CalendarDate; unit: SeriesUnit };

export function ComparisonCard({ series, month, unit }: ComparisonCardProps) {
	const isTextLarge = useIsTextLarge();

	return (
		<Card className={clsx('gap-x-2 gap-y-4 px-4 py-3.5', !isTextLarge && 'flex-row')}>
			<ComparisonColumn
				series={series}
				comparison={compareWithLastYear(series, month)}
				unit={unit}
			/>
			<ComparisonColumn
				series={series}
				comparison={compareWithPreviousMonth(series, month)}
				unit={unit}
			/>
		</Card>
	);
}
