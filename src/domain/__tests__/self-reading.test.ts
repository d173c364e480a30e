import { buildReading, buildSelfReading, buildSupply } from '@/test/factories';

import {
	calculatePlausibleLimit,
	createSelfReadingSchema,
	getLastKnownValue,
	getSelfReadingWindow,
	listMeterHistory,
} from '../self-reading';

const supply = buildSupply({
	selfReadingFrom: '2027-01-08',
	selfReadingTo: '2027-01-14',
	meterDigits: 5,
	lastMeterValue: 4000,
	lastMeterDate: '2026-10-01',
});

describe('getSelfReadingWindow', () => {
	test.each([
		['2027-01-07', 'upcoming'],
		['2027-01-08', 'open'],
		['2027-01-14', 'open'],
		['2027-01-15', 'ended'],
	])('on %s the window of 8 to 14 January is %s', (today, expectedState) => {
		expect(getSelfReadingWindow(supply, today)?.state).toBe(expectedState);
	});

	test('a remotely read supply has no window', () => {
		expect(getSelfReadingWindow(buildSupply(), '2027-01-11')).toBeNull();
	});

	test('a closed supply has no window', () => {
		expect(getSelfReadingWindow({ ...supply, status: 'closed' }, '2027-01-11')).toBeNull();
	});
});

describe('getLastKnownValue', () => {
	const november = { windowFrom: '2026-11-08', submittedAt: '2026-11-09T09:00:00Z' };

	test('a higher value sent in an earlier window replaces the published one', () => {
		const selfReadings = [buildSelfReading({ ...november, value: 4200 })];

		expect(getLastKnownValue(supply, selfReadings)?.value).toBe(4200);
	});

	test('the value of the current window does not count, so a correction may go down', () => {
		expect(getLastKnownValue(supply, [buildSelfReading({ value: 44000 })])?.value).toBe(4000);
	});

	test('a value sent before the published one does not count, as after a meter change', () => {
		const newMeterSupply = { ...supply, lastMeterValue: 0, lastMeterDate: '2026-12-01' };
		const selfReadings = [buildSelfReading({ ...november, value: 4200 })];

		expect(getLastKnownValue(newMeterSupply, selfReadings)?.value).toBe(0);
	});

	test('a value of another supply does not count', () => {
		const selfReadings = [buildSelfReading({ ...november, supplyId: 'other', value: 9000 })];

		expect(getLastKnownValue(supply, selfReadings)?.value).toBe(4000);
	});
});

describe('listMeterHistory', () => {
	test('the published value is listed by date among the sent ones', () => {
		const selfReadings = [
			buildSelfReading({ value: 4321, submittedAt: '2027-01-09T23:30:00Z' }),
			buildSelfReading({
				value: 3900,
				submittedAt: '2026-09-09T09:00:00Z',
				acknowledgedAt: '2026-09-10T09:00:00Z',
			}),
		];

		expect(listMeterHistory(supply, selfReadings)).toEqual([
			{ value: 4321, date: '2027-01-10', status: 'sent' },
			{ value: 4000, date: '2026-10-01', status: 'published' },
			{ value: 3900, date: '2026-09-09', status: 'accepted' },
		]);
	});

	test('a sent value that the back office published back is listed once', () => {
		const selfReadings = [
			buildSelfReading({ value: 4000, submittedAt: '2026-10-01T09:00:00Z' }),
		];

		expect(listMeterHistory(supply, selfReadings)).toHaveLength(1);
	});
});

describe('createSelfReadingSchema', () => {
	const schema = createSelfReadingSchema(supply, getLastKnownValue(supply, []));

	test.each(['4000', '04321', '99999'])('"%s" is accepted', (value) => {
		expect(schema.safeParse({ value }).success).toBe(true);
	});

	test.each([
		['', 'required'],
		['432,5', 'invalid'],
		['4.321', 'invalid'],
		['-4321', 'invalid'],
		['100000', 'too_long'],
		['3999', 'below_last_reading'],
	])('"%s" is refused as %s', (value, expectedCode) => {
		const issues = schema.safeParse({ value }).error?.issues;

		expect(issues?.map((issue) => issue.message)).toEqual([expectedCode]);
	});
});

describe('calculatePlausibleLimit', () => {
	const readings = [
		buildReading({ month: '2026-12-01', quantity: 300 }),
		buildReading({ month: '2026-11-01', quantity: 500 }),
	];

	function calculateLimit(date, supplyReadings) {
		const lastKnown = { value: 4000, date, status: 'published' };
		return calculatePlausibleLimit(supply, lastKnown, supplyReadings, '2027-01-11');
	}

	test('60 days allow three times the peak month twice over', () => {
		expect(calculateLimit('2026-11-12', readings)).toBe(7000);
	});

	test.each(['2027-01-10', null])('a last value dated %p allows one whole month', (date) => {
		expect(calculateLimit(date, readings)).toBe(5500);
	});

	test('summer gas readings do not make a normal winter month implausible', () => {
		expect(calculateLimit('2026-12-12', [buildReading({ quantity: 11 })])).toBe(4600);
	});
});
