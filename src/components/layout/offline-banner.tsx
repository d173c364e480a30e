import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/icon';
import { Text } from '@/src/components/ui/text';
import { useAnnouncement } from '@/src/hooks/use-announcement';
import { useFormatters } from '@/src/hooks/use-language';
import { useLastSyncTime } from '@/src/hooks/use-sync';
import { useToday } from '@/src/hooks/use-today';

export function OfflineBanner() {
	const { t } = useTranslation();
	const { formatInstant } = useFormatters();
	const today = useToday();
	const lastSyncTime = useLastSyncTime();
	const message =
		lastSyncTime === null
			? t('common.offline')
			: t('common.offlineSince', { time: formatInstant(new Date(lastSyncTime), today) });
	useAnnouncement(message);

	return (
		<View
			role="status"
			className="mx-4 mt-1 flex-row items-center justify-center gap-2 rounded-xl bg-text px-3 py-2"
		>
			<Icon icon={WifiOff} color="background" size={15} />
			<Text variant="caption" color="background" className="shrink">
				{message}
			</Text>
		</View>
	);
}
