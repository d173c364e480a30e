import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/src/components/ui/empty-state';
import { Notice } from '@/src/components/ui/notice';
import { Skeleton } from '@/src/components/ui/skeleton';
import type { Resource } from '@/src/hooks/use-account-data';
import { useErrorMessage } from '@/src/hooks/use-error-message';
import { useIsOnline } from '@/src/hooks/use-is-online';
import { useRefresh } from '@/src/hooks/use-sync';

type RefreshFailedNoticeProps = { error: Error | null; className?: string };

/** Says that the data on screen could not be refreshed. Offline, the banner says so instead. */
export function RefreshFailedNotice({ error, className }: RefreshFailedNoticeProps) {
	const { t } = useTranslation();
	const getErrorMessage = useErrorMessage();
	const isOnline = useIsOnline();
	const { isRefreshing, refresh } = useRefresh();

	if (!error || !isOnline || isRefreshing) return null;

	return (
		<View className={className}>
			<Notice
				isAlert
				icon={CloudAlert}
				tone="warning"
				title={t('common.refreshFailed')}
				message={getErrorMessage(error)}
				action={{ label: t('common.tryAgain'), onPress: refresh }}
			/>
		</View>
	);
}

type ResourceViewProps<Data> = {
	resource: Resource<Data>;
	/** Placeholders in the shape of the content. */
	skeleton: ReactNode;
	children: (data: Data) => ReactNode;
};

/** Renders the first-load, failed-load and failed-refresh states around a screen's content. */
export function ResourceView<Data>({ resource, skeleton, children }: ResourceViewProps<Data>) {
	const { t } = useTranslation();
	const getErrorMessage = useErrorMessage();
	const { isRefreshing, refresh } = useRefresh();
	const { data, error } = resource;

	if (data === undefined) {
		return error ? (
			<EmptyState
				icon={CloudOff}
				title={t('common.loadFailed')}
				message={getErrorMessage(error)}
				action={{ label: t('common.tryAgain'), onPress: refresh, isBusy: isRefreshing }}
			/>
		) : (
			<Skeleton>{skeleton}</Skeleton>
		);
	}

	return (
		<>
			<RefreshFailedNotice error={error} />
			{children(data)}
		</>
	);
}
