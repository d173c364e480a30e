import type { BillLine } from '@/src/api/generated';

export type BillBreakdown = {
	/** The positive lines. Their `share` values, between 0 and 1, sum to 1. */
	charges: (BillLine & { share: number })[];
	/** The negative lines. They have no share, because a bar cannot draw one. */
	deductions: BillLine[];
	chargesCents: number;
};

/** Splits `lines` into charges and deductions. A line of zero is neither. */
export function getBillBreakdown(lines: readonly BillLine[]): BillBreakdown {
	const charges = lines.filter((line) => line.amountCents > 0);
	const chargesCents = charges.reduce((total, line) => total + line.amountCents, 0);

	return {
		charges: charges.map((line) => ({ ...line, share: line.amountCents / chargesCents })),
		deductions: lines.filter((line) => line.amountCents < 0),
		chargesCents,
	};
}
