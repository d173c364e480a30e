import type { PersistedQuery } from '@tanstack/react-query-persist-client';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';

import {
	zBill,
	zMessagePage,
	zNotificationPrefs,
	zProfile,
	zReading,
	zSelfReading,
	zSupply,
} from './generated/zod.gen';

/** Generated from the API's schema, so an entry that an older version of the app wrote is checked too. */
const DATA_SCHEMAS: Record<string, z.ZodType<object>> = {
	bills: z.object({ items: z.array(zBill), olderCursor: z.string().nullable() }),
	messages: zMessagePage,
	notificationPrefs: zNotificationPrefs,
	profile: zProfile,
	readings: z.array(zReading),
	selfReadings: z.array(zSelfReading),
	supplies: z.array(zSupply),
};

/** A sync that changes nothing keeps the same `data` object, which then needs no compression. */
const compressedByData = new WeakMap<object, string>();

function compressData(data: object): string {
	const bytes = deflateSync(strToU8(JSON.stringify(data)));
	return btoa(strFromU8(bytes, true));
}

function decompressData(compressed: string): unknown {
	return JSON.parse(strFromU8(inflateSync(strToU8(atob(compressed), true))));
}

/** Returns ASCII JSON whose `state.data` is the Base64 of the deflated data. */
export function serializeQuery({ state, ...query }: PersistedQuery): string {
	const data = state.data as object;
	const compressed = compressedByData.get(data) ?? compressData(data);
	compressedByData.set(data, compressed);

	return JSON.stringify({
		...query,
		state: { data: compressed, dataUpdatedAt: state.dataUpdatedAt },
	});
}

/** Throws for a corrupt entry or for data of another shape. The persister then deletes the entry. */
export function deserializeQuery(entry: string): PersistedQuery {
	const query = JSON.parse(entry);
	const schema = DATA_SCHEMAS[query.queryKey[0]];
	if (!schema) {
		throw new Error(`queryKey ${JSON.stringify(query.queryKey)} is not a synced query`);
	}
	const data = schema.parse(decompressData(query.state.data));
	compressedByData.set(data, query.state.data);

	return { ...query, state: { ...query.state, data } };
}
