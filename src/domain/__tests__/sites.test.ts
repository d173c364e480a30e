import { buildSupply } from '@/test/factories';

import { getLocality, getStreet, groupSites, searchSites } from '../sites';

test('supplies whose addresses differ only in case and spacing share a site', () => {
	const sites = groupSites([
		buildSupply({ address: 'Via Roma 1, Milano' }),
		buildSupply({ commodity: 'gas', address: 'VIA ROMA  1 MILANO' }),
	]);

	expect(sites).toHaveLength(1);
});

test('an active site comes before a closed one', () => {
	const sites = groupSites([
		buildSupply({ address: 'Corso Alfa 1', status: 'closed' }),
		buildSupply({ address: 'Via Zeta 2' }),
	]);

	expect(sites.map((site) => site.address)).toEqual(['Via Zeta 2', 'Corso Alfa 1']);
});

test.each([
	['Via Roma 1, 00100 Roma RM', 'Via Roma 1'],
	['Via Roma, 12/A, 00100 Roma RM', 'Via Roma, 12/A'],
	['Località Prova', 'Località Prova'],
])('the street of "%s" is "%s"', (address, expectedStreet) => {
	expect(getStreet(address)).toBe(expectedStreet);
});

test('an accent typed as an apostrophe does not split a site', () => {
	const sites = groupSites([
		buildSupply({ address: 'Via dell’Orto 1, Forlì FC' }),
		buildSupply({ commodity: 'gas', address: "VIA DELL'ORTO 1, FORLI' FC" }),
	]);

	expect(sites).toHaveLength(1);
});

test.each([
	['Via Roma 1, 00100 Roma RM', '00100 Roma RM'],
	['Via Roma, 12/A, 00100 Roma RM', '00100 Roma RM'],
	['Località Prova', undefined],
])('the locality of "%s" is %p', (address, expectedLocality) => {
	expect(getLocality(address)).toBe(expectedLocality);
});

test.each([
	['', ['Corso Alfa 1, Forlì', 'Via Zeta 2, Milano']],
	['forli', ['Corso Alfa 1, Forlì']],
	['milano zeta', ['Via Zeta 2, Milano']],
	['e000777', ['Via Zeta 2, Milano']],
	['torino', []],
])('a search for "%s" finds %j', (query, expectedAddresses) => {
	const sites = groupSites([
		buildSupply({ address: 'Corso Alfa 1, Forlì' }),
		buildSupply({ address: 'Via Zeta 2, Milano', pointCode: 'IT001E00077777' }),
	]);

	expect(searchSites(sites, query).map((site) => site.address)).toEqual(expectedAddresses);
});

test('house numbers sort by value', () => {
	const sites = groupSites([
		buildSupply({ address: 'Via Roma 10' }),
		buildSupply({ address: 'Via Roma 2' }),
	]);

	expect(sites.map((site) => site.address)).toEqual(['Via Roma 2', 'Via Roma 10']);
});
