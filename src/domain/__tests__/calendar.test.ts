import { addDays, addMonths, countDaysBetween, getRomeDate } from '../calendar';

test('00:30 in Rome is already the next day on a phone set to New York', () => {
	expect(getRomeDate(new Date('2027-01-10T23:30:00Z'))).toBe('2027-01-11');
});

test('the Rome date follows summer time', () => {
	expect(getRomeDate(new Date('2027-07-10T22:30:00Z'))).toBe('2027-07-11');
});

test('addDays crosses a year boundary', () => {
	expect(addDays('2027-01-02', -3)).toBe('2026-12-30');
});

test('addMonths keeps the first day of the month', () => {
	expect(addMonths('2026-03-01', -12)).toBe('2025-03-01');
});

test('countDaysBetween counts a 23-hour day as one day', () => {
	expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});
