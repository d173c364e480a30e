import { clsx } from 'clsx';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '@/src/components/ui/card';
import { IconCircle } from '@/src/components/ui/icon';
import { PressableRow } from '@/src/components/ui/row';
import { Sheet } from '@/src/components/ui/sheet';
import { Text } from '@/src/components/ui/text';
import type { CalendarDate } from '@/src/domain/calendar';
import { getDefaultMonthPair, type MonthPair } from '@/src/domain/consumption-range';
import { findMonth, type Series, type SeriesUnit } from '@/src/domain/consumption-series';
import { compareMonths } from '@/src/domain/consumption-statistics';
import { useAnnouncement } from '@/src/hooks/use-announcement';
import { useIsTextLarge } from '@/src/hooks/use-is-text-large';
import { useFormatters } from '@/src/hooks/use-language';
import { useSeriesWording } from '@/src/hooks/use-series-wording';
import { capitalize } from '@/src/utils/formatters';

import { MonthGrid } from './month-grid';
import { PercentChange } from './percent-change';
import { getDirection } from './trend';

const FIELDS = ['month', 'baseMonth'] as const satisfies (keyof MonthPair)[];

type MonthPairPickerProps = { series: Series; unit: SeriesUnit; initialPair: MonthPair };

function MonthPairPicker({ series, unit, initialPair }: MonthPairPickerProps) {
	const { t } = useTranslation();
	const { formatDate } = useFormatters();
	const { formatFigure, formatValue } = useSeriesWording(unit);
	const [pair, setPair] = useState(initialPair);
	const [activeField, setActiveField] = useState<keyof MonthPair>('baseMonth');
	const isTextLarge = useIsTextLarge();
	const { difference, percentChange, isEstimated } = compareMonths(
		series,
		pair.month,
		pair.baseMonth
	);
	const summary =
		difference === null
			? null
			: t(`consumption.compare.${getDirection(difference)}`, {
					value: formatValue(Math.abs(difference)),
					month: formatDate(pair.baseMonth, 'monthYear'),
				});
	useAnnouncement(summary);

	return (
		<>
			<View role="tablist" className={clsx('gap-2', !isTextLarge && 'flex-row')}>
				{FIELDS.map((field) => {
					const entry = findMonth(series, pair[field]);
					const isActive = field === activeField;

					return (
						<Pressable
							key={field}
							role="tab"
							aria-selected={isActive}
							onPress={() => setActiveField(field)}
							className={clsx(
								'rounded-button border px-3 py-2.5 active:opacity-70',
								!isTextLarge && 'flex-1',
								isActive
									? 'border-accent bg-accent-soft'
									: 'border-border bg-surface'
							)}
						>
							<Text variant="caption" color={isActive ? 'accent' : 'muted'}>
								{t(`consumption.compare.${field}`)}
							</Text>
							<Text variant="heading">
								{capitalize(formatDate(pair[field], 'monthShortYear'))}
							</Text>
							<Text variant="caption">{entry && formatFigure(entry)}</Text>
						</Pressable>
					);
				})}
			</View>
			<MonthGrid
				key={activeField}
				label={t(`consumption.compare.${activeField}`)}
				selectableMonths={series
					.filter((entry) => !entry.isPartial)
					.map((entry) => entry.month)}
				value={pair[activeField]}
				onChange={(month) => setPair({ ...pair, [activeField]: month })}
			/>
			<Card accessible className="items-center gap-0.5 p-4">
				<PercentChange
					percent={percentChange}
					variant="subtitle"
					isEstimated={isEstimated}
				/>
				<Text className="text-center">{summary}</Text>
			</Card>
		</>
	);
}

type CompareMonthsProps = { series: Series; month: CalendarDate; unit: SeriesUnit };

/** A row that opens the two-month picker. Absent with fewer than two complete months. */
export function CompareMonths({ series, month, unit }: CompareMonthsProps) {
	const { t } = useTranslation();
	const [isOpen, setIsOpen] = useState(false);
	const initialPair = getDefaultMonthPair(series, month);
	if (initialPair === null) return null;

	return (
		<>
			<Card>
				<PressableRow
					title={t('consumption.compare.title')}
					leading={<IconCircle icon={ArrowLeftRight} tone="neutral" />}
					onPress={() => setIsOpen(true)}
				/>
			</Card>
			<Sheet
				title={t('consumption.compare.title')}
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
			>
				<MonthPairPicker series={series} unit={unit} initialPair={initialPair} />
			</Sheet>
		</>
	);
}
