import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/ui/card';
import { IconCircle } from '@/src/components/ui/icon';
import { PressableRow } from '@/src/components/ui/row';
import { useInbox, useUnreadMessages } from '@/src/hooks/use-messages';

export function MessagesCard() {
	const { t } = useTranslation();
	const isLoaded = useInbox().data !== undefined;
	const unreadMessages = useUnreadMessages();
	const [newestUnread] = unreadMessages;

	if (!isLoaded) return null;

	return (
		<Card>
			<PressableRow
				leading={
					newestUnread ? (
						<IconCircle icon={Mail} />
					) : (
						<IconCircle icon={MailOpen} tone="neutral" />
					)
				}
				title={t('home.unreadMessages', { count: unreadMessages.length })}
				subtitle={newestUnread?.title}
				onPress={() => router.navigate('/messages')}
			/>
		</Card>
	);
}
