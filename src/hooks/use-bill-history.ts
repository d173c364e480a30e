import { useQuery } from '@tanstack/react-query';

import { createOlderBillsQuery } from '@/src/api/bills';
import type { Bill } from '@/src/api/generated';
import { appendOlderBills } from '@/src/domain/bill-history';

import { type Resource, useBills } from './use-account-data';

export type OlderBillsState = 'loaded' | 'loading' | 'unavailable';

/** Returns the synced bills at once, and appends the older ones when the server has sent them. */
export function useBillHistory({ shouldFetchOlder = true } = {}): {
	bills: Resource<Bill[]>;
	olderBillsState: OlderBillsState;
} {
	const { data: recent, error } = useBills();
	const olderCursor = recent?.olderCursor ?? null;
	const { data: olderBills, isError } = useQuery(
		createOlderBillsQuery(shouldFetchOlder ? olderCursor : null)
	);
	const bills = { data: recent && appendOlderBills(recent.items, olderBills), error };

	if (olderCursor === null || olderBills) return { bills, olderBillsState: 'loaded' };
	return { bills, olderBillsState: isError ? 'unavailable' : 'loading' };
}
