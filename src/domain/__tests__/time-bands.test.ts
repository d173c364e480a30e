import { buildReading } from '@/test/factories';

import { splitTimeBands } from '../time-bands';

function splitQuantities(f1Quantity, f2Quantity, f3Quantity) {
	return splitTimeBands(buildReading({ f1Quantity, f2Quantity, f3Quantity }));
}

test('each band has its quantity and percentage', () => {
	expect(splitQuantities(62, 60, 78)).toEqual([
		{ band: 'f1', quantity: 62, percent: 31 },
		{ band: 'f2', quantity: 60, percent: 30 },
		{ band: 'f3', quantity: 78, percent: 39 },
	]);
});

test('three equal bands sum to 100 percent', () => {
	expect(splitQuantities(10, 10, 10).map((share) => share.percent)).toEqual([33, 34, 33]);
});

test('an unused band is 0 percent', () => {
	expect(splitQuantities(10, 0, 30).map((share) => share.percent)).toEqual([25, 0, 75]);
});

test.each([
	[null, null, null],
	[62, null, 78],
	[0, 0, 0],
])('bands of %s, %s and %s have no split', (f1Quantity, f2Quantity, f3Quantity) => {
	expect(splitQuantities(f1Quantity, f2Quantity, f3Quantity)).toBeNull();
});
