import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import type { Bill } from '@/src/api/generated';

import { buildBill } from '../factories';
import { pressButton } from '../interactions';
import { renderApp } from '../render-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const BILL_URL = /\/bills\/selected$/;
const TRANSFER = { transferPayee: 'Favilla Energia', transferIban: 'IT60X0542811101000000123456' };

function renderBill(overrides: Partial<Bill>, otherBills: Bill[] = []) {
	const bill = buildBill({ id: 'selected', ...overrides });
	return renderApp({ url: '/bills/selected', bills: [bill, ...otherBills] });
}

test('a paid bill shows its amounts, period, supply and dates', async () => {
	await renderBill({ status: 'paid', paidAt: '2027-01-09T23:00:00Z' });

	for (const text of [
		'Paid on 10 Jan',
		'€119.45',
		'€11.95',
		'1 Nov – 31 Dec 2026',
		'411 kWh',
		'POD IT001E00000101',
		'26 Jan 2027',
		'10 Jan 2027',
	]) {
		expect(screen.getByText(text)).toBeOnTheScreen();
	}
});

test('an overpaid bill shows what was paid', async () => {
	await renderBill({ status: 'paid', amountCents: 13140, paidCents: 15000 });

	expect(screen.getByText('€150.00')).toBeOnTheScreen();
});

test('a credit shows no paid amount', async () => {
	await renderBill({ amountCents: -1860 });

	expect(screen.getByText('Credit')).toBeOnTheScreen();
	expect(screen.queryByText('Already paid')).not.toBeOnTheScreen();
});

test('a bill with no optional data has no optional section', async () => {
	await renderBill({});

	expect(screen.getByText('Amounts')).toBeOnTheScreen();
	expect(screen.queryByText(/How to pay|Why it changed|What you are/)).not.toBeOnTheScreen();
});

describe('a bill that is not cached', () => {
	test('is fetched by id', async () => {
		await renderApp({
			url: '/bills/selected',
			prepare: ({ api }) => api.mock.onGet(BILL_URL).reply(200, buildBill()),
		});

		expect(screen.getByText('Bill E-27-00102')).toBeOnTheScreen();
	});

	test.each([
		[404, 'not_found'],
		[422, 'validation_failed'],
	])('is unknown after a %i, with a way to the list', async (status, code) => {
		const app = await renderApp({
			url: '/bills/selected',
			prepare: ({ api }) => api.mock.onGet(BILL_URL).reply(status, { code }),
		});

		await pressButton('See all bills');

		expect(app.getPathname()).toBe('/bills');
	});

	test('offers a retry when the server is unreachable', async () => {
		await renderApp({
			url: '/bills/selected',
			prepare: ({ api }) => api.onEveryRequest().networkError(),
		});

		expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
	});
});

describe('how to pay', () => {
	test('a transfer copies the remainder as a plain number', async () => {
		await renderBill({ ...TRANSFER, status: 'partially_paid', paidCents: 3000 });

		await pressButton(/Bank transfer/);
		await pressButton('Copy Amount');

		expect(setStringAsync).toHaveBeenCalledWith('101,40');
	});

	test('pagoPA shows a QR code', async () => {
		await renderBill({
			pagopaNoticeNumber: '302000100000009424',
			pagopaCreditorCode: '00000000018',
		});

		await pressButton(/pagoPA/);

		expect(screen.getByRole('img', { name: 'pagoPA QR code' })).toBeOnTheScreen();
	});

	test('an upcoming direct debit gives its date and no other method', async () => {
		await renderBill({ ...TRANSFER, directDebitDate: '2027-01-26' });

		expect(screen.getByText('Will be debited on 26 Jan')).toBeOnTheScreen();
		expect(screen.queryByText('Bank transfer')).not.toBeOnTheScreen();
	});

	test('an unconfirmed direct debit shows other methods only after a refusal', async () => {
		await renderBill({ ...TRANSFER, directDebitDate: '2027-01-10' });
		expect(screen.queryByText('Bank transfer')).not.toBeOnTheScreen();

		await pressButton('My bank refused the debit');

		expect(screen.getByText('Bank transfer')).toBeOnTheScreen();
	});
});

test('a comparison names its base, unequal periods and estimates', async () => {
	const previousBill = buildBill({
		periodFrom: '2026-10-01',
		periodTo: '2026-10-31',
		amountCents: 14000,
		consumptionSource: 'estimated',
		lines: [{ kind: 'consumption', amountCents: 14000 }],
	});

	await renderBill({ lines: [{ kind: 'consumption', amountCents: 13140 }] }, [previousBill]);

	for (const text of [
		'€8.60 less than the previous bill, mostly because the unit price fell',
		'From €0.341/kWh to €0.320/kWh',
		'The periods differ in length: 61 days against 31.',
		'This is based on estimated usage, which a later bill may correct.',
	]) {
		expect(screen.getByText(text)).toBeOnTheScreen();
	}
});
