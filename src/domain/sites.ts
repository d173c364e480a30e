import type { Commodity, Supply, Unit } from '@/src/api/generated';

export const COMMODITIES = ['electricity', 'gas'] as const satisfies Commodity[];
export const UNITS = { electricity: 'kWh', gas: 'Sm3' } as const satisfies Record<Commodity, Unit>;
export const POINT_CODE_NAMES = { electricity: 'POD', gas: 'PDR' } as const satisfies Record<
	Commodity,
	string
>;

/** The account's supplies at one address. */
export type Site = {
	id: string;
	address: string;
	isActive: boolean;
	/** Active before closed, then electricity before gas. */
	supplies: Supply[];
};

/** Ignores case, spacing and commas, which differ between electricity and gas records. */
export function getSiteId(supply: Supply): string {
	return supply.address
		.toLowerCase()
		.replace(/[\s,.]+/g, ' ')
		.trim();
}

/** Returns the street and number: "Via Roma 1" of "Via Roma 1, 00100 Roma" or "Via Roma, 1, Roma". */
export function getStreet(address: string): string {
	return address.split(/,(?!\s*\d{1,4}(?!\d))/)[0]?.trim() ?? address;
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
			Number(second.isActive) - Number(first.isActive) || first.id.localeCompare(second.id)
	);
}
