import { screen } from '@testing-library/react-native';

import { addMonths, getMonthEnd } from '@/src/domain/calendar';

import { buildBill, buildReading } from '../factories';
import { pressButton, selectTab } from '../interactions';
import { renderApp } from '../render-app';
import { buildMonthlyReadings, skipMonths } from '../series';

function renderConsumption(fixtures) {
	return renderApp({ url: '/consumption', readings: [buildReading()], ...fixtures });
}

/** 600 paid bills of €1, 100 for each month back from December 2026. The newest 500 are synced. */
function buildLongBillHistory() {
	return Array.from({ length: 600 }, (_, index) => {
		const periodFrom = addMonths('2026-12-01', -Math.floor(index / 100));
		const periodTo = getMonthEnd(periodFrom);
		return buildBill({
			periodFrom,
			periodTo,
			issueDate: periodTo,
			amountCents: 100,
			status: 'paid',
		});
	});
}

describe('euros', () => {
	test('a partly billed month is labelled and left out of the average', async () => {
		await renderConsumption({
			bills: [
				buildBill({ periodFrom: '2026-11-01', periodTo: '2026-12-10', amountCents: 8000 }),
			],
		});

		await selectTab('Euro');

		expect(screen.getByLabelText('December 2026: €20.00, Partly billed')).toBeOnTheScreen();
		expect(screen.getByText('Average €60.00')).toBeOnTheScreen();
	});

	test('a supply with bills and no readings offers its costs', async () => {
		await renderConsumption({ readings: [], bills: [buildBill({ amountCents: 6100 })] });

		await pressButton('See monthly costs');

		expect(screen.getByLabelText('December 2026: €31.00')).toBeOnTheScreen();
	});

	test('a supply with no bills has no switch', async () => {
		await renderConsumption({ bills: [] });

		expect(screen.queryByRole('tab', { name: 'Euro' })).not.toBeOnTheScreen();
	});

	test('the usage chart does not fetch the bills beyond the synced ones', async () => {
		const app = await renderConsumption({ bills: buildLongBillHistory() });

		expect(app.api.mock.history.get.filter(({ url }) => url.includes('cursor'))).toEqual([]);
	});

	test('the cost chart fetches the bills beyond the synced ones', async () => {
		await renderConsumption({ bills: buildLongBillHistory() });

		await selectTab('Euro');

		expect(screen.getByLabelText('July 2026: €100.00')).toBeOnTheScreen();
	});

	test('offline, months that may lack a bill show no cost and say why', async () => {
		const app = await renderConsumption({ bills: buildLongBillHistory() });
		app.api.onEveryRequest().networkError();
		await app.relaunch({ url: '/consumption' });

		await selectTab('Euro');

		expect(screen.getByLabelText('August 2026: No cost data')).toBeOnTheScreen();
		expect(screen.getByText('Costs up to August 2026 need a connection.')).toBeOnTheScreen();
	});
});

describe('year to date', () => {
	test('it says how many months it leaves out', async () => {
		await renderConsumption({
			readings: buildMonthlyReadings('2025-01-01', [
				100,
				100,
				100,
				...skipMonths(9),
				80,
				null,
				90,
			]),
		});

		expect(screen.getByText('-15.0%')).toBeOnTheScreen();
		expect(screen.getByText(/^Leaves out 1 month that/)).toBeOnTheScreen();
	});

	test('it is absent in the first year', async () => {
		await renderConsumption({});

		expect(screen.queryByText('Year to date')).not.toBeOnTheScreen();
	});
});

describe('time bands', () => {
	test('they show the split of the selected month', async () => {
		await renderConsumption({
			readings: [buildReading({ f1Quantity: 62, f2Quantity: 60, f3Quantity: 78 })],
		});

		expect(screen.getAllByText(/^\d+%$/).map((text) => text.props.children)).toEqual([
			'31%',
			'30%',
			'39%',
		]);
	});

	test('they are absent when the reading does not carry them', async () => {
		await renderConsumption({});

		expect(screen.queryByText('Time bands')).not.toBeOnTheScreen();
	});
});
