import type { Bill } from '@/src/api/generated';

/** Returns `recentBills`, then those of `olderBills` that are not among them. */
export function appendOlderBills(
	recentBills: readonly Bill[],
	olderBills: readonly Bill[] = []
): Bill[] {
	const recentIds = new Set(recentBills.map((bill) => bill.id));
	return [...recentBills, ...olderBills.filter((bill) => !recentIds.has(bill.id))];
}
