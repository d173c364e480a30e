import { clsx } from 'clsx';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconCircle } from '@/src/components/ui/icon';
import { Text } from '@/src/components/ui/text';
import { getSentDate, type InboxMessage } from '@/src/domain/messages';
import { useIsTextLarge } from '@/src/hooks/use-is-text-large';
import { useFormatters } from '@/src/hooks/use-language';

import { CATEGORY_STYLES } from './category-styles';

/** More than two lines hold. A screen reader reads this much, and not the whole message. */
const EXCERPT_LENGTH = 160;

export function MessageRow({ message }: { message: InboxMessage }) {
	const { t } = useTranslation();
	const { formatDate } = useFormatters();
	const isTextLarge = useIsTextLarge();
	const date = formatDate(getSentDate(message), 'dayMonth');
	const excerpt = message.body.slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ');
	const label = [message.title, date, excerpt].join(', ');

	return (
		<Pressable
			role="button"
			aria-label={message.isRead ? label : `${t('messages.unread')}, ${label}`}
			onPress={() => router.navigate(`/messages/${message.id}`)}
			className="flex-row gap-3 px-4 py-3.5 active:bg-subtle"
		>
			{!isTextLarge && <IconCircle {...CATEGORY_STYLES[message.category]} />}
			<View className="flex-1 gap-0.5">
				<View className={isTextLarge ? 'flex-col-reverse' : 'flex-row items-start gap-2'}>
					<Text
						weight={message.isRead ? 'regular' : 'semibold'}
						numberOfLines={2}
						className={clsx(!isTextLarge && 'flex-1')}
					>
						{message.title}
					</Text>
					<View className="flex-row items-center gap-1.5 pt-0.5">
						<Text variant="caption" color="muted">
							{date}
						</Text>
						{!message.isRead && <View className="h-2.5 w-2.5 rounded-full bg-accent" />}
					</View>
				</View>
				<Text variant="caption" color="muted" numberOfLines={2}>
					{excerpt}
				</Text>
			</View>
		</Pressable>
	);
}
