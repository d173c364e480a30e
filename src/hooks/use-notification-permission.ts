import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/src/services/services-context';
import type { PermissionState } from '@/src/services/types';

type NotificationPermission = {
	/** Undefined until the system has answered. */
	permission: PermissionState | undefined;
	/** Shows the system dialog if it can still be shown, and returns whether permission is granted. */
	requestPermission: () => Promise<boolean>;
	openSettings: () => Promise<void>;
};

/** As a query, the permission is read again on each return from the system settings. */
export function useNotificationPermission(): NotificationPermission {
	const { pushService } = useServices();
	const { data: permission, refetch } = useQuery({
		queryKey: ['notificationPermission'],
		queryFn: () => pushService.permissionState(),
	});

	return {
		permission,
		async requestPermission() {
			if (permission === 'undetermined') await pushService.requestPermission();
			return (await refetch()).data === 'granted';
		},
		async openSettings() {
			await pushService.openSettings();
			await refetch();
		},
	};
}
