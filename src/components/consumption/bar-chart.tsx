import { scaleLinear } from 'd3-scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';

import type { Commodity } from '@/src/api/generated';
import type { CalendarDate } from '@/src/domain/calendar';
import { type ChartBar, getBarVariant, type SeriesUnit } from '@/src/domain/consumption-series';
import { useFormatters } from '@/src/hooks/use-language';
import { useColors } from '@/src/theme/theme-context';
import { fontFamilies } from '@/src/theme/typography';

import { BarMark } from './bar-mark';
import { MonthColumns } from './month-columns';

export const AVERAGE_LINE_PROPS = { strokeWidth: 1.5, strokeDasharray: [4, 3] };

const PLOT_HEIGHT = 148;
/** Room for half of the top and the bottom tick label. */
const PLOT_PADDING = 8;
const TICK_COUNT = 3;
const TICK_FONT_SIZE = 11;
const TICK_CHARACTER_WIDTH = 6.5;
const TICK_LABEL_GAP = 6;
const ABBREVIATION_THRESHOLD = 10_000;
/** Fractions of a month's column. Last year's bar is narrower and offset to the left. */
const BAR_WIDTH_RATIO = 0.6;
const LAST_YEAR_WIDTH_RATIO = 0.32;
const LAST_YEAR_OFFSET_RATIO = 0.2;

function createValueScale(bars: readonly ChartBar[]) {
	const values = bars.flatMap((bar) => [bar.entry?.value ?? 0, bar.lastYear?.value ?? 0]);
	const minimum = Math.min(0, ...values);
	const maximum = Math.max(0, ...values);

	return scaleLinear([PLOT_HEIGHT - PLOT_PADDING, PLOT_PADDING]).domain([
		minimum,
		minimum === maximum ? 100 : maximum,
	]);
}

type BarChartProps = {
	bars: readonly ChartBar[];
	average: number | null;
	unit: SeriesUnit;
	commodity: Commodity;
	selectedMonth: CalendarDate;
	onSelectMonth: (month: CalendarDate) => void;
};

export function BarChart({
	bars,
	average,
	unit,
	commodity,
	selectedMonth,
	onSelectMonth,
}: BarChartProps) {
	const { t } = useTranslation();
	const { formatQuantity } = useFormatters();
	const colors = useColors();
	const [width, setWidth] = useState(0);

	const scale = createValueScale(bars);
	const divisor = unit === 'EUR' ? 100 : 1;
	const tickValues = scale.ticks(TICK_COUNT);
	const isAbbreviated = Math.max(...tickValues) / divisor >= ABBREVIATION_THRESHOLD;
	const ticks = tickValues.map((value) => ({
		y: scale(value),
		label:
			isAbbreviated && value !== 0
				? t('consumption.chart.thousands', {
						value: formatQuantity(value / divisor / 1000),
					})
				: formatQuantity(value / divisor),
	}));
	const axisWidth =
		Math.max(...ticks.map((tick) => tick.label.length)) * TICK_CHARACTER_WIDTH + TICK_LABEL_GAP;
	const baselineY = scale(0);
	const columnWidth = (width - axisWidth) / bars.length;
	const barWidth = columnWidth * BAR_WIDTH_RATIO;
	const lastYearOffset = bars.some((bar) => bar.lastYear)
		? columnWidth * LAST_YEAR_OFFSET_RATIO
		: 0;

	function renderBar({ month, entry, lastYear }: ChartBar, index: number) {
		const x = axisWidth + columnWidth * index + (columnWidth - barWidth + lastYearOffset) / 2;

		return (
			<G key={month}>
				{lastYear && (
					<BarMark
						variant={lastYear.value === 0 ? 'zero' : 'actual'}
						x={x - lastYearOffset}
						width={columnWidth * LAST_YEAR_WIDTH_RATIO}
						baselineY={baselineY}
						height={baselineY - scale(lastYear.value)}
						color={colors.border}
						isSelected
					/>
				)}
				<BarMark
					variant={getBarVariant(entry)}
					x={x}
					width={barWidth}
					baselineY={baselineY}
					height={baselineY - scale(entry?.value ?? 0)}
					color={colors[`${commodity}Fill`]}
					isSelected={month === selectedMonth}
				/>
			</G>
		);
	}

	return (
		<View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
			{width > 0 && (
				<View aria-hidden pointerEvents="none" className="absolute">
					<Svg width={width} height={PLOT_HEIGHT}>
						{ticks.map(({ y, label }) => (
							<G key={y}>
								<Line
									x1={axisWidth}
									x2={width}
									y1={y}
									y2={y}
									stroke={colors.border}
								/>
								<SvgText
									x={axisWidth - TICK_LABEL_GAP}
									y={y + TICK_FONT_SIZE / 3}
									textAnchor="end"
									fill={colors.muted}
									fontFamily={fontFamilies.regular}
									fontSize={TICK_FONT_SIZE}
								>
									{label}
								</SvgText>
							</G>
						))}
						{bars.map(renderBar)}
						{average !== null && (
							<Line
								{...AVERAGE_LINE_PROPS}
								x1={axisWidth}
								x2={width}
								y1={scale(average)}
								y2={scale(average)}
								stroke={colors.text}
							/>
						)}
					</Svg>
				</View>
			)}
			<View style={{ marginLeft: axisWidth }}>
				<MonthColumns
					bars={bars}
					unit={unit}
					commodity={commodity}
					selectedMonth={selectedMonth}
					onSelectMonth={onSelectMonth}
					plotHeight={PLOT_HEIGHT}
					columnWidth={columnWidth}
				/>
			</View>
		</View>
	);
}
