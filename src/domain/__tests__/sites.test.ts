import { buildSupply } from '@/test/factories';

import { getStreet, groupSites } from '../sites';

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
