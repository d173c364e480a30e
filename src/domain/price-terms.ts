import type { Supply } from '@/src/api/generated';

import { type CalendarDate, countDaysBetween } from './calendar';

const NOTICE_DAY_COUNT = 60;

export type PriceTerms = { endDate: CalendarDate; state: 'current' | 'ending' | 'ended' };

/** Returns null for a closed supply, and when the back office has published no end date. */
export function getPriceTerms(supply: Supply, today: CalendarDate): PriceTerms | null {
	const endDate = supply.priceEndDate;
	if (supply.status === 'closed' || endDate === null) return null;

	const remainingDayCount = countDaysBetween(today, endDate);
	if (remainingDayCount < 0) return { endDate, state: 'ended' };
	return { endDate, state: remainingDayCount <= NOTICE_DAY_COUNT ? 'ending' : 'current' };
}
