import { formattersByLanguage } from '../formatters';

const { en, it: italian } = formattersByLanguage;

test('an English amount has a leading euro sign and a decimal point', () => {
	expect(en.formatMoney(123450)).toBe('€1,234.50');
});

test('an Italian amount groups four digits', () => {
	expect(italian.formatMoney(123450)).toBe('1.234,50\u00A0€');
});

test('a quantity below 1 keeps its decimals', () => {
	expect(en.formatQuantity(0.04)).toBe('0.04');
});

test.each([
	[43.8, '+43.8%'],
	[-6.1, '-6.1%'],
	[-0, '0.0%'],
])('the percent change %d reads %s', (percent, expectedText) => {
	expect(en.formatPercentChange(percent)).toBe(expectedText);
});

test.each([
	['2026-11-01', '2026-11-30', 'Nov 2026'],
	['2026-11-01', '2026-12-31', 'Nov – Dec 2026'],
	['2026-12-01', '2027-01-31', 'Dec 2026 – Jan 2027'],
])('the period %s to %s reads %s', (from, to, expectedText) => {
	expect(en.formatMonthRange(from, to)).toBe(expectedText);
});

test('an instant before today includes its date', () => {
	expect(en.formatInstant(new Date('2027-01-09T13:15:00Z'), '2027-01-11')).toBe('9 Jan, 08:15');
});
