import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/src/components/ui/notice';
import { Skeleton, SkeletonRows } from '@/src/components/ui/skeleton';
import type { OlderBillsState } from '@/src/hooks/use-bill-history';
import { useIsOnline } from '@/src/hooks/use-is-online';
import { useRefresh } from '@/src/hooks/use-sync';

/** Ends a list that lacks the bills older than the synced ones. */
export function OlderBillsFooter({ state }: { state: OlderBillsState }) {
	const { t } = useTranslation();
	const isOnline = useIsOnline();
	const { refresh } = useRefresh();

	if (state === 'loaded') return null;

	return (
		<View className="pt-3">
			{!isOnline && <Notice icon={WifiOff} message={t('bills.older.offline')} />}
			{isOnline && state === 'loading' && (
				<Skeleton>
					<SkeletonRows rowCount={2} />
				</Skeleton>
			)}
			{isOnline && state === 'unavailable' && (
				<Notice
					icon={CloudAlert}
					tone="warning"
					message={t('bills.older.failed')}
					action={{ label: t('common.tryAgain'), onPress: refresh }}
				/>
			)}
		</View>
	);
}
