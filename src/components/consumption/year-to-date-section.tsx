import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Commodity } from '@/src/api/generated';
import { Card } from '@/src/components/ui/card';
import { Section } from '@/src/components/ui/section';
import { Text } from '@/src/components/ui/text';
import { type CalendarDate, getYear } from '@/src/domain/calendar';
import type { Series, SeriesUnit } from '@/src/domain/consumption-series';
import { calculateYearToDate } from '@/src/domain/consumption-statistics';
import { useFormatters } from '@/src/hooks/use-language';
import { useSeriesWording } from '@/src/hooks/use-series-wording';
import type { ColorName } from '@/src/theme/colors';
import { useColors } from '@/src/theme/theme-context';
import { capitalize } from '@/src/utils/formatters';

import { PercentChange } from './percent-change';

type YearTotalProps = { year: number; total: string; fraction: number; color: ColorName };

function YearTotal({ year, total, fraction, color }: YearTotalProps) {
	const colors = useColors();

	return (
		<View accessible className="gap-1">
			<View className="flex-row flex-wrap justify-between gap-x-3">
				<Text color="muted">{year}</Text>
				<Text weight="medium">{total}</Text>
			</View>
			<View
				className="h-2.5 min-w-2.5 rounded-full"
				style={{ width: `${Math.max(0, fraction) * 100}%`, backgroundColor: colors[color] }}
			/>
		</View>
	);
}

type YearToDateSectionProps = {
	series: Series;
	month: CalendarDate;
	unit: SeriesUnit;
	commodity: Commodity;
};

/** January to `month` against the same months of the year before. Absent with nothing to compare. */
export function YearToDateSection({ series, month, unit, commodity }: YearToDateSectionProps) {
	const { t } = useTranslation();
	const { formatMonthRange } = useFormatters();
	const { formatValue } = useSeriesWording(unit);
	const yearToDate = calculateYearToDate(series, month);
	if (yearToDate === null) return null;

	const { total, lastYearTotal, percentChange, skippedMonthCount, isEstimated } = yearToDate;
	const year = getYear(month);
	const maximum = Math.max(total, lastYearTotal, Number.EPSILON);

	return (
		<Section
			title={t('consumption.yearToDate.title')}
			detail={capitalize(formatMonthRange(`${year}-01-01`, month))}
		>
			<Card className="gap-3 p-4">
				<View accessible>
					<PercentChange
						percent={percentChange}
						variant="subtitle"
						isEstimated={isEstimated}
					/>
					<Text variant="caption" color="muted">
						{t('consumption.yearToDate.base', { year: year - 1 })}
					</Text>
				</View>
				<YearTotal
					year={year}
					total={formatValue(total)}
					fraction={total / maximum}
					color={`${commodity}Fill`}
				/>
				<YearTotal
					year={year - 1}
					total={formatValue(lastYearTotal)}
					fraction={lastYearTotal / maximum}
					color="outline"
				/>
				{skippedMonthCount > 0 && (
					<Text variant="caption" color="muted">
						{t('consumption.yearToDate.skipped', { count: skippedMonthCount })}
					</Text>
				)}
			</Card>
		</Section>
	);
}
