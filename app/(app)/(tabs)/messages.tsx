import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TabHeader } from '@/src/components/layout/headers';
import { RefreshFailedNotice, ResourceView } from '@/src/components/layout/resource-view';
import { TabScreen } from '@/src/components/layout/screens';
import { MarkAllReadButton } from '@/src/components/messages/mark-all-read-button';
import { MessageList } from '@/src/components/messages/message-list';
import { MessageListSkeleton } from '@/src/components/messages/message-skeletons';
import { OlderMessages } from '@/src/components/messages/older-messages';
import { EmptyState } from '@/src/components/ui/empty-state';
import { useInbox } from '@/src/hooks/use-messages';

export default function MessagesScreen() {
	const { t } = useTranslation();
	const inbox = useInbox();

	if (inbox.data && inbox.data.length > 0) {
		return (
			<View className="flex-1">
				<TabHeader
					title={t('common.tabs.messages')}
					action={inbox.data.some((message) => !message.isRead) && <MarkAllReadButton />}
				/>
				<MessageList
					messages={inbox.data}
					header={<RefreshFailedNotice error={inbox.error} className="pb-3" />}
					footer={<OlderMessages inbox={inbox} />}
				/>
			</View>
		);
	}

	return (
		<TabScreen title={t('common.tabs.messages')}>
			<ResourceView resource={inbox} skeleton={<MessageListSkeleton />}>
				{() => (
					<EmptyState
						icon={Mail}
						title={t('messages.empty.title')}
						message={t('messages.empty.message')}
					/>
				)}
			</ResourceView>
		</TabScreen>
	);
}
