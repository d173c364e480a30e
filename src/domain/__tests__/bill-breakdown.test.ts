import { getBillBreakdown } from '../bill-breakdown';

const consumption = { kind: 'consumption', amountCents: 8000 } as const;
const vat = { kind: 'vat', amountCents: 800 } as const;
const bonus = { kind: 'bonus', amountCents: -3000 } as const;

test('a negative line is a deduction and does not reduce the charges', () => {
	expect(getBillBreakdown([consumption, bonus, vat])).toEqual({
		charges: [consumption, vat],
		deductions: [bonus],
		chargesCents: 8800,
	});
});

test('a bill of deductions alone has no charges', () => {
	expect(getBillBreakdown([bonus])).toEqual({
		charges: [],
		deductions: [bonus],
		chargesCents: 0,
	});
});

test('a line of zero is left out', () => {
	expect(getBillBreakdown([{ kind: 'excise', amountCents: 0 }])).toEqual({
		charges: [],
		deductions: [],
		chargesCents: 0,
	});
});
