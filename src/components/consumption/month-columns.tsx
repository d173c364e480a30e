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

type MonthColumnsProps = {
	bars: readonly ChartBar[];
	unit: SeriesUnit;
	commodity: Commodity;
	selectedMonth: CalendarDate;
	onSelectMonth: (month: CalendarDate) => void;
	plotHeight: number;
	columnWidth: number;
};

/** The chart's month axis and its controls: one labelled button over each bar, and a drag across. */
export function MonthColumns({
	bars,
	unit,
	commodity,
	selectedMonth,
	onSelectMonth,
	plotHeight,
	columnWidth,
}: MonthColumnsProps) {
	const { t } = useTranslation();
	const { formatDate } = useFormatters();
	const { formatValue, missingLabel, partialLabel } = useSeriesWording(unit);
	const colors = useColors();
	const nameStyle = columnWidth < MIN_SHORT_NAME_WIDTH ? 'monthInitial' : 'monthShort';

	function selectBar(bar: ChartBar | undefined) {
		if (bar === undefined || bar.month === selectedMonth) return;
		playSelectionHaptic();
		onSelectMonth(bar.month);
	}

	function describeBar({ month, entry, lastYear }: ChartBar): string {
		const details = [
			entry ? formatValue(entry.value) : missingLabel,
			entry?.isEstimated && t('consumption.chart.estimated'),
			entry?.isPartial && partialLabel,
			lastYear &&
				t('consumption.chart.lastYearValue', { value: formatValue(lastYear.value) }),
			lastYear?.isEstimated && t('consumption.chart.estimated'),
		];
		return `${formatDate(month, 'monthYear')}: ${details.filter(Boolean).join(', ')}`;
	}

	const dragGesture = usePanGesture({
		activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
		failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
		runOnJS: true,
		onUpdate: (event) => selectBar(bars[Math.floor(event.x / columnWidth)]),
	});

	const columns = bars.map((bar, index) => ({
		bar,
		description: describeBar(bar),
		name: capitalize(formatDate(bar.month, nameStyle)),
		// The first column names its year unless January's label would touch it.
		hasYear: isJanuary(bar) || (index === 0 && !isJanuary(bars[1])),
	}));

	return (
		<GestureDetector gesture={dragGesture} touchAction="pan-y">
			<View
				role="radiogroup"
				aria-label={t('consumption.chart.label')}
				collapsable={false}
				className="flex-row"
			>
				{columns.map(({ bar, description, name, hasYear }) => {
					const isSelected = bar.month === selectedMonth;

					return (
						<Pressable
							key={bar.month}
							role="radio"
							aria-label={description}
							aria-checked={isSelected}
							onPress={() => selectBar(bar)}
							style={{ flex: 1, paddingTop: plotHeight - 2, alignItems: 'center' }}
						>
							<View
								className="w-full max-w-10 rounded-full py-0.5"
								style={{
									backgroundColor:
										colors[
											isSelected ? (`${commodity}Soft` as const) : 'surface'
										],
								}}
							>
								<Text
									variant="footnote"
									weight={isSelected ? 'bold' : 'regular'}
									color={isSelected ? commodity : 'muted'}
									maxFontSizeMultiplier={MAX_FONT_SCALE}
									className="text-center"
								>
									{name}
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
									{getYear(bar.month)}
								</Text>
							)}
						</Pressable>
					);
				})}
			</View>
		</GestureDetector>
	);
}
