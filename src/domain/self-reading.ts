import { z } from 'zod';

import type { Reading, SelfReading, Supply } from '@/src/api/generated';

import { type CalendarDate, countDaysBetween, getRomeDate } from './calendar';
import { buildReadingSeries } from './consumption-series';
import { UNITS } from './sites';
import { failWith } from './validation';

const MAX_METER_DIGITS = 9;
const DAYS_PER_MONTH = 30;
const PEAK_LOOKBACK_MONTH_COUNT = 12;
/** About a typical home's peak month in both kWh and Sm3, for a supply with little history. */
const MIN_MONTHLY_PEAK = 200;
const IMPLAUSIBLE_PEAK_MULTIPLE = 3;

/** Both ends are inclusive. */
type SelfReadingWindow = {
	from: CalendarDate;
	to: CalendarDate;
	state: 'upcoming' | 'open' | 'ended';
};

/** A value of the meter's cumulative register. The back office may publish one with no date. */
export type MeterValue = {
	value: number;
	date: CalendarDate | null;
	status: 'sent' | 'accepted' | 'published';
};

/** Returns null for a supply that needs no self reading: a closed or a remotely read one. */
export function getSelfReadingWindow(
	{ status, selfReadingFrom: from, selfReadingTo: to }: Supply,
	today: CalendarDate
): SelfReadingWindow | null {
	if (status === 'closed' || from === null || to === null) return null;
	if (today < from) return { from, to, state: 'upcoming' };
	return { from, to, state: today > to ? 'ended' : 'open' };
}

/** Returns what the customer has sent for the supply's current window. */
export function findCurrentSelfReading(
	supply: Supply,
	selfReadings: readonly SelfReading[]
): SelfReading | undefined {
	return selfReadings.find(
		({ supplyId, windowFrom }) =>
			supplyId === supply.id && windowFrom === supply.selfReadingFrom
	);
}

/** Returns the customer's self readings and the supplier's last value, newest first. */
export function listMeterHistory(
	{ id, lastMeterValue, lastMeterDate }: Supply,
	selfReadings: readonly SelfReading[]
): MeterValue[] {
	const values = selfReadings
		.filter(({ supplyId }) => supplyId === id)
		.map(({ value, submittedAt, acknowledgedAt }): MeterValue => ({
			value,
			date: getRomeDate(new Date(submittedAt)),
			status: acknowledgedAt === null ? 'sent' : 'accepted',
		}));
	const isPublishedValueListed = values.some(
		({ value, date }) => value === lastMeterValue && date === lastMeterDate
	);
	if (lastMeterValue !== null && !isPublishedValueListed) {
		values.push({ value: lastMeterValue, date: lastMeterDate, status: 'published' });
	}
	return values.sort((first, second) => (second.date ?? '').localeCompare(first.date ?? ''));
}

/**
 * Returns the supplier's last value, or a higher one sent since then in an earlier window. The
 * current window does not count, so a correction may go down. The server applies the same rule.
 */
export function getLastKnownValue(
	supply: Supply,
	selfReadings: readonly SelfReading[]
): MeterValue | undefined {
	const recentSelfReadings = selfReadings.filter(
		({ windowFrom, submittedAt }) =>
			windowFrom < (supply.selfReadingFrom ?? '') &&
			getRomeDate(new Date(submittedAt)) > (supply.lastMeterDate ?? '')
	);

	return listMeterHistory(supply, recentSelfReadings).sort(
		(first, second) => second.value - first.value
	)[0];
}

/** "4821 Sm3". It has no thousands separator, because on a meter a comma starts the decimals. */
export function formatMeterValue(supply: Supply, value: number): string {
	return `${value}\u00A0${UNITS[supply.commodity]}`;
}

export function getMaxDigitCount(supply: Supply): number {
	return supply.meterDigits ?? MAX_METER_DIGITS;
}

/** A separator is refused rather than dropped: dropping it would turn "4321,5" into 43215. */
export function createSelfReadingSchema(supply: Supply, lastKnown: MeterValue | undefined) {
	return z.object({
		value: z
			.string()
			.min(1, failWith('required'))
			.regex(/^\d+$/, failWith('invalid'))
			.max(getMaxDigitCount(supply), failWith('too_long'))
			.refine(
				(digits) => Number(digits) >= (lastKnown?.value ?? 0),
				failWith('below_last_reading')
			),
	});
}

/**
 * Returns the highest value that needs no confirmation: three times the supply's peak month for
 * each month since `lastKnown`. An extra digit, the usual mistake, goes far beyond it.
 */
export function calculatePlausibleLimit(
	supply: Supply,
	lastKnown: MeterValue,
	readings: readonly Reading[],
	today: CalendarDate
): number {
	const recentQuantities = buildReadingSeries(readings, supply.id)
		.slice(-PEAK_LOOKBACK_MONTH_COUNT)
		.map((entry) => entry.value);
	const monthlyPeak = Math.max(MIN_MONTHLY_PEAK, ...recentQuantities);
	const dayCount = Math.max(DAYS_PER_MONTH, countDaysBetween(lastKnown.date ?? today, today));

	return lastKnown.value + (IMPLAUSIBLE_PEAK_MULTIPLE * monthlyPeak * dayCount) / DAYS_PER_MONTH;
}
