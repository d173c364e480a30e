import { buildSupply } from '@/test/factories';

import { getPriceTerms } from '../price-terms';

test.each([
	['2027-03-13', 'current'],
	['2027-03-12', 'ending'],
	['2027-01-11', 'ending'],
	['2027-01-10', 'ended'],
])('on 2027-01-11, price terms that end on %s are %s', (priceEndDate, expectedState) => {
	expect(getPriceTerms(buildSupply({ priceEndDate }), '2027-01-11')?.state).toBe(expectedState);
});

test('a supply with no end date has no price terms', () => {
	expect(getPriceTerms(buildSupply(), '2027-01-11')).toBeNull();
});

test('a closed supply has no price terms', () => {
	const supply = buildSupply({ status: 'closed', priceEndDate: '2027-02-01' });

	expect(getPriceTerms(supply, '2027-01-11')).toBeNull();
});
