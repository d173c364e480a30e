import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';

import type { Supply } from '@/src/api/generated';
import { Card } from '@/src/components/ui/card';
import { IconCircle } from '@/src/components/ui/icon';
import { PressableRow } from '@/src/components/ui/row';
import { pickHomePrompt } from '@/src/domain/home';
import { getStreet, groupSites } from '@/src/domain/sites';
import { useSelfReadings } from '@/src/hooks/use-account-data';
import { useFormatters } from '@/src/hooks/use-language';
import { useToday } from '@/src/hooks/use-today';

export function PromptCard({ supplies }: { supplies: Supply[] }) {
	const { t } = useTranslation();
	const { formatDay } = useFormatters();
	const today = useToday();
	const { data: selfReadings } = useSelfReadings();
	const prompt = selfReadings && pickHomePrompt(supplies, selfReadings, today);

	if (!prompt) return null;

	const { kind, supply, deadline } = prompt;
	const isSelfReading = kind === 'selfReading';
	const deadlineText = t(`home.prompts.${kind}.deadline`, { date: formatDay(deadline, today) });
	const hasSeveralSites = groupSites(supplies).length > 1;

	return (
		<Card>
			<PressableRow
				leading={
					<IconCircle
						icon={isSelfReading ? Gauge : CalendarClock}
						tone={supply.commodity}
					/>
				}
				title={t(`home.prompts.${kind}.${supply.commodity}`)}
				subtitle={
					hasSeveralSites ? `${deadlineText}\n${getStreet(supply.address)}` : deadlineText
				}
				onPress={() =>
					router.navigate(
						isSelfReading
							? `/supplies/${supply.id}/self-reading`
							: `/supplies/${supply.id}`
					)
				}
			/>
		</Card>
	);
}
