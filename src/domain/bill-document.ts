import type { Bill } from '@/src/api/generated';

const MAX_NUMBER_LENGTH = 40;
const ID_SUFFIX_LENGTH = 8;

/**
 * Returns the name of a bill's saved PDF. A bill number may hold any character and repeats across
 * supplies and years, so it is reduced to letters and digits and followed by the end of the id.
 */
export function getPdfFileName(bill: Bill): string {
	const number = bill.number.replace(/[^a-z\d]+/gi, '-').slice(0, MAX_NUMBER_LENGTH);
	return `Favilla_${number}_${bill.id.slice(-ID_SUFFIX_LENGTH)}.pdf`;
}
