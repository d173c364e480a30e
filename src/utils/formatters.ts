import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { it } from 'date-fns/locale/it';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from '@/src/api/generated';
import { type CalendarDate, getLocalDate, getRomeDate, getYear } from '@/src/domain/calendar';

const LOCALES = {
	en: { numberLocale: 'en-GB', dateLocale: enUS },
	it: { numberLocale: 'it-IT', dateLocale: it },
};

const DATE_PATTERNS = {
	dayMonth: 'd MMM',
	full: 'd MMM yyyy',
	long: 'd MMMM yyyy',
	month: 'MMMM',
	monthShort: 'MMM',
	monthInitial: 'MMMMM',
	monthYear: 'MMMM yyyy',
	monthShortYear: 'MMM yyyy',
};

/** Italian month names are lower case inside a sentence; this raises one that starts a title. */
export function capitalize(text: string): string {
	return text.charAt(0).toUpperCase() + text.slice(1);
}

function createFormatters(language: Language) {
	const { numberLocale, dateLocale } = LOCALES[language];
	// Without `useGrouping`, Italian locale data leaves four-digit numbers ungrouped.
	const createNumberFormat = (options: Intl.NumberFormatOptions) =>
		new Intl.NumberFormat(numberLocale, { useGrouping: true, ...options });
	const moneyFormat = createNumberFormat({ style: 'currency', currency: 'EUR' });
	const unitPriceFormat = createNumberFormat({
		style: 'currency',
		currency: 'EUR',
		minimumFractionDigits: 3,
	});
	const coarseFormat = createNumberFormat({ maximumFractionDigits: 1 });
	const fineFormat = createNumberFormat({ maximumFractionDigits: 3 });
	const percentFormat = createNumberFormat({
		minimumFractionDigits: 1,
		maximumFractionDigits: 1,
	});

	function formatDate(date: CalendarDate, style: keyof typeof DATE_PATTERNS = 'full'): string {
		return format(parseISO(date), DATE_PATTERNS[style], { locale: dateLocale });
	}

	/** "26 Jan", with the year when it is not the year of `today`. */
	function formatDay(date: CalendarDate, today: CalendarDate): string {
		return formatDate(date, getYear(date) === getYear(today) ? 'dayMonth' : 'full');
	}

	return {
		formatDate,
		formatDay,
		formatMoney: (cents: number): string => moneyFormat.format(cents / 100),
		/** "€0.152": the price of one kWh or Sm3 changes by less than a cent. */
		formatUnitPrice: (cents: number): string => unitPriceFormat.format(cents / 100),
		/** One decimal at most, and three below 1 so that a small quantity does not read as 0. */
		formatQuantity: (quantity: number): string =>
			(Math.abs(quantity) < 1 ? fineFormat : coarseFormat).format(quantity),
		/** "+43.8%". The sign is added here because Hermes on iOS lacks `signDisplay`. */
		formatPercentChange: (percent: number): string =>
			`${percent > 0 ? '+' : ''}${percentFormat.format(percent === 0 ? 0 : percent)}%`,
		/** "Nov – Dec 2026" */
		formatMonthRange(from: CalendarDate, to: CalendarDate): string {
			const end = formatDate(to, 'monthShortYear');
			if (formatDate(from, 'monthShortYear') === end) return end;
			const startStyle = getYear(from) === getYear(to) ? 'monthShort' : 'monthShortYear';
			return `${formatDate(from, startStyle)} – ${end}`;
		},
		/** "1 Nov – 31 Dec 2026" */
		formatDateRange: (from: CalendarDate, to: CalendarDate): string =>
			`${formatDay(from, to)} – ${formatDate(to)}`,
		/** "08:15" in the phone's time zone, or "9 Jan, 08:15" when `instant` is not on `today`. */
		formatInstant(instant: Date, today: CalendarDate): string {
			const time = format(instant, 'HH:mm');
			if (getRomeDate(instant) === today) return time;
			return `${formatDay(getLocalDate(instant), today)}, ${time}`;
		},
	};
}

export type Formatters = ReturnType<typeof createFormatters>;

export const formattersByLanguage: Record<Language, Formatters> = {
	en: createFormatters('en'),
	it: createFormatters('it'),
};
