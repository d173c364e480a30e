import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/src/components/ui/notice';
import { useIsOnline } from '@/src/hooks/use-is-online';
import { useFormatters } from '@/src/hooks/use-language';
import type { CostGap } from '@/src/hooks/use-supply-series';
import { useRefresh } from '@/src/hooks/use-sync';

/** Says how the monthly costs are derived, or why the earlier ones are absent. */
export function CostNotice({ gap }: { gap: CostGap | null }) {
	const { t } = useTranslation();
	const { formatDate } = useFormatters();
	const isOnline = useIsOnline();
	const { refresh } = useRefresh();

	if (gap === null) return <Notice icon={Info} message={t('consumption.costs.explanation')} />;

	const month = formatDate(gap.cutoffDate, 'monthYear');
	if (!isOnline)
		return <Notice icon={WifiOff} message={t('consumption.costs.offline', { month })} />;
	if (gap.isLoading)
		return <Notice icon={CloudDownload} message={t('consumption.costs.loading')} />;

	return (
		<Notice
			icon={CloudAlert}
			tone="warning"
			message={t('consumption.costs.unavailable', { month })}
			action={{ label: t('common.tryAgain'), onPress: refresh }}
		/>
	);
}
