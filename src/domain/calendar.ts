import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { formatISO } from 'date-fns/formatISO';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';

/**
 * A `YYYY-MM-DD` date with no time zone. Such strings compare in date order. Parse one with
 * `parseISO`, which gives local midnight: `new Date()` gives UTC, the previous day in New York.
 */
export type CalendarDate = string;

const romeDateFormat = new Intl.DateTimeFormat('en-US', {
	timeZone: 'Europe/Rome',
	year: 'numeric',
	month: '2-digit',
	day: '2-digit',
});

/** Returns the date in Rome at `instant`, whatever the phone's time zone. */
export function getRomeDate(instant: Date): CalendarDate {
	const [month, day, year] = romeDateFormat.format(instant).split('/');
	return `${year}-${month}-${day}`;
}

/** Returns the date of `instant` in the phone's time zone. */
export function getLocalDate(instant: Date): CalendarDate {
	return formatISO(instant, { representation: 'date' });
}

export function getYear(date: CalendarDate): number {
	return Number(date.slice(0, 4));
}

export function getMonthStart(date: CalendarDate): CalendarDate {
	return `${date.slice(0, 7)}-01`;
}

export function getMonthEnd(date: CalendarDate): CalendarDate {
	return getLocalDate(lastDayOfMonth(parseISO(date)));
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
	return getLocalDate(addDaysToDate(parseISO(date), dayCount));
}

export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
	return getLocalDate(addMonthsToDate(parseISO(date), monthCount));
}

/** Returns a negative count when `to` is before `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
	return differenceInCalendarDays(parseISO(to), parseISO(from));
}

/** Counts month boundaries: 31 January to 1 February is 1. */
export function countMonthsBetween(from: CalendarDate, to: CalendarDate): number {
	return differenceInCalendarMonths(parseISO(to), parseISO(from));
}
