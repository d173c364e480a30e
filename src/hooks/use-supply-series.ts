import type { Reading } from '@/src/api/generated';
import { PAGE_SIZE } from '@/src/api/pagination';
import type { CalendarDate } from '@/src/domain/calendar';
import { buildCostSeries } from '@/src/domain/consumption-costs';
import { getMonthBounds } from '@/src/domain/consumption-range';
import {
	buildReadingSeries,
	getLatestReceivedAt,
	type SeriesUnit,
} from '@/src/domain/consumption-series';

import { useBillHistory } from './use-bill-history';

/** Bills issued up to `cutoffDate` are not all on the phone, so their months have no cost. */
export type CostGap = { cutoffDate: CalendarDate; isLoading: boolean };

/** Returns a supply's series in `unit`. Only the cost series fetches the unsynced older bills. */
export function useSupplySeries(readings: readonly Reading[], supplyId: string, unit: SeriesUnit) {
	const isCost = unit === 'EUR';
	const { bills: billResource, olderBillsState } = useBillHistory({ shouldFetchOlder: isCost });
	const bills = billResource.data ?? [];
	const cutoffDate =
		olderBillsState === 'loaded' ? null : (bills[PAGE_SIZE - 1]?.issueDate ?? null);
	const readingSeries = buildReadingSeries(readings, supplyId);
	const series = isCost ? buildCostSeries(bills, supplyId, cutoffDate) : readingSeries;

	return {
		series,
		readingSeries,
		// With the readings' months included, a switch to euros keeps the same months on screen.
		bounds: getMonthBounds([...readingSeries, ...series]),
		receivedAt: getLatestReceivedAt(readingSeries.map((entry) => entry.reading)),
		hasBills: cutoffDate !== null || bills.some((bill) => bill.supplyId === supplyId),
		costGap:
			cutoffDate === null ? null : { cutoffDate, isLoading: olderBillsState === 'loading' },
	};
}
