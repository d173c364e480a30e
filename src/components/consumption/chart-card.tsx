import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Commodity } from '@/src/api/generated';
import { Card } from '@/src/components/ui/card';
import type { CalendarDate } from '@/src/domain/calendar';
import {
	getDefaultMonth,
	getMonthRange,
	type MonthBounds,
	type RangeLength,
} from '@/src/domain/consumption-range';
import {
	buildChartBars,
	findMonth,
	type Series,
	type SeriesUnit,
} from '@/src/domain/consumption-series';
import { calculateAverage } from '@/src/domain/consumption-statistics';

import { BarChart } from './bar-chart';
import { ChartLegend } from './chart-legend';
import { MonthReadout } from './month-readout';
import { RangeControls } from './range-controls';

type ChartCardProps = {
	series: Series;
	bounds: MonthBounds;
	unit: SeriesUnit;
	commodity: Commodity;
	receivedAt: Date | null;
	selectedMonth: CalendarDate;
	/** The last month of the page. While it stays the same, a selection rebuilds no bar. */
	endMonth: CalendarDate;
	rangeLength: RangeLength;
	onSelectMonth: (month: CalendarDate) => void;
	onChangeRangeLength: (rangeLength: RangeLength) => void;
	unitSwitch: ReactNode;
};

export function ChartCard({
	series,
	bounds,
	unit,
	commodity,
	receivedAt,
	selectedMonth,
	endMonth,
	rangeLength,
	onSelectMonth,
	onChangeRangeLength,
	unitSwitch,
}: ChartCardProps) {
	const range = getMonthRange(bounds, endMonth, rangeLength);
	const bars = buildChartBars(series, range.months);
	const average = calculateAverage(series, range.months);

	return (
		<Card>
			<View className="gap-1 px-4 pb-3 pt-4">
				<MonthReadout
					month={selectedMonth}
					entry={findMonth(series, selectedMonth)}
					unit={unit}
					action={unitSwitch}
				/>
				<BarChart
					bars={bars}
					average={average?.value ?? null}
					unit={unit}
					commodity={commodity}
					selectedMonth={selectedMonth}
					onSelectMonth={onSelectMonth}
				/>
				<ChartLegend
					bars={bars}
					average={average}
					unit={unit}
					commodity={commodity}
					receivedAt={receivedAt}
				/>
			</View>
			<RangeControls
				range={range}
				rangeLength={rangeLength}
				onChangeRangeLength={onChangeRangeLength}
				onOpenPage={(month) => onSelectMonth(getDefaultMonth(series, month, rangeLength))}
			/>
		</Card>
	);
}
