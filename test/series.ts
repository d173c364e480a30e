import type { Reading } from '@/src/api/generated';
import { addMonths } from '@/src/domain/calendar';
import { buildReadingSeries } from '@/src/domain/consumption-series';

import { buildReading } from './factories';

/** A quantity, a reading's fields, or null for a month with no reading. */
type MonthFixture = number | object | null;

/** Returns the readings of consecutive months that start with `firstMonth`. */
export function buildMonthlyReadings(
	firstMonth: string,
	fixtures: MonthFixture[],
	sharedFields: Partial<Reading> = {}
): Reading[] {
	return fixtures.flatMap((fixture, index) => {
		if (fixture === null) return [];
		const fields = typeof fixture === 'number' ? { quantity: fixture } : fixture;
		return buildReading({ month: addMonths(firstMonth, index), ...sharedFields, ...fields });
	});
}

export function buildSeries(firstMonth: string, fixtures: MonthFixture[]) {
	return buildReadingSeries(buildMonthlyReadings(firstMonth, fixtures), 'supply-1');
}

/** Returns `monthCount` months with no reading. */
export function skipMonths(monthCount: number): null[] {
	return Array.from({ length: monthCount }, () => null);
}
