export const PAGE_SIZE = 500;

type PageQuery = { cursor?: string; limit: number };
type FetchPage<Item> = (
	query: PageQuery
) => Promise<{ data: { items: Item[]; nextCursor: string | null } }>;

/** Follows `nextCursor` from `startCursor` to the last page. */
export async function fetchAllPages<Item>(
	fetchPage: FetchPage<Item>,
	startCursor?: string
): Promise<Item[]> {
	const items: Item[] = [];
	let cursor = startCursor;
	do {
		const { data } = await fetchPage({ cursor, limit: PAGE_SIZE });
		items.push(...data.items);
		cursor = data.nextCursor ?? undefined;
	} while (cursor !== undefined);
	return items;
}
