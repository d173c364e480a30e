import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/src/components/ui/text';
import type { CalendarDate } from '@/src/domain/calendar';
import type { MonthlyValue, SeriesUnit } from '@/src/domain/consumption-series';
import { useFormatters } from '@/src/hooks/use-language';
import { useSeriesWording } from '@/src/hooks/use-series-wording';
import { capitalize } from '@/src/utils/formatters';

/** A longer number would wrap on a narrow phone, and move the chart under a dragging finger. */
const MAX_LARGE_LENGTHS: Record<SeriesUnit, number> = { kWh: 6, Sm3: 6, EUR: 8 };

type MonthReadoutProps = {
	month: CalendarDate;
	entry: MonthlyValue | undefined;
	unit: SeriesUnit;
	action: ReactNode;
};

/** The selected month and its value, above the chart. */
export function MonthReadout({ month, entry, unit, action }: MonthReadoutProps) {
	const { formatDate, formatMoney, formatQuantity } = useFormatters();
	const { markEstimate, missingLabel, partialLabel } = useSeriesWording(unit);
	const monthName = capitalize(formatDate(month, 'monthYear'));
	const caption = entry?.isPartial ? `${monthName} · ${partialLabel}` : monthName;
	const number = entry && (unit === 'EUR' ? formatMoney : formatQuantity)(entry.value);

	return (
		<View className="gap-0.5 pb-1">
			<Text variant="caption" color="muted">
				{markEstimate(caption, entry?.isEstimated ?? false)}
			</Text>
			<View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
				{number === undefined ? (
					<Text variant="heading" color="muted">
						{missingLabel}
					</Text>
				) : (
					<View accessible className="flex-row items-baseline gap-1">
						<Text
							variant={number.length > MAX_LARGE_LENGTHS[unit] ? 'subtitle' : 'title'}
						>
							{number}
						</Text>
						{unit !== 'EUR' && (
							<Text variant="caption" color="muted">
								{unit}
							</Text>
						)}
					</View>
				)}
				{action}
			</View>
		</View>
	);
}
