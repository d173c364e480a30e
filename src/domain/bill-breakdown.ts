import type { BillLine } from '@/src/api/generated';

type BillBreakdown = { charges: BillLine[]; deductions: BillLine[]; chargesCents: number };

/** Splits `lines` by sign, because a proportion bar cannot draw a negative. A zero is left out. */
export function getBillBreakdown(lines: readonly BillLine[]): BillBreakdown {
	const charges = lines.filter((line) => line.amountCents > 0);

	return {
		charges,
		deductions: lines.filter((line) => line.amountCents < 0),
		chargesCents: charges.reduce((total, line) => total + line.amountCents, 0),
	};
}
