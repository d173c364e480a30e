import { clsx } from 'clsx';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/src/components/ui/button';
import { Card } from '@/src/components/ui/card';
import { Text } from '@/src/components/ui/text';
import { type CalendarDate, getYear } from '@/src/domain/calendar';
import { listMonths } from '@/src/domain/consumption-series';
import { useIsTextLarge } from '@/src/hooks/use-is-text-large';
import { useFormatters } from '@/src/hooks/use-language';
import { playSelectionHaptic } from '@/src/services/haptics';
import { capitalize } from '@/src/utils/formatters';

type MonthGridProps = {
	label: string;
	selectableMonths: readonly CalendarDate[];
	value: CalendarDate;
	onChange: (month: CalendarDate) => void;
};

/** Picks a month from one year at a time, starting on the year of `value`. */
export function MonthGrid({ label, selectableMonths, value, onChange }: MonthGridProps) {
	const { t } = useTranslation();
	const { formatDate } = useFormatters();
	const [year, setYear] = useState(getYear(value));
	const isTextLarge = useIsTextLarge();
	const years = selectableMonths.map(getYear);

	function selectMonth(month: CalendarDate) {
		playSelectionHaptic();
		onChange(month);
	}

	return (
		<Card className="p-2">
			<View className="flex-row items-center justify-between">
				<IconButton
					icon={ChevronLeft}
					label={t('consumption.compare.previousYear')}
					isDisabled={year <= Math.min(...years)}
					onPress={() => setYear(year - 1)}
				/>
				<Text variant="heading">{year}</Text>
				<IconButton
					icon={ChevronRight}
					label={t('consumption.compare.nextYear')}
					isDisabled={year >= Math.max(...years)}
					onPress={() => setYear(year + 1)}
				/>
			</View>
			<View role="radiogroup" aria-label={label} className="flex-row flex-wrap">
				{listMonths(`${year}-12-01`, 12).map((month) => {
					const isSelected = month === value;
					const isDisabled = !selectableMonths.includes(month);

					return (
						<Pressable
							key={month}
							role="radio"
							aria-label={formatDate(month, 'monthYear')}
							aria-checked={isSelected}
							disabled={isDisabled}
							onPress={() => selectMonth(month)}
							className={clsx(
								'min-h-11 items-center justify-center rounded-input active:opacity-70',
								isTextLarge ? 'w-1/3' : 'w-1/4',
								isSelected ? 'bg-accent' : 'bg-surface',
								isDisabled && 'opacity-30'
							)}
						>
							<Text weight="medium" color={isSelected ? 'onAccent' : 'text'}>
								{capitalize(formatDate(month, 'monthShort'))}
							</Text>
						</Pressable>
					);
				})}
			</View>
		</Card>
	);
}
