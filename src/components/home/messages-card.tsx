import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/ui/card';
import { IconCircle } from '@/src/components/ui/icon';
import { PressableRow } from '@/src/components/ui/row';
import { useMessages } from '@/src/hooks/use-account-data';

export function MessagesCard() {
	const { t } = useTranslation();
	const { data: messages } = useMessages();

	if (!messages) return null;

	const unreadMessages = messages.items.filter((message) => message.readAt === null);
	const [newestUnread] = unreadMessages;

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
