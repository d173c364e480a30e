import { router, useLocalSearchParams } from 'expo-router';
import MailQuestionMark from 'lucide-react-native/icons/mail-question-mark';
import { useTranslation } from 'react-i18next';

import { ResourceView } from '@/src/components/layout/resource-view';
import { StackScreen } from '@/src/components/layout/screens';
import { MessageDetail } from '@/src/components/messages/message-detail';
import { MessageDetailSkeleton } from '@/src/components/messages/message-skeletons';
import { EmptyState } from '@/src/components/ui/empty-state';
import { useMessage } from '@/src/hooks/use-messages';

export default function MessageScreen() {
	const { t } = useTranslation();
	const { id } = useLocalSearchParams<{ id: string }>();
	const resource = useMessage(id);

	return (
		<StackScreen title={t('messages.detailTitle')}>
			<ResourceView resource={resource} skeleton={<MessageDetailSkeleton />}>
				{(message) =>
					message ? (
						<MessageDetail message={message} />
					) : (
						<EmptyState
							icon={MailQuestionMark}
							title={t('messages.notFound.title')}
							message={t('messages.notFound.message')}
							action={{
								label: t('messages.notFound.action'),
								onPress: () => router.dismissTo('/messages'),
							}}
						/>
					)
				}
			</ResourceView>
		</StackScreen>
	);
}
