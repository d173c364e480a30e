import { screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';

import { buildReading } from '../factories';
import { routes } from '../fake-api';
import { pressButton, selectRadio, selectTab } from '../interactions';
import { advanceTime, renderApp } from '../render-app';
import { buildMonthlyReadings, skipMonths } from '../series';

jest.mock('expo-haptics');

function renderConsumption(firstMonth, fixtures) {
	return renderApp({ url: '/consumption', readings: buildMonthlyReadings(firstMonth, fixtures) });
}

function listBarLabels() {
	return screen.getAllByRole('radio').map((bar) => bar.props.accessibilityLabel);
}

function getSelectedBar() {
	return screen.getByRole('radio', { checked: true });
}

describe('chart', () => {
	test('a screen reader reads every bar with its variant', async () => {
		await renderConsumption('2026-08-01', [
			120_000,
			{ quantity: 0.4, source: 'estimated' },
			0,
			null,
			199,
			{ quantity: 60, coverageEndDate: '2027-01-09' },
		]);

		expect(listBarLabels()).toEqual([
			'August 2026: 120,000 kWh',
			'September 2026: 0.4 kWh, estimated',
			'October 2026: 0 kWh',
			'November 2026: No reading',
			'December 2026: 199 kWh',
			'January 2027: 60 kWh, Partial reading',
		]);
	});

	test('a bar reads the year before as well', async () => {
		await renderConsumption('2025-12-01', [231, ...skipMonths(11), 199]);

		expect(getSelectedBar()).toHaveAccessibleName(
			'December 2026: 199 kWh, year before 231 kWh'
		);
	});

	test('100, 0 and 100 average 66.7', async () => {
		await renderConsumption('2026-10-01', [100, 0, 100]);

		expect(screen.getByText('Average 66.7 kWh')).toBeOnTheScreen();
	});

	test('a month with only an estimate is marked "est."', async () => {
		await renderConsumption('2026-12-01', [{ source: 'estimated' }]);

		expect(screen.getByText('December 2026 · est.')).toBeOnTheScreen();
	});

	test('"Updated at" is the time of the reading and not of the sync', async () => {
		await renderConsumption('2026-12-01', [{ receivedAt: '2027-01-03T13:15:00Z' }]);

		expect(screen.getByText('Updated at 3 Jan, 08:15')).toBeOnTheScreen();
	});

	test('a tap on a bar selects its month', async () => {
		await renderConsumption('2026-10-01', [100, 150, 120]);

		await selectRadio(/^November/);

		expect(screen.getByText('+50.0%')).toBeOnTheScreen();
	});

	test('only a change of month plays a haptic', async () => {
		await renderConsumption('2026-11-01', [150, 120]);
		selectionAsync.mockClear();

		await selectRadio(/^November/);
		await selectRadio(/^November/);

		expect(selectionAsync).toHaveBeenCalledTimes(1);
	});
});

describe('range', () => {
	const YEAR_2026 = [...Array(6).fill(200), ...Array(6).fill(100)];

	test('12 months average the whole year', async () => {
		await renderConsumption('2026-01-01', YEAR_2026);

		await selectTab('12 mo');

		expect(screen.getByText('Average 150 kWh')).toBeOnTheScreen();
	});

	test('paging back selects the latest month of the earlier page', async () => {
		await renderConsumption('2026-01-01', YEAR_2026);

		await pressButton('Earlier months');

		expect(getSelectedBar()).toHaveAccessibleName('June 2026: 200 kWh');
	});

	test('paging stops at the first reading', async () => {
		await renderConsumption('2026-01-01', YEAR_2026);

		await pressButton('Earlier months');

		expect(screen.getByRole('button', { name: 'Earlier months' })).toBeDisabled();
	});

	test('a shorter range keeps the selected month on screen', async () => {
		await renderConsumption('2026-01-01', YEAR_2026);
		await selectTab('12 mo');
		await selectRadio(/^February/);

		await selectTab('6 mo');

		expect(getSelectedBar()).toHaveAccessibleName('February 2026: 200 kWh');
	});
});

describe('savings and feedback', () => {
	test('higher usage reads "used more" and "Usage up noticeably"', async () => {
		await renderConsumption('2025-12-01', [100, ...skipMonths(11), 125]);

		expect(screen.getByText('You used 25 kWh more')).toBeOnTheScreen();
		expect(screen.getByText('Usage up noticeably')).toBeOnTheScreen();
	});

	test('without last year, the feedback names the previous month as its base', async () => {
		await renderConsumption('2026-11-01', [100, 104]);

		expect(screen.getByText('Not enough history')).toBeOnTheScreen();
		expect(screen.getByText('Stable')).toBeOnTheScreen();
		expect(screen.getByText('Compared with November 2026')).toBeOnTheScreen();
	});

	test('savings that rest on an estimate are marked "est."', async () => {
		await renderConsumption('2025-12-01', [{ source: 'estimated' }, ...skipMonths(11), 125]);

		expect(screen.getByText('Compared with December 2025 · est.')).toBeOnTheScreen();
	});

	test('9 days of January against all of last January do not read "Good, usage down"', async () => {
		await renderConsumption('2026-01-01', [
			...Array(12).fill(200),
			{ quantity: 60, coverageEndDate: '2027-01-09' },
		]);

		await selectRadio(/^January 2027/);

		expect(screen.getByText('Reading up to 9 Jan')).toBeOnTheScreen();
		expect(screen.queryByText('Good, usage down')).not.toBeOnTheScreen();
	});

	test('a missing previous month shows "—" and no comparison with the month before it', async () => {
		await renderConsumption('2026-10-01', [100, null, 120]);

		expect(screen.getAllByText('—')).toHaveLength(2);
		expect(screen.queryByText('+20.0%')).not.toBeOnTheScreen();
	});
});

describe('two-month picker', () => {
	async function openPicker() {
		await renderConsumption('2025-03-01', [300, ...skipMonths(8), 231, ...skipMonths(11), 199]);
		await pressButton('Compare any two months');
	}

	test('it opens on the selected month and the year before', async () => {
		await openPicker();

		expect(screen.getByText('32 kWh less than in December 2025')).toBeOnTheScreen();
	});

	test('both months can be changed, across years', async () => {
		await openPicker();

		await selectTab(/^Month/);
		await pressButton('Previous year');
		await selectRadio('March 2025');

		expect(screen.getByText('69 kWh more than in December 2025')).toBeOnTheScreen();
	});

	test('a month with no reading is disabled', async () => {
		await openPicker();

		expect(screen.getByRole('radio', { name: 'April 2025' })).toBeDisabled();
	});
});

describe('states', () => {
	test('a supply with no readings says so', async () => {
		await renderApp({ url: '/consumption' });

		expect(screen.getByText('No readings yet')).toBeOnTheScreen();
	});

	test('an account with no supplies says so', async () => {
		await renderApp({ url: '/consumption', supplies: [] });

		expect(screen.getByText('No supplies yet')).toBeOnTheScreen();
	});

	test('"Try again" after a failed first load shows the chart', async () => {
		const app = await renderApp({
			url: '/consumption',
			readings: [buildReading()],
			prepare: ({ api }) => api.mock.onGet(routes.readings).reply(500),
		});
		await advanceTime(10_000);
		app.api.serveFixtures();

		await pressButton('Try again');

		expect(screen.getByText('Average 199 kWh')).toBeOnTheScreen();
	});
});
