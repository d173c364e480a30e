import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/src/components/ui/empty-state';
import { Notice } from '@/src/components/ui/notice';
import { Skeleton } from '@/src/components/ui/skeleton';
import type { Resource } from '@/src/hooks/use-account-data';
import { useErrorMessage } from '@/src/hooks/use-error-message';
import { useIsOnline } from '@/src/hooks/use-is-online';
import { useRefresh } from '@/src/hooks/use-sync';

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
	const isOnline = useIsOnline();
	const { isRefreshing, refresh } = useRefresh();
	const { data, error } = resource;
	const retryAction = { label: t('common.tryAgain'), onPress: refresh, isBusy: isRefreshing };

	if (data === undefined) {
		return error ? (
			<EmptyState
				icon={CloudOff}
				title={t('common.loadFailed')}
				message={getErrorMessage(error)}
				action={retryAction}
			/>
		) : (
			<Skeleton>{skeleton}</Skeleton>
		);
	}

	return (
		<>
			{error && isOnline && !isRefreshing && (
				<Notice
					isAlert
					icon={CloudAlert}
					tone="warning"
					title={t('common.refreshFailed')}
					message={getErrorMessage(error)}
					action={retryAction}
				/>
			)}
			{children(data)}
		</>
	);
}
