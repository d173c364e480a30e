import { queryOptions, skipToken } from '@tanstack/react-query';

import { downloadBillPdf, getBill, listBills } from './generated';
import { fetchAllPages } from './pagination';

const FRESH_DURATION_MS = 5 * 60_000;

/** These queries are not synced or persisted. Their keys let an event for bills invalidate them. */
const ON_DEMAND_OPTIONS = {
	staleTime: FRESH_DURATION_MS,
	gcTime: FRESH_DURATION_MS,
	refetchOnMount: true,
};

/** Fetches every bill after `olderCursor`, and nothing when it is null. */
export function createOlderBillsQuery(olderCursor: string | null) {
	return queryOptions({
		...ON_DEMAND_OPTIONS,
		queryKey: ['bills', 'older', olderCursor],
		queryFn:
			olderCursor === null
				? skipToken
				: () => fetchAllPages((query) => listBills({ query }), olderCursor),
	});
}

export function createBillQuery(billId: string) {
	return queryOptions({
		...ON_DEMAND_OPTIONS,
		queryKey: ['bills', 'detail', billId],
		queryFn: async () => (await getBill({ path: { billId } })).data,
	});
}

export async function fetchBillPdf(billId: string): Promise<Uint8Array> {
	const { data } = await downloadBillPdf({ path: { billId }, responseType: 'arraybuffer' });
	// The generated type describes the default `responseType`, a Blob.
	return new Uint8Array(data as unknown as ArrayBuffer);
}
