import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Equal from 'lucide-react-native/icons/equal';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Leaf from 'lucide-react-native/icons/leaf';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Unit } from '@/src/api/generated';
import { Icon } from '@/src/components/ui/icon';
import { Text } from '@/src/components/ui/text';
import { addMonths, type CalendarDate } from '@/src/domain/calendar';
import { findMonth, type MonthlyReading, type Series } from '@/src/domain/consumption-series';
import { calculateSavings, type Figure, getFeedback } from '@/src/domain/consumption-statistics';
import { useFormatters } from '@/src/hooks/use-language';
import { useSeriesWording } from '@/src/hooks/use-series-wording';
import { useColors } from '@/src/theme/theme-context';
import { type Tone, tones } from '@/src/theme/tones';

function getOutcome(savings: Figure | null) {
	if (savings === null) return { key: 'noHistory', icon: Hourglass, tone: 'neutral' } as const;
	if (savings.value > 0) return { key: 'saved', icon: Leaf, tone: 'success' } as const;
	if (savings.value < 0) return { key: 'usedMore', icon: TrendingUp, tone: 'warning' } as const;
	return { key: 'same', icon: Equal, tone: 'neutral' } as const;
}

type TintedCardProps = {
	icon: LucideIcon;
	tone?: Tone;
	title: string;
	feedback?: string;
	caption: string;
};

function TintedCard({ icon, tone = 'neutral', title, feedback, caption }: TintedCardProps) {
	const colors = useColors();
	const { foreground, background } = tones[tone];

	return (
		<View
			accessible
			className="min-h-[90px] flex-row items-center gap-3 rounded-card px-4 py-3.5"
			style={{ backgroundColor: colors[background] }}
		>
			<Icon icon={icon} color={foreground} size={26} />
			<View className="flex-1">
				<Text variant="heading" color={tone === 'neutral' ? 'text' : foreground}>
					{title}
				</Text>
				{feedback !== undefined && <Text weight="medium">{feedback}</Text>}
				<Text variant="caption" color="muted">
					{caption}
				</Text>
			</View>
		</View>
	);
}

type SavingsCardProps = { series: Series<MonthlyReading>; month: CalendarDate; unit: Unit };

/** The savings against last year and the feedback, or why the month has neither. */
export function SavingsCard({ series, month, unit }: SavingsCardProps) {
	const { t } = useTranslation();
	const { formatDate } = useFormatters();
	const { formatValue, markEstimate } = useSeriesWording(unit);
	const entry = findMonth(series, month);

	if (entry === undefined) {
		return (
			<TintedCard
				icon={CalendarOff}
				title={t('consumption.savings.missingTitle', { month: formatDate(month, 'month') })}
				caption={t('consumption.savings.missingHint')}
			/>
		);
	}
	if (entry.isPartial) {
		const date = formatDate(entry.reading.coverageEndDate ?? month, 'dayMonth');
		return (
			<TintedCard
				icon={CalendarClock}
				title={t('consumption.savings.partialTitle', { date })}
				caption={t('consumption.savings.partialHint')}
			/>
		);
	}

	const savings = calculateSavings(series, month);
	const feedback = getFeedback(series, month);
	const { key, icon, tone } = getOutcome(savings);
	const title = t(`consumption.savings.${key}`, {
		quantity: formatValue(Math.abs(savings?.value ?? 0)),
	});
	const baseMonth = formatDate(feedback?.baseMonth ?? addMonths(month, -12), 'monthYear');
	const basis = savings ?? feedback;

	return (
		<TintedCard
			icon={icon}
			tone={tone}
			title={title}
			feedback={feedback ? t(`consumption.feedback.${feedback.trend}`) : undefined}
			caption={
				basis
					? markEstimate(
							t('consumption.savings.base', { month: baseMonth }),
							basis.isEstimated
						)
					: t('consumption.savings.noHistoryHint', { month: baseMonth })
			}
		/>
	);
}
