import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TabHeader } from '@/src/components/layout/headers';
import { ResourceView } from '@/src/components/layout/resource-view';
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
	const status = (
		<ResourceView resource={inbox} skeleton={<MessageListSkeleton />}>
			{(messages) =>
				messages.length === 0 && (
					<EmptyState
						icon={Mail}
						title={t('messages.empty.title')}
						message={t('messages.empty.message')}
					/>
				)
			}
		</ResourceView>
	);

	if (!inbox.data?.length) {
		return <TabScreen title={t('common.tabs.messages')}>{status}</TabScreen>;
	}

	return (
		<View className="flex-1">
			<TabHeader
				title={t('common.tabs.messages')}
				action={inbox.data.some((message) => !message.isRead) && <MarkAllReadButton />}
			/>
			<MessageList
				messages={inbox.data}
				header={status}
				footer={<OlderMessages inbox={inbox} />}
			/>
		</View>
	);
}
