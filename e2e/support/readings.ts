import { addMonths, getMonthStart } from '@/src/domain/calendar';

import { today } from './back-office';

export const thisMonth = getMonthStart(today);

/**
 * Returns the reading rows of consecutive months that end with `lastMonth`. Each fixture is a
 * quantity, a row's fields, or null for a month with no reading.
 */
export function buildReadingRows(
	fixtures: (number | object | null)[],
	lastMonth = addMonths(thisMonth, -1)
) {
	return fixtures.flatMap((fixture, index) => {
		if (fixture === null) return [];
		const fields = typeof fixture === 'number' ? { quantity: fixture } : fixture;
		return { month: addMonths(lastMonth, index + 1 - fixtures.length), ...fields };
	});
}
