import { hashKey, QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';

import type { CacheStorage } from '@/src/services/types';

import { deserializeQuery, serializeQuery } from './cache-codec';
import { syncedQueries } from './queries';

/** Increment when cached data changes its meaning and keeps its shape: entries are then refetched. */
const CACHE_SCHEMA_VERSION = '1';

const syncedQueryHashes = new Set(syncedQueries.map((query) => hashKey(query.queryKey)));

function createQueryClient(): QueryClient {
	return new QueryClient({
		defaultOptions: {
			// `networkMode: 'always'` fails a request at once when offline. The default would pause
			// it, which leaves a skeleton on screen and replays a save later without the user.
			queries: {
				networkMode: 'always',
				gcTime: Infinity,
				retry: false,
				refetchOnMount: false,
				refetchOnReconnect: true,
			},
			mutations: { networkMode: 'always' },
		},
	});
}

/** Creates a client filled from `storage`, which writes back each change to a synced query. */
export async function createPersistedQueryClient(
	storage: CacheStorage
): Promise<{ queryClient: QueryClient; stopPersistence: () => void }> {
	const queryClient = createQueryClient();
	const persister = experimental_createQueryPersister({
		storage,
		prefix: 'query',
		buster: CACHE_SCHEMA_VERSION,
		maxAge: Infinity,
		serialize: serializeQuery,
		deserialize: deserializeQuery,
	});

	await persister.restoreQueries(queryClient).catch(() => storage.clear());

	const stopPersistence = queryClient.getQueryCache().subscribe((event) => {
		const hasNewData = event.type === 'updated' && event.action.type === 'success';
		if (hasNewData && syncedQueryHashes.has(event.query.queryHash)) {
			persister.persistQuery(event.query).catch(console.warn);
		}
	});

	return { queryClient, stopPersistence };
}
