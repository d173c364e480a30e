import type { Commodity, Supply, Unit } from '@/src/api/generated';

export const COMMODITIES = ['electricity', 'gas'] as const satisfies Commodity[];
export const UNITS = { electricity: 'kWh', gas: 'Sm3' } as const satisfies Record<Commodity, Unit>;
export const POINT_CODE_NAMES = { electricity: 'POD', gas: 'PDR' } as const satisfies Record<
	Commodity,
	string
>;

const addressCollator = new Intl.Collator('it', { numeric: true });

/** The account's supplies at one address. */
export type Site = {
	id: string;
	address: string;
	isActive: boolean;
	/** Active before closed, then electricity before gas. */
	supplies: Supply[];
};

/** Drops case, accents, spacing and punctuation, which differ between records of one address. */
function normalizeText(text: string): string {
	return text
		.normalize('NFD')
		.toLowerCase()
		.replace(/[\u0300-\u036f]/g, '')
		.replace(/[\s,.'’]+/g, ' ')
		.trim();
}

export function getSiteId(supply: Supply): string {
	return normalizeText(supply.address);
}

/** "POD IT001E12345678" */
export function formatPointCode(supply: Supply): string {
	return `${POINT_CODE_NAMES[supply.commodity]} ${supply.pointCode}`;
}

/** Returns the street and number: "Via Roma 1" of "Via Roma 1, 00100 Roma" or "Via Roma, 1, Roma". */
export function getStreet(address: string): string {
	return address.split(/,(?!\s*\d{1,4}(?!\d))/)[0]?.trim() ?? address;
}

/** Returns what follows the street, "00100 Roma", or undefined when `address` is only a street. */
export function getLocality(address: string): string | undefined {
	return (
		address
			.trim()
			.slice(getStreet(address).length)
			.replace(/^[\s,]+/, '') || undefined
	);
}

function compareSupplies(first: Supply, second: Supply): number {
	return (
		Number(second.status === 'active') - Number(first.status === 'active') ||
		COMMODITIES.indexOf(first.commodity) - COMMODITIES.indexOf(second.commodity) ||
		first.pointCode.localeCompare(second.pointCode)
	);
}

/** Returns the sites of `supplies`, active ones first, then by address. */
export function groupSites(supplies: readonly Supply[]): Site[] {
	const sitesById = new Map<string, Site>();
	for (const supply of [...supplies].sort(compareSupplies)) {
		const id = getSiteId(supply);
		const site = sitesById.get(id) ?? {
			id,
			address: supply.address,
			isActive: supply.status === 'active',
			supplies: [],
		};
		site.supplies.push(supply);
		sitesById.set(id, site);
	}
	return [...sitesById.values()].sort(
		(first, second) =>
			Number(second.isActive) - Number(first.isActive) ||
			addressCollator.compare(first.id, second.id)
	);
}

/** Returns the sites whose address or point codes contain every word of `query`. */
export function searchSites(sites: readonly Site[], query: string): Site[] {
	const words = normalizeText(query).split(' ');

	return sites.filter((site) => {
		const text = normalizeText([site.address, ...site.supplies.map(formatPointCode)].join(' '));
		return words.every((word) => text.includes(word));
	});
}
