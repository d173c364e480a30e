import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/button';
import { useIsOnline } from '@/src/hooks/use-is-online';
import { useMarkAllRead } from '@/src/hooks/use-read-state';

export function MarkAllReadButton() {
	const { t } = useTranslation();
	const isOnline = useIsOnline();
	const { markAllRead, isPending } = useMarkAllRead();

	return (
		<Button
			variant="text"
			label={t('messages.markAllRead')}
			isDisabled={!isOnline}
			isBusy={isPending}
			onPress={markAllRead}
			className="shrink"
		/>
	);
}
