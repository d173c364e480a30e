import type { Reading } from '@/src/api/generated';

import { allocateProportionally } from './allocation';

const TIME_BANDS = ['f1', 'f2', 'f3'] as const;

export type TimeBand = (typeof TIME_BANDS)[number];
export type TimeBandShare = { band: TimeBand; quantity: number; percent: number };

/** Returns whole percentages that sum to 100, or null unless all three bands are known and used. */
export function splitTimeBands(reading: Reading): TimeBandShare[] | null {
	const bands = TIME_BANDS.flatMap((band) => {
		const quantity = reading[`${band}Quantity`];
		return quantity === null ? [] : { band, quantity };
	});
	const quantities = bands.map(({ quantity }) => quantity);
	if (bands.length < TIME_BANDS.length || Math.max(...quantities) === 0) return null;
	const percents = allocateProportionally(100, quantities);

	return bands.map((band, index) => ({ ...band, percent: percents[index] ?? 0 }));
}
