import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/button';
import { Card } from '@/src/components/ui/card';
import { IconCircle } from '@/src/components/ui/icon';
import { Text } from '@/src/components/ui/text';
import { getRomeDate } from '@/src/domain/calendar';
import type { InboxMessage } from '@/src/domain/messages';
import { useFormatters } from '@/src/hooks/use-language';
import { openConsumption } from '@/src/hooks/use-notification-handlers';
import { markRead } from '@/src/hooks/use-read-state';
import { useToday } from '@/src/hooks/use-today';

import { CATEGORY_STYLES } from './category-styles';

/** The full text of a message. Showing it marks the message read. */
export function MessageDetail({ message }: { message: InboxMessage }) {
	const { t } = useTranslation();
	const { formatInstant } = useFormatters();
	const today = useToday();
	const { id, category, billId } = message;
	const sentAt = new Date(message.sentAt);
	const sentTime = formatInstant(sentAt, today);

	// Once per message: reacting to `isRead` would loop on a message that the server leaves unread.
	const markReadIfUnread = useEffectEvent((messageId: string) => {
		if (!message.isRead) markRead(messageId);
	});
	useEffect(() => markReadIfUnread(id), [id]);

	return (
		<>
			{/* Focusable, so that a keyboard can scroll a long message that has no button. */}
			<Card tabIndex={0} className="gap-4 p-5">
				<View className="flex-row items-center gap-3">
					<IconCircle {...CATEGORY_STYLES[category]} />
					<View className="flex-1">
						<Text weight="medium">{t(`messages.categories.${category}`)}</Text>
						<Text variant="caption" color="muted">
							{getRomeDate(sentAt) === today
								? t('messages.sentToday', { time: sentTime })
								: sentTime}
						</Text>
					</View>
				</View>
				<View className="h-px bg-border" />
				<View className="gap-2">
					<Text role="heading" aria-level={2} variant="subtitle" selectable>
						{message.title}
					</Text>
					<Text selectable style={{ lineHeight: 23 }}>
						{message.body}
					</Text>
				</View>
			</Card>
			{billId !== null && (
				<Button
					icon={CATEGORY_STYLES.new_bill.icon}
					label={t('messages.viewBill')}
					onPress={() => router.navigate(`/bills/${billId}`)}
				/>
			)}
			{category === 'consumption' && (
				<Button
					icon={CATEGORY_STYLES.consumption.icon}
					label={t('messages.viewConsumption')}
					onPress={() => openConsumption(message.supplyId)}
				/>
			)}
		</>
	);
}
