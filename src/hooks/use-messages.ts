import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';

import { messageHistoryQuery, messagesQuery } from '@/src/api/queries';
import { applyReadState, type InboxMessage } from '@/src/domain/messages';
import { useAccountStore } from '@/src/store/account-store';

import type { Resource } from './use-account-data';

export type Inbox = Resource<InboxMessage[]> & {
	isFetching: boolean;
	hasOlder: boolean;
	isFetchingOlder: boolean;
	olderError: Error | null;
	fetchOlder: () => void;
};

/** The synced messages, newest first, followed by the older pages fetched so far. */
export function useInbox(): Inbox {
	const queryClient = useQueryClient();
	const pendingReadIds = useAccountStore((state) => state.pendingReadIds);
	const newest = useQuery(messagesQuery);
	const history = useInfiniteQuery(messageHistoryQuery);
	const pages = history.data?.pages ?? (newest.data && [newest.data]);

	function fetchOlder() {
		if (!pages) return;
		if (!history.data) {
			queryClient.setQueryData(messageHistoryQuery.queryKey, {
				pages,
				pageParams: [undefined],
			});
		}
		void history.fetchNextPage({ cancelRefetch: false });
	}

	return {
		data:
			pages &&
			applyReadState(
				pages.flatMap((page) => page.items),
				pendingReadIds
			),
		error: newest.error,
		isFetching: newest.isFetching,
		hasOlder: Boolean(pages?.at(-1)?.nextCursor),
		isFetchingOlder: history.isFetching,
		olderError: history.isFetching ? null : history.error,
		fetchOlder,
	};
}

/** Newest first. */
export function useUnreadMessages(): InboxMessage[] {
	return useInbox().data?.filter((message) => !message.isRead) ?? [];
}

/** `data` is null for an unknown id. It stays undefined while a sync may still bring the message. */
export function useMessage(messageId: string): Resource<InboxMessage | null> {
	const { data: messages, error, isFetching } = useInbox();
	const message = messages?.find(({ id }) => id === messageId);

	if (message) return { data: message, error: null };
	return { data: messages && !isFetching && !error ? null : undefined, error };
}
