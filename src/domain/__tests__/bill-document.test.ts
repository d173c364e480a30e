import { buildBill } from '@/test/factories';

import { getPdfFileName } from '../bill-document';

const id = '0194d2a0-7b1c-7c3e-9f10-5a6b7c8d9e0f';

test.each([
	['E-27-00102', 'Favilla_E-27-00102_7c8d9e0f.pdf'],
	['2027/GAS n°12', 'Favilla_2027-GAS-n-12_7c8d9e0f.pdf'],
	['../bill', 'Favilla_-bill_7c8d9e0f.pdf'],
])('the PDF of bill "%s" is named %s', (number, expectedName) => {
	expect(getPdfFileName(buildBill({ id, number }))).toBe(expectedName);
});

test('two bills with one number have different file names', () => {
	const otherId = '0194d2a0-7b1c-7c3e-9f10-000000000001';

	expect(getPdfFileName(buildBill({ id }))).not.toBe(getPdfFileName(buildBill({ id: otherId })));
});
