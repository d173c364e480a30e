import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/src/components/ui/button';
import { SegmentedControl } from '@/src/components/ui/segmented-control';
import type { CalendarDate } from '@/src/domain/calendar';
import { type MonthRange, RANGE_LENGTHS, type RangeLength } from '@/src/domain/consumption-range';

type RangeControlsProps = {
	range: MonthRange;
	rangeLength: RangeLength;
	onChangeRangeLength: (rangeLength: RangeLength) => void;
	onOpenPage: (endMonth: CalendarDate) => void;
};

export function RangeControls({
	range: { earlierEndMonth, laterEndMonth },
	rangeLength,
	onChangeRangeLength,
	onOpenPage,
}: RangeControlsProps) {
	const { t } = useTranslation();

	return (
		<View className="flex-row items-center justify-between gap-1 border-t border-border p-2">
			<IconButton
				icon={ChevronLeft}
				label={t('consumption.earlierMonths')}
				isDisabled={earlierEndMonth === null}
				onPress={() => earlierEndMonth && onOpenPage(earlierEndMonth)}
			/>
			<View className="shrink">
				<SegmentedControl
					isCompact
					label={t('consumption.rangeTabs')}
					segments={RANGE_LENGTHS.map((length) => ({
						value: length,
						label: t('consumption.rangeLength', { length }),
					}))}
					value={rangeLength}
					onChange={onChangeRangeLength}
				/>
			</View>
			<IconButton
				icon={ChevronRight}
				label={t('consumption.laterMonths')}
				isDisabled={laterEndMonth === null}
				onPress={() => laterEndMonth && onOpenPage(laterEndMonth)}
			/>
		</View>
	);
}
