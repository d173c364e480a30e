import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { appendOlderBills } from '@/src/domain/bill-history';

import {
	type Bill,
	getNotificationPrefs,
	getProfile,
	listBills,
	listMessages,
	listReadings,
	listSelfReadings,
	listSupplies,
} from './generated';
import { fetchAllPages, PAGE_SIZE } from './pagination';

// The first element of each query key is the resource name that the /events socket sends.

export const profileQuery = queryOptions({
	queryKey: ['profile'],
	queryFn: async () => (await getProfile()).data,
});

export const notificationPrefsQuery = queryOptions({
	queryKey: ['notificationPrefs'],
	queryFn: async () => (await getNotificationPrefs()).data,
});

export const suppliesQuery = queryOptions({
	queryKey: ['supplies'],
	queryFn: () => fetchAllPages((query) => listSupplies({ query })),
});

export const readingsQuery = queryOptions({
	queryKey: ['readings'],
	queryFn: () => fetchAllPages((query) => listReadings({ query })),
});

export const selfReadingsQuery = queryOptions({
	queryKey: ['selfReadings'],
	queryFn: () => fetchAllPages((query) => listSelfReadings({ query })),
});

export const messagesQuery = queryOptions({
	queryKey: ['messages'],
	queryFn: async () => (await listMessages({ query: { limit: PAGE_SIZE } })).data,
});

/** Every page that the customer has scrolled to, the newest included. It is not kept offline. */
export const messageHistoryQuery = infiniteQueryOptions({
	queryKey: ['messages', 'history'],
	queryFn: async ({ pageParam }) =>
		(await listMessages({ query: { cursor: pageParam, limit: PAGE_SIZE } })).data,
	initialPageParam: undefined as string | undefined,
	getNextPageParam: (page) => page.nextCursor,
	enabled: (query) => query.state.data !== undefined,
});

type RecentBills = {
	/** The newest page of bills, then every older bill that is still outstanding. */
	items: Bill[];
	/** The cursor of the remaining history, or null when `items` holds every bill. */
	olderCursor: string | null;
};

async function fetchRecentBills(): Promise<RecentBills> {
	const [{ data: newestPage }, outstandingBills] = await Promise.all([
		listBills({ query: { limit: PAGE_SIZE } }),
		fetchAllPages((query) => listBills({ query: { ...query, outstanding: true } })),
	]);

	return {
		items: appendOlderBills(newestPage.items, outstandingBills),
		olderCursor: newestPage.nextCursor,
	};
}

export const billsQuery = queryOptions({ queryKey: ['bills'], queryFn: fetchRecentBills });

/** The queries that each sync fetches in parallel and that the phone keeps for offline use. */
export const syncedQueries = [
	billsQuery,
	suppliesQuery,
	readingsQuery,
	messagesQuery,
	profileQuery,
	notificationPrefsQuery,
	selfReadingsQuery,
];
