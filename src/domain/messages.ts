import type { Message } from '@/src/api/generated';

import { type CalendarDate, getLocalDate, getMonthStart } from './calendar';

export type InboxMessage = Message & { isRead: boolean };

export type MessageListItem =
	| { type: 'month'; month: CalendarDate }
	| { type: 'message'; message: InboxMessage; isFirst: boolean; isLast: boolean };

export function applyReadState(
	messages: readonly Message[],
	pendingReadIds: readonly string[]
): InboxMessage[] {
	return messages.map((message) => ({
		...message,
		isRead: message.readAt !== null || pendingReadIds.includes(message.id),
	}));
}

/** Returns the date in the phone's time zone on which `message` was sent. */
export function getSentDate(message: Message): CalendarDate {
	return getLocalDate(new Date(message.sentAt));
}

/** Inserts a heading before each month of `messages`, which must be sorted by `sentAt`. */
export function buildMessageListItems(messages: readonly InboxMessage[]): MessageListItem[] {
	const rows = messages.map((message) => ({
		message,
		month: getMonthStart(getSentDate(message)),
	}));

	return rows.flatMap(({ message, month }, index): MessageListItem[] => {
		const isFirst = month !== rows[index - 1]?.month;
		const isLast = month !== rows[index + 1]?.month;
		const item = { type: 'message', message, isFirst, isLast } as const;
		return isFirst ? [{ type: 'month', month }, item] : [item];
	});
}
