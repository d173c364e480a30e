import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import type { Commodity } from '@/src/api/generated';
import { Text } from '@/src/components/ui/text';
import { type CalendarDate, getYear } from '@/src/domain/calendar';
import type { ChartBar, SeriesUnit } from '@/src/domain/consumption-series';
import { useFormatters } from '@/src/hooks/use-language';
import { useSeriesWording } from '@/src/hooks/use-series-wording';
import { playSelectionHaptic } from '@/src/services/haptics';
import { useColors } from '@/src/theme/theme-context';
import { capitalize } from '@/src/utils/formatters';

/** A drag selects once it moves this far sideways, and yields to scrolling if it first moves vertically. */
const DRAG_THRESHOLD = 8;
/** A narrower column shows the month's initial. */
const MIN_SHORT_NAME_WIDTH = 34;
/** Twelve labels share the chart's width. The selected month is repeated above at full size. */
const MAX_FONT_SCALE = 1.15;

function isJanuary(bar: ChartBar | undefined): boolean {
	return bar?.month.endsWith('-01-01') ?? false;
}

type ColumnProps = {
	unit: SeriesUnit;
	commodity: Commodity;
	plotHeight: number;
	columnWidth: number;
	onSelectMonth: (month: CalendarDate) => void;
};

type MonthColumnProps = ColumnProps & { bar: ChartBar; isSelected: boolean; hasYear: boolean };

function MonthColumn({
	bar: { month, entry, lastYear },
	isSelected,
	hasYear,
	unit,
	commodity,
	plotHeight,
	columnWidth,
	onSelectMonth,
}: MonthColumnProps) {
	const { t } = useTranslation();
	const { formatDate } = useFormatters();
	const { formatValue, missingLabel, partialLabel } = useSeriesWording(unit);
	const colors = useColors();
	const nameStyle = columnWidth < MIN_SHORT_NAME_WIDTH ? 'monthInitial' : 'monthShort';
	const details = [
		entry ? formatValue(entry.value) : missingLabel,
		entry?.isEstimated && t('consumption.chart.estimated'),
		entry?.isPartial && partialLabel,
		lastYear && t('consumption.chart.lastYearValue', { value: formatValue(lastYear.value) }),
		lastYear?.isEstimated && t('consumption.chart.estimated'),
	];

	return (
		<Pressable
			role="radio"
			aria-label={`${formatDate(month, 'monthYear')}: ${details.filter(Boolean).join(', ')}`}
			aria-checked={isSelected}
			onPress={() => !isSelected && onSelectMonth(month)}
			style={{ flex: 1, paddingTop: plotHeight - 2, alignItems: 'center' }}
		>
			<View
				className="w-full max-w-10 rounded-full py-0.5"
				style={{
					backgroundColor: isSelected ? colors[`${commodity}Soft`] : colors.surface,
				}}
			>
				<Text
					variant="footnote"
					weight={isSelected ? 'bold' : 'regular'}
					color={isSelected ? commodity : 'muted'}
					maxFontSizeMultiplier={MAX_FONT_SCALE}
					className="text-center"
				>
					{capitalize(formatDate(month, nameStyle))}
				</Text>
			</View>
			{hasYear && (
				<Text
					variant="footnote"
					color="muted"
					maxFontSizeMultiplier={MAX_FONT_SCALE}
					className="w-9 text-center"
					style={{ fontSize: 10 }}
				>
					{getYear(month)}
				</Text>
			)}
		</Pressable>
	);
}

type MonthColumnsProps = ColumnProps & { bars: readonly ChartBar[]; selectedMonth: CalendarDate };

/** The chart's month axis and its controls: one labelled button over each bar, and a drag across. */
export function MonthColumns({ bars, selectedMonth, onSelectMonth, ...column }: MonthColumnsProps) {
	const { t } = useTranslation();

	function selectMonth(month: CalendarDate) {
		playSelectionHaptic();
		onSelectMonth(month);
	}

	const dragGesture = usePanGesture({
		activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
		failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
		runOnJS: true,
		onUpdate: (event) => {
			const bar = bars[Math.floor(event.x / column.columnWidth)];
			if (bar && bar.month !== selectedMonth) selectMonth(bar.month);
		},
	});

	return (
		<GestureDetector gesture={dragGesture}>
			<View
				role="radiogroup"
				aria-label={t('consumption.chart.label')}
				collapsable={false}
				className="flex-row"
			>
				{bars.map((bar, index) => (
					<MonthColumn
						key={bar.month}
						{...column}
						bar={bar}
						isSelected={bar.month === selectedMonth}
						// The first column names its year unless January's label would touch it.
						hasYear={isJanuary(bar) || (index === 0 && !isJanuary(bars[1]))}
						onSelectMonth={selectMonth}
					/>
				))}
			</View>
		</GestureDetector>
	);
}
