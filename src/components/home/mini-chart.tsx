import { useState } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { Commodity } from '@/src/api/generated';
import { BarMark } from '@/src/components/consumption/bar-mark';
import { Text } from '@/src/components/ui/text';
import type { CalendarDate } from '@/src/domain/calendar';
import { findMonth, getBarVariant, listMonths, type Series } from '@/src/domain/consumption-series';
import { useFormatters } from '@/src/hooks/use-language';
import { useColors } from '@/src/theme/theme-context';

const MONTH_COUNT = 6;
const BAR_GAP = 5;

type MiniChartProps = {
	commodity: Commodity;
	series: Series;
	endMonth: CalendarDate;
	height: number;
};

/** Six months at a glance. Screen readers skip it: the Consumption tab labels every bar. */
export function MiniChart({ commodity, series, endMonth, height }: MiniChartProps) {
	const colors = useColors();
	const { formatDate } = useFormatters();
	const [width, setWidth] = useState(0);
	const bars = listMonths(endMonth, MONTH_COUNT).map((month) => ({
		month,
		entry: findMonth(series, month),
	}));
	const maxValue = Math.max(...bars.map(({ entry }) => entry?.value ?? 0)) || 1;
	const barStep = (width + BAR_GAP) / MONTH_COUNT;

	return (
		<View
			aria-hidden
			className="gap-1"
			onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
		>
			<Svg width="100%" height={height}>
				{width > 0 &&
					bars.map(({ month, entry }, index) => (
						<BarMark
							key={month}
							variant={getBarVariant(entry)}
							x={index * barStep}
							width={barStep - BAR_GAP}
							baselineY={height}
							height={((entry?.value ?? 0) / maxValue) * height}
							color={colors[`${commodity}Fill`]}
							isSelected={entry?.month === endMonth}
						/>
					))}
			</Svg>
			<View className="flex-row" style={{ gap: BAR_GAP }}>
				{bars.map(({ month, entry }) => (
					<Text
						key={month}
						variant="footnote"
						color={entry?.month === endMonth ? 'text' : 'muted'}
						className="flex-1 text-center"
						style={{ fontSize: 11 }}
					>
						{formatDate(month, 'monthInitial')}
					</Text>
				))}
			</View>
		</View>
	);
}
