import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/src/components/ui/notice';
import { useNotificationPermission } from '@/src/hooks/use-notification-permission';

/** Says that notifications are off and offers the way to turn them on. Hidden once granted. */
export function PermissionHint({ message }: { message: string }) {
	const { t } = useTranslation();
	const { permission, requestPermission, openSettings } = useNotificationPermission();

	if (permission === undefined || permission === 'granted') return null;

	return (
		<Notice
			icon={BellOff}
			tone="warning"
			title={t('notifications.permission.off')}
			message={message}
			action={
				permission === 'denied'
					? { label: t('notifications.permission.openSettings'), onPress: openSettings }
					: { label: t('notifications.permission.turnOn'), onPress: requestPermission }
			}
		/>
	);
}
