import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildBill, buildMessage, buildReading, buildSupply } from '../factories';
import { routes } from '../fake-api';
import { advanceTime, renderApp } from '../render-app';

const gasSupply = buildSupply({ id: 'gas', commodity: 'gas', pointCode: '00880000000101' });
const closedSupply = buildSupply({
	id: 'closed',
	address: 'Corso Alfa 1, Torino',
	status: 'closed',
	endDate: '2026-03-31',
});

function getButton(name: RegExp | string) {
	return screen.getByRole('button', { name });
}

describe('bills', () => {
	test('the latest bill opens its detail', async () => {
		const app = await renderApp({ bills: [buildBill({ id: 'latest' })] });

		await fireEvent.press(getButton(/Latest bill/));

		expect(app.getPathname()).toBe('/bills/latest');
	});

	test('an overdue bill of a closed supply at another site is announced', async () => {
		await renderApp({
			supplies: [buildSupply(), closedSupply],
			bills: [buildBill({ supplyId: 'closed', dueDate: '2026-05-01', amountCents: 15875 })],
		});

		expect(getButton('1 overdue bill · €158.75')).toBeOnTheScreen();
	});

	test('the notice of several overdue bills opens Bills filtered to them', async () => {
		const app = await renderApp({
			bills: [buildBill({ dueDate: '2027-01-10' }), buildBill({ dueDate: '2026-12-10' })],
		});

		await fireEvent.press(getButton('2 overdue bills · €262.80'));

		expect([app.getPathname(), app.getSearchParams()]).toEqual([
			'/bills',
			{ status: 'overdue' },
		]);
	});

	test('the overdue notice appears when midnight passes in Rome', async () => {
		await renderApp({
			now: '2027-01-11T22:59:45Z',
			bills: [buildBill({ dueDate: '2027-01-11' })],
		});
		expect(screen.queryByText(/overdue bill/)).not.toBeOnTheScreen();

		await advanceTime(30_000);

		expect(getButton('1 overdue bill · €131.40')).toBeOnTheScreen();
	});

	test('Home says so when every bill is paid', async () => {
		await renderApp({ bills: [buildBill({ status: 'paid' })] });

		expect(getButton('Nothing to pay')).toBeOnTheScreen();
	});

	test('an active site with no bills announces the first one', async () => {
		await renderApp();

		expect(screen.getByText('Nothing billed yet')).toBeOnTheScreen();
	});
});

describe('consumption', () => {
	const november = buildReading({ month: '2026-11-01', quantity: 212 });
	const december = buildReading({ month: '2026-12-01', quantity: 199 });

	test('a card shows the latest month and its change against the previous one', async () => {
		await renderApp({ readings: [december, november] });

		expect(getButton(/Electricity/)).toHaveTextContent(/December199kWh-6\.1%vs Nov/);
	});

	test('the change is a dash when the previous month is missing', async () => {
		await renderApp({ readings: [december, buildReading({ month: '2026-10-01' })] });

		expect(getButton(/Electricity/)).toHaveTextContent(/199kWh—vs Nov/);
	});

	test('a partial month does not replace the latest complete one', async () => {
		const january = buildReading({
			month: '2027-01-01',
			quantity: 60,
			coverageEndDate: '2027-01-09',
		});
		await renderApp({ readings: [january, december] });

		expect(getButton(/Electricity/)).toHaveTextContent(/December199kWh/);
	});

	test('a first month that is still partial is shown and labelled', async () => {
		await renderApp({ readings: [{ ...december, coverageEndDate: '2026-12-20' }] });

		expect(screen.getByText('December · partial')).toBeOnTheScreen();
	});

	test('an estimated month is marked', async () => {
		await renderApp({ readings: [{ ...december, source: 'estimated' }] });

		expect(screen.getByText('December · est.')).toBeOnTheScreen();
	});

	test('a change against an estimated month is marked', async () => {
		await renderApp({ readings: [december, { ...november, source: 'estimated' }] });

		expect(screen.getByText('vs Nov · est.')).toBeOnTheScreen();
	});

	test('a month from a year ago is named with its year', async () => {
		await renderApp({ readings: [buildReading({ month: '2026-01-01' })] });

		expect(screen.getByText('Jan 2026')).toBeOnTheScreen();
	});

	test('two electricity supplies at one address get a card each', async () => {
		await renderApp({
			supplies: [buildSupply(), buildSupply({ id: 'garage', pointCode: 'IT001E00000102' })],
			readings: [december, buildReading({ supplyId: 'garage', quantity: 14 })],
		});

		expect(getButton(/IT001E00000101/)).toHaveTextContent(/199kWh/);
		expect(getButton(/IT001E00000102/)).toHaveTextContent(/December14kWh/);
	});

	test('a card opens Consumption on its supply', async () => {
		const app = await renderApp({ supplies: [buildSupply(), gasSupply] });

		await fireEvent.press(getButton(/Gas/));

		expect([app.getPathname(), app.getSearchParams()]).toEqual([
			'/consumption',
			{ supplyId: 'gas' },
		]);
	});

	test('a supply with no readings says so', async () => {
		await renderApp();

		expect(within(getButton(/Electricity/)).getByText('No readings yet')).toBeOnTheScreen();
	});

	test('"Updated at" is the arrival of the last reading, not the time of the sync', async () => {
		await renderApp({ readings: [buildReading({ receivedAt: '2027-01-03T13:15:00Z' })] });

		expect(screen.getByText('Updated at 3 Jan, 08:15')).toBeOnTheScreen();
	});
});

describe('sites', () => {
	test('an account with a closed and an active supply opens on the active one', async () => {
		await renderApp({ supplies: [closedSupply, buildSupply()] });

		expect(getButton('Address: Via Garibaldi 12')).toBeOnTheScreen();
	});

	test('a single supply has no switcher', async () => {
		await renderApp();

		expect(screen.queryByRole('button', { name: /^Address/ })).not.toBeOnTheScreen();
	});

	test('the selected site is remembered across launches', async () => {
		const app = await renderApp({ supplies: [closedSupply, buildSupply()] });
		await fireEvent.press(getButton(/^Address/));
		await fireEvent.press(screen.getByRole('radio', { name: /Corso Alfa 1/ }));

		await app.relaunch();

		expect(getButton('Address: Corso Alfa 1')).toBeOnTheScreen();
	});

	test('a long list of sites can be searched', async () => {
		const supplies = ['Alfa', 'Beta', 'Gamma', 'Delta', 'Zeta', 'Omega'].map((name) =>
			buildSupply({ id: name, address: `Via ${name} 1, Milano` })
		);
		await renderApp({ supplies });
		await fireEvent.press(getButton(/^Address/));

		await fireEvent.changeText(screen.getByLabelText('Search'), 'omega');

		expect(screen.getByRole('radio')).toHaveTextContent(/Via Omega 1/);
	});

	test('a site with only closed supplies says when they closed', async () => {
		await renderApp({ supplies: [closedSupply] });

		expect(screen.getByText('Closed on 31 Mar 2026')).toBeOnTheScreen();
	});

	test('an account with no supplies has an empty state', async () => {
		await renderApp({ supplies: [] });

		expect(screen.getByRole('heading', { name: 'No supplies yet' })).toBeOnTheScreen();
	});
});

describe('messages', () => {
	test('the card counts unread messages and names the newest', async () => {
		await renderApp({
			messages: [
				buildMessage({ title: 'Already read', readAt: '2027-01-10T09:00:00Z' }),
				buildMessage({ title: 'New gas bill' }),
				buildMessage(),
			],
		});

		expect(getButton(/2 unread messages/)).toHaveTextContent(/New gas bill/);
	});

	test('failed messages do not hide the latest bill', async () => {
		await renderApp({
			bills: [buildBill()],
			prepare: ({ api }) => api.mock.onGet(routes.messages).reply(500),
		});

		expect(getButton(/Latest bill/)).toBeOnTheScreen();
	});
});

test('only one prompt shows when a window is open and price terms are ending', async () => {
	await renderApp({
		supplies: [
			buildSupply({ priceEndDate: '2027-02-01' }),
			{ ...gasSupply, selfReadingFrom: '2027-01-08', selfReadingTo: '2027-01-14' },
		],
	});

	expect(getButton(/Send your gas reading/)).toBeOnTheScreen();
	expect(screen.queryByText(/price ends soon/)).not.toBeOnTheScreen();
});

test('a prompt about another site names its street', async () => {
	await renderApp({
		supplies: [
			buildSupply(),
			{ ...gasSupply, address: 'Via Zeta 2, Milano', priceEndDate: '2027-02-01' },
		],
	});

	expect(getButton(/Your gas price ends soon/)).toHaveTextContent(/1 Feb Via Zeta 2/);
});

test('the first load shows a skeleton', async () => {
	await renderApp({
		prepare: ({ api }) => api.onEveryRequest().reply(() => new Promise(() => {})),
	});

	expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});
