import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { Commodity } from '@/src/api/generated';
import { Text } from '@/src/components/ui/text';
import {
	type BarVariant,
	type ChartBar,
	getBarVariant,
	type SeriesUnit,
} from '@/src/domain/consumption-series';
import type { Figure } from '@/src/domain/consumption-statistics';
import { useFormatters } from '@/src/hooks/use-language';
import { useSeriesWording } from '@/src/hooks/use-series-wording';
import { useToday } from '@/src/hooks/use-today';
import { useColors } from '@/src/theme/theme-context';
import { capitalize } from '@/src/utils/formatters';

import { AVERAGE_LINE_PROPS } from './bar-chart';
import { BarMark } from './bar-mark';

const SWATCH_SIZE = 12;

function LegendItem({ label, children }: PropsWithChildren<{ label: string }>) {
	return (
		<View className="shrink flex-row items-center gap-1.5">
			<View aria-hidden>
				<Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
					{children}
				</Svg>
			</View>
			<Text variant="footnote" weight="regular" color="muted" className="shrink">
				{label}
			</Text>
		</View>
	);
}

function BarItem({ label, ...mark }: { label: string; variant: BarVariant; color: string }) {
	return (
		<LegendItem label={label}>
			<BarMark
				{...mark}
				x={0}
				width={SWATCH_SIZE}
				baselineY={SWATCH_SIZE}
				height={SWATCH_SIZE}
				isSelected
			/>
		</LegendItem>
	);
}

type ChartLegendProps = {
	bars: readonly ChartBar[];
	average: Figure | null;
	unit: SeriesUnit;
	commodity: Commodity;
	receivedAt: Date | null;
};

/** States the average, and explains only the marks that the chart shows. */
export function ChartLegend({ bars, average, unit, commodity, receivedAt }: ChartLegendProps) {
	const { t } = useTranslation();
	const { formatInstant } = useFormatters();
	const today = useToday();
	const { formatFigure } = useSeriesWording(unit);
	const colors = useColors();
	const color = colors[`${commodity}Fill`];
	const variants = bars.map((bar) => getBarVariant(bar.entry));

	return (
		<View className="gap-1.5 pt-2">
			<View className="flex-row flex-wrap-reverse justify-between gap-x-3 gap-y-1.5">
				{average && (
					<LegendItem
						label={t('consumption.chart.average', { value: formatFigure(average) })}
					>
						<Line
							{...AVERAGE_LINE_PROPS}
							x2={SWATCH_SIZE}
							y1={SWATCH_SIZE / 2}
							y2={SWATCH_SIZE / 2}
							stroke={colors.text}
						/>
					</LegendItem>
				)}
				{receivedAt && (
					<Text variant="footnote" weight="regular" color="muted">
						{t('common.updatedAt', { time: formatInstant(receivedAt, today) })}
					</Text>
				)}
			</View>
			<View className="flex-row flex-wrap gap-x-3 gap-y-1.5">
				{bars.some((bar) => bar.lastYear) && (
					<BarItem
						label={t('consumption.chart.lastYear')}
						variant="actual"
						color={colors.border}
					/>
				)}
				{variants.includes('estimated') && (
					<BarItem
						label={capitalize(t('consumption.chart.estimated'))}
						variant="estimated"
						color={color}
					/>
				)}
				{variants.includes('partial') && (
					<BarItem
						label={capitalize(t('consumption.chart.partial'))}
						variant="partial"
						color={color}
					/>
				)}
			</View>
		</View>
	);
}
