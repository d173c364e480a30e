import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Gauge from 'lucide-react-native/icons/gauge';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SelfReading, Supply } from '@/src/api/generated';
import { Button } from '@/src/components/ui/button';
import { Card } from '@/src/components/ui/card';
import { Notice } from '@/src/components/ui/notice';
import {
	findCurrentSelfReading,
	getLastKnownValue,
	getSelfReadingWindow,
} from '@/src/domain/self-reading';
import { useIsOnline } from '@/src/hooks/use-is-online';
import { useFormatters } from '@/src/hooks/use-language';
import { useToday } from '@/src/hooks/use-today';

import { MeterRegister } from './meter-register';
import { SelfReadingForm } from './self-reading-form';

type SelfReadingCardProps = { supply: Supply; selfReadings: SelfReading[] };

/** Shows the form, the value already sent, or why no reading can be sent today. */
export function SelfReadingCard({ supply, selfReadings }: SelfReadingCardProps) {
	const { t } = useTranslation();
	const { formatDay } = useFormatters();
	const today = useToday();
	const isOnline = useIsOnline();
	const [isCorrecting, setIsCorrecting] = useState(false);
	const readingWindow = getSelfReadingWindow(supply, today);
	const current = findCurrentSelfReading(supply, selfReadings);

	if (!readingWindow) {
		return (
			<Notice
				icon={Gauge}
				title={t('supplies.selfReading.notNeeded.title')}
				message={t('supplies.selfReading.notNeeded.message')}
			/>
		);
	}

	const dates = {
		from: formatDay(readingWindow.from, today),
		to: formatDay(readingWindow.to, today),
	};

	if (readingWindow.state !== 'open') {
		return (
			<Notice
				icon={CalendarClock}
				title={t(`supplies.selfReading.status.${readingWindow.state}`, dates)}
				message={t('supplies.selfReading.outsideWindow')}
			/>
		);
	}

	if (!current || isCorrecting) {
		return (
			<SelfReadingForm
				supply={supply}
				deadline={readingWindow.to}
				lastKnown={getLastKnownValue(supply, selfReadings)}
				current={current}
				onClose={() => setIsCorrecting(false)}
			/>
		);
	}

	return (
		<Card className="gap-4 p-4">
			<Notice
				icon={CircleCheck}
				tone="success"
				title={t('supplies.selfReading.sent.title')}
				message={t('supplies.selfReading.sent.message', dates)}
			/>
			<MeterRegister supply={supply} digits={String(current.value)} />
			<Button
				variant="secondary"
				icon={Pencil}
				label={t('supplies.selfReading.correct')}
				isDisabled={!isOnline}
				onPress={() => setIsCorrecting(true)}
			/>
		</Card>
	);
}
