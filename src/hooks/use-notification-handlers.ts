import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import {
	type NotificationCategory,
	type NotificationData,
	parseNotificationData,
} from '@/src/domain/notifications';
import { useServices } from '@/src/services/services-context';

const CHANGED_RESOURCES: Record<NotificationCategory, string[]> = {
	new_bill: ['bills', 'messages'],
	consumption: ['readings', 'messages'],
	communication: ['messages'],
	reminder: ['bills'],
};

/** Returns to the existing tabs: a push would stack a second set of tabs on an open detail screen. */
export function openConsumption(supplyId: string | null | undefined): void {
	router.dismissTo({ pathname: '/consumption', params: supplyId ? { supplyId } : {} });
}

function openTarget({ category, billId, supplyId, messageId }: NotificationData): void {
	if (category === 'consumption') {
		openConsumption(supplyId);
	} else if (category !== 'communication' && billId) {
		router.navigate(`/bills/${billId}`);
	} else if (messageId) {
		router.navigate(`/messages/${messageId}`);
	}
}

/** Refetches what a notification announces, and opens it on a tap. */
export function useNotificationHandlers(accountId: string): void {
	const { pushService } = useServices();
	const queryClient = useQueryClient();

	useEffect(() => {
		function refetchResources({ category }: NotificationData) {
			for (const name of CHANGED_RESOURCES[category]) {
				void queryClient.invalidateQueries({ queryKey: [name] }, { cancelRefetch: false });
			}
		}

		const stopReceiving = pushService.onReceive((data) => {
			const notification = parseNotificationData(data, accountId);
			if (notification) refetchResources(notification);
		});
		const stopHandlingTaps = pushService.onTap((data) => {
			const notification = parseNotificationData(data, accountId);
			if (!notification) return;
			refetchResources(notification);
			openTarget(notification);
		});

		return () => {
			stopReceiving();
			stopHandlingTaps();
		};
	}, [accountId, pushService, queryClient]);
}
