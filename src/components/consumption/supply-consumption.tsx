import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Reading, Supply } from '@/src/api/generated';
import { EmptyState } from '@/src/components/ui/empty-state';
import { SegmentedControl } from '@/src/components/ui/segmented-control';
import type { CalendarDate } from '@/src/domain/calendar';
import {
	getPageEndMonth,
	getSelectedMonth,
	type RangeLength,
} from '@/src/domain/consumption-range';
import { findMonth, type SeriesUnit } from '@/src/domain/consumption-series';
import { UNITS } from '@/src/domain/sites';
import { useSupplySeries } from '@/src/hooks/use-supply-series';

import { ChartCard } from './chart-card';
import { CompareMonths } from './compare-months';
import { ComparisonCard } from './comparison-card';
import { CostNotice } from './cost-notice';
import { SavingsCard } from './savings-card';
import { TimeBandsSection } from './time-bands-section';
import { YearToDateSection } from './year-to-date-section';

type SupplyConsumptionProps = {
	supply: Supply;
	readings: readonly Reading[];
	rangeLength: RangeLength;
	onChangeRangeLength: (rangeLength: RangeLength) => void;
};

/** The chart and the statistics of one supply, which all follow the selected month. */
export function SupplyConsumption({
	supply,
	readings,
	rangeLength,
	onChangeRangeLength,
}: SupplyConsumptionProps) {
	const { t } = useTranslation();
	const { commodity } = supply;
	const quantityUnit = UNITS[commodity];
	const [unit, setUnit] = useState<SeriesUnit>(quantityUnit);
	const [chosenMonth, setChosenMonth] = useState<CalendarDate | null>(null);
	const { readingSeries, series, bounds, hasBills, receivedAt, costGap } = useSupplySeries(
		readings,
		supply.id,
		unit
	);

	if (bounds === null) {
		if (unit === 'EUR' && costGap) return <CostNotice gap={costGap} />;
		return (
			<EmptyState
				icon={ChartColumn}
				title={t(`consumption.noReadings.${supply.status}.title`)}
				message={t(`consumption.noReadings.${supply.status}.message`)}
				action={
					hasBills
						? {
								label: t('consumption.noReadings.action'),
								onPress: () => setUnit('EUR'),
							}
						: undefined
				}
			/>
		);
	}

	const month = getSelectedMonth(series, bounds, chosenMonth, rangeLength);
	const unitSwitch = (hasBills || unit === 'EUR') && (
		<SegmentedControl<SeriesUnit>
			isCompact
			label={t('consumption.unitTabs')}
			segments={[
				{ value: quantityUnit, label: quantityUnit },
				{ value: 'EUR', label: t('consumption.euro') },
			]}
			value={unit}
			onChange={setUnit}
		/>
	);

	return (
		<>
			<ChartCard
				series={series}
				bounds={bounds}
				unit={unit}
				commodity={commodity}
				receivedAt={unit === 'EUR' ? null : receivedAt}
				selectedMonth={month}
				endMonth={getPageEndMonth(bounds, month, rangeLength)}
				rangeLength={rangeLength}
				onSelectMonth={setChosenMonth}
				onChangeRangeLength={onChangeRangeLength}
				unitSwitch={unitSwitch}
			/>
			{unit === 'EUR' && <CostNotice gap={costGap} />}
			<ComparisonCard series={series} month={month} unit={unit} />
			{unit !== 'EUR' && <SavingsCard series={readingSeries} month={month} unit={unit} />}
			<CompareMonths series={series} month={month} unit={unit} />
			<YearToDateSection series={series} month={month} unit={unit} commodity={commodity} />
			{unit === 'kWh' && (
				<TimeBandsSection reading={findMonth(readingSeries, month)?.reading} />
			)}
		</>
	);
}
