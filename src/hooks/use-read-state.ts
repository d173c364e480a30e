import { noop, type QueryClient, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { markAllMessagesRead, markMessageRead } from '@/src/api/generated';
import { messagesQuery } from '@/src/api/queries';
import { useAccountStore } from '@/src/store/account-store';
import { showToast } from '@/src/store/toast-store';

import { useErrorMessage } from './use-error-message';
import { useIsActive } from './use-is-online';

/** Shows the message as read at once, offline too. `useReadStateSync` tells the server. */
export function markRead(messageId: string): void {
	useAccountStore.setState(({ pendingReadIds }) => ({
		pendingReadIds: [...new Set([...pendingReadIds, messageId])],
	}));
}

async function sendReadState(queryClient: QueryClient, messageIds: string[]): Promise<void> {
	await Promise.all(
		messageIds.map((messageId) =>
			// A message that the supplier has since deleted answers 404, which needs no retry.
			markMessageRead({
				path: { messageId },
				validateStatus: (status) => status === 204 || status === 404,
			})
		)
	);
	await queryClient.invalidateQueries(
		{ queryKey: messagesQuery.queryKey },
		{ throwOnError: true }
	);
	useAccountStore.setState(({ pendingReadIds }) => ({
		pendingReadIds: pendingReadIds.filter((id) => !messageIds.includes(id)),
	}));
}

/** Sends the pending read state. A failure is retried on reconnection or foregrounding. */
export function useReadStateSync(): void {
	const queryClient = useQueryClient();
	const isActive = useIsActive();
	const pendingReadIds = useAccountStore((state) => state.pendingReadIds);

	useEffect(() => {
		if (isActive && pendingReadIds.length > 0) {
			sendReadState(queryClient, pendingReadIds).catch(noop);
		}
	}, [isActive, pendingReadIds, queryClient]);
}

export function useMarkAllRead(): { markAllRead: () => void; isPending: boolean } {
	const { t } = useTranslation();
	const queryClient = useQueryClient();
	const getErrorMessage = useErrorMessage();
	const { mutate, isPending } = useMutation({
		mutationFn: () => markAllMessagesRead(),
		async onSuccess() {
			await queryClient.invalidateQueries({ queryKey: messagesQuery.queryKey });
			showToast(t('messages.allRead'));
		},
		onError: (error) => showToast(getErrorMessage(error), 'error'),
	});

	return { markAllRead: mutate, isPending };
}
