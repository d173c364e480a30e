import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';

import { PullToRefresh } from '@/src/components/layout/pull-to-refresh';
import { GroupedCell } from '@/src/components/ui/card';
import { SectionHeader } from '@/src/components/ui/section';
import { type CalendarDate, getYear } from '@/src/domain/calendar';
import {
	buildMessageListItems,
	type InboxMessage,
	type MessageListItem,
} from '@/src/domain/messages';
import { useFormatters } from '@/src/hooks/use-language';
import { useToday } from '@/src/hooks/use-today';

import { MessageRow } from './message-row';

function MonthHeading({ month }: { month: CalendarDate }) {
	const { formatDate } = useFormatters();
	const isCurrentYear = getYear(month) === getYear(useToday());

	return <SectionHeader title={formatDate(month, isCurrentYear ? 'month' : 'monthYear')} />;
}

function renderItem({ item }: { item: MessageListItem }) {
	if (item.type === 'month') return <MonthHeading month={item.month} />;

	return (
		<View className={item.isLast ? 'pb-3' : 'pb-0'}>
			<GroupedCell isFirst={item.isFirst} isLast={item.isLast}>
				<MessageRow message={item.message} />
			</GroupedCell>
		</View>
	);
}

type MessageListProps = { messages: InboxMessage[]; header: ReactElement; footer: ReactElement };

export function MessageList({ messages, header, footer }: MessageListProps) {
	const listRef = useRef<FlashListRef<MessageListItem>>(null);
	useScrollToTop(listRef);

	return (
		<FlashList
			ref={listRef}
			data={buildMessageListItems(messages)}
			renderItem={renderItem}
			keyExtractor={(item) => (item.type === 'month' ? item.month : item.message.id)}
			getItemType={(item) => item.type}
			// Anchoring to the first visible row would leave a new message above the viewport.
			maintainVisibleContentPosition={{ disabled: true }}
			ListHeaderComponent={header}
			ListFooterComponent={footer}
			refreshControl={<PullToRefresh />}
			contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 12 }}
		/>
	);
}
