import AsyncStorage from '@react-native-async-storage/async-storage';

import { cacheStorage } from '@/src/services/cache-storage';
import { buildBill, buildSupply } from '@/test/factories';
import { buildLargeAccount } from '@/test/large-account';

import { createPersistedQueryClient } from '../query-client';

const BILLS_KEY = 'query-["bills"]';
const bills = { items: [buildBill({ number: 'È-€-🔥' })], olderCursor: null };

async function persistData(dataByName: Record<string, unknown>) {
	const { queryClient } = await createPersistedQueryClient(cacheStorage);
	for (const [name, data] of Object.entries(dataByName)) {
		queryClient.setQueryData([name], data);
	}
	await new Promise((resolve) => setTimeout(resolve));
}

async function restoreData(name: string, storage = cacheStorage) {
	const { queryClient } = await createPersistedQueryClient(storage);
	return queryClient.getQueryData([name]);
}

test('text outside ASCII is restored unchanged', async () => {
	await persistData({ bills });

	expect(await restoreData('bills')).toEqual(bills);
});

test('a query that is not synced is not stored', async () => {
	await persistData({ notificationPermission: 'granted' });

	expect(await cacheStorage.entries()).toEqual([]);
});

test.each([
	['invalid JSON', () => '{"queryKey":'],
	['JSON null', () => 'null'],
	['JSON of another shape', () => '{"items":[]}'],
	['truncated data', (entry) => entry.replace(/.{40}(?=","dataUpdatedAt")/, '')],
	['the data of another query', (entry) => entry.replace('["bills"]', '["profile"]')],
	['an unknown query key', (entry) => entry.replace('["bills"]', '["offers"]')],
	['another schema version', (entry) => entry.replace(/"buster":"\d+"/, '"buster":"0"')],
])('an entry with %s is deleted', async (_name, corruptEntry) => {
	await persistData({ bills });
	await cacheStorage.setItem(BILLS_KEY, corruptEntry(await cacheStorage.getItem(BILLS_KEY)));

	expect(await restoreData('bills')).toBeUndefined();
	expect(await cacheStorage.entries()).toEqual([]);
});

test('an entry whose bills lack a field is discarded', async () => {
	await persistData({ bills: { ...bills, items: [buildBill({ lines: undefined })] } });

	expect(await restoreData('bills')).toBeUndefined();
});

test('a corrupt entry leaves the others in place', async () => {
	await persistData({ supplies: [buildSupply()] });
	await cacheStorage.setItem(BILLS_KEY, 'corrupt');

	expect(await restoreData('supplies')).toHaveLength(1);
});

test('a cache that cannot be read is cleared', async () => {
	await persistData({ bills });

	await restoreData('bills', {
		...cacheStorage,
		entries: () => Promise.reject(new Error('I/O')),
	});

	expect(await cacheStorage.entries()).toEqual([]);
});

describe('the largest supported account', () => {
	const account = buildLargeAccount();

	beforeEach(() =>
		persistData({
			...account,
			bills: { items: account.bills, olderCursor: 'cursor' },
			messages: { items: account.messages, nextCursor: 'cursor' },
		})
	);

	test("fits in Android's 2 MB a row and leaves a quarter of its 6 MB free", async () => {
		const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
		const byteCounts = rows.map(([, value]) => Buffer.byteLength(value));

		expect(Math.max(...byteCounts)).toBeLessThan(2_000_000);
		expect(byteCounts.reduce((total, byteCount) => total + byteCount)).toBeLessThan(4_500_000);
	});

	test('is restored whole', async () => {
		const { queryClient } = await createPersistedQueryClient(cacheStorage);

		expect(queryClient.getQueryData(['bills']).items).toHaveLength(6000);
		expect(queryClient.getQueryData(['readings'])).toHaveLength(6000);
		expect(queryClient.getQueryData(['messages']).items).toHaveLength(500);
	});
});
