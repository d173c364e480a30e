import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/button';
import { Text } from '@/src/components/ui/text';
import { useErrorMessage } from '@/src/hooks/use-error-message';
import { useIsOnline } from '@/src/hooks/use-is-online';
import type { Inbox } from '@/src/hooks/use-messages';

/** The end of the list, when the server holds more messages than the phone keeps. */
export function OlderMessages({ inbox }: { inbox: Inbox }) {
	const { t } = useTranslation();
	const isOnline = useIsOnline();
	const getErrorMessage = useErrorMessage();
	const errorMessage = inbox.olderError && getErrorMessage(inbox.olderError);
	const note = isOnline ? errorMessage : t('messages.older.offline');

	if (!inbox.hasOlder) return null;

	return (
		<View className="gap-2 pb-3">
			<Button
				variant="secondary"
				label={t('messages.older.show')}
				isDisabled={!isOnline}
				isBusy={inbox.isFetchingOlder}
				onPress={inbox.fetchOlder}
			/>
			{note !== null && (
				<Text role="status" variant="caption" color="muted" className="text-center">
					{note}
				</Text>
			)}
		</View>
	);
}
