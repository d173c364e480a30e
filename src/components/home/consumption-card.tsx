import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Supply, Unit } from '@/src/api/generated';
import { PercentChange } from '@/src/components/consumption/percent-change';
import { COMMODITY_ICONS } from '@/src/components/supplies/commodity-icon';
import { PressableCard } from '@/src/components/ui/card';
import { Icon } from '@/src/components/ui/icon';
import { Text } from '@/src/components/ui/text';
import { addMonths, getMonthStart } from '@/src/domain/calendar';
import {
	findLatestCompleteMonth,
	type MonthlyValue,
	type Series,
} from '@/src/domain/consumption-series';
import { compareWithPreviousMonth } from '@/src/domain/consumption-statistics';
import { UNITS } from '@/src/domain/sites';
import { useFormatters } from '@/src/hooks/use-language';
import { useSeriesWording } from '@/src/hooks/use-series-wording';
import { useToday } from '@/src/hooks/use-today';
import { useColors } from '@/src/theme/theme-context';
import { capitalize } from '@/src/utils/formatters';

import { MiniChart } from './mini-chart';

/** The longest quantity that fits a card at title size on a 320-point phone: "12,345". */
const MAX_LARGE_QUANTITY_LENGTH = 6;

function CardHeader({ supply, showsPointCode }: { supply: Supply; showsPointCode: boolean }) {
	const { t } = useTranslation();
	const colors = useColors();
	const { commodity } = supply;

	return (
		<LinearGradient
			colors={[colors[`${commodity}Soft`], colors.surface]}
			start={{ x: 0.2, y: 0 }}
			end={{ x: 1, y: 1 }}
		>
			<View className="py-3 pl-3.5 pr-2">
				<View className="flex-row items-center gap-1.5">
					<Icon icon={COMMODITY_ICONS[commodity]} color={commodity} size={16} />
					<Text weight="semibold" color={commodity} className="flex-1">
						{t(`common.commodity.${commodity}`)}
					</Text>
				</View>
				{showsPointCode && (
					<Text variant="footnote" color="muted">
						{supply.pointCode}
					</Text>
				)}
			</View>
		</LinearGradient>
	);
}

type MonthFiguresProps = { series: Series; entry: MonthlyValue; unit: Unit };

function MonthFigures({ series, entry, unit }: MonthFiguresProps) {
	const { t } = useTranslation();
	const { formatDate, formatQuantity } = useFormatters();
	const { markEstimate } = useSeriesWording(unit);
	const today = useToday();
	const change = compareWithPreviousMonth(series, entry.month);
	const quantity = formatQuantity(entry.value);
	const isWithinYear = entry.month > addMonths(today, -12);
	const month = capitalize(formatDate(entry.month, isWithinYear ? 'month' : 'monthShortYear'));
	const monthLabel = entry.isPartial ? `${month} · ${t('consumption.chart.partial')}` : month;
	const baseLabel = t('consumption.versus', {
		month: formatDate(change.baseMonth, 'monthShort'),
	});

	return (
		<View>
			<Text variant="caption" color="muted">
				{markEstimate(monthLabel, entry.isEstimated)}
			</Text>
			<View className="flex-row flex-wrap items-baseline gap-x-1">
				<Text
					variant={quantity.length > MAX_LARGE_QUANTITY_LENGTH ? 'subtitle' : 'title'}
					weight="bold"
				>
					{quantity}
				</Text>
				<Text variant="caption" color="muted">
					{unit}
				</Text>
			</View>
			<View className="flex-row flex-wrap items-center gap-x-1">
				<PercentChange percent={change.percentChange} />
				<Text variant="caption" color="muted">
					{markEstimate(baseLabel, change.isEstimated && !entry.isEstimated)}
				</Text>
			</View>
		</View>
	);
}

type ConsumptionCardProps = {
	supply: Supply;
	series: Series;
	/** Puts the chart beside the figures rather than below them. */
	isWide: boolean;
	showsPointCode: boolean;
};

/** Shows the latest complete month, or the partial one of a supply that has no other yet. */
export function ConsumptionCard({ supply, series, isWide, showsPointCode }: ConsumptionCardProps) {
	const { t } = useTranslation();
	const today = useToday();
	const entry = findLatestCompleteMonth(series) ?? series.at(-1);

	return (
		<PressableCard
			className="grow"
			onPress={() => router.navigate(`/consumption?supplyId=${supply.id}`)}
		>
			<CardHeader supply={supply} showsPointCode={showsPointCode} />
			<View
				className={clsx(
					'grow justify-between gap-3 px-3.5 pb-3 pt-2',
					isWide && 'flex-row items-end'
				)}
			>
				<View className={clsx(isWide && 'flex-1')}>
					{entry ? (
						<MonthFigures
							series={series}
							entry={entry}
							unit={UNITS[supply.commodity]}
						/>
					) : (
						<>
							<Text weight="medium">{t('home.consumption.noReadings')}</Text>
							<Text variant="caption" color="muted">
								{t('home.consumption.noReadingsHint')}
							</Text>
						</>
					)}
				</View>
				<View className={clsx(isWide && 'flex-1')}>
					<MiniChart
						commodity={supply.commodity}
						series={series}
						endMonth={entry?.month ?? addMonths(getMonthStart(today), -1)}
						height={isWide ? 54 : 40}
					/>
				</View>
			</View>
		</PressableCard>
	);
}
