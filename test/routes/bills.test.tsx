import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Bill } from '@/src/api/generated';
import { palettes } from '@/src/theme/colors';

import { buildBill, buildSupply } from '../factories';
import { routes } from '../fake-api';
import { pressButton } from '../interactions';
import { advanceTime, renderApp } from '../render-app';

const RED = { color: palettes.light.danger };
const ROW = { name: /No\. / };

function listRowNumbers() {
	return screen.queryAllByText(/^No\. /).map((text) => text.props.children.slice('No. '.length));
}

async function renderRow(overrides: Partial<Bill>, now?: string) {
	await renderApp({ url: '/bills', bills: [buildBill(overrides)], now });
	return within(screen.getByRole('button', ROW));
}

async function selectFilter(chipName: RegExp, optionName: RegExp) {
	await pressButton(chipName);
	await fireEvent.press(screen.getByRole('radio', { name: optionName }));
}

describe('a row', () => {
	test('shows the number, period, amount, due date and status', async () => {
		await renderRow({});

		expect(screen.getByRole('button', ROW)).toHaveTextContent(
			[
				'Nov – Dec 2026',
				'€131.40',
				'No. E-27-00102',
				'Unpaid',
				'Due 26 Jan · in 15 days',
			].join('')
		);
	});

	test('with a direct debit shows the due date and the debit date', async () => {
		const row = await renderRow({ dueDate: '2027-01-12', directDebitDate: '2027-01-11' });

		expect(row.getByText('Due 12 Jan · tomorrow')).toBeOnTheScreen();
		expect(row.getByText('Will be debited on 11 Jan')).toBeOnTheScreen();
	});

	test('due today is unpaid', async () => {
		const row = await renderRow({ dueDate: '2027-01-11' });

		expect(row.getByText('Unpaid')).toBeOnTheScreen();
		expect(row.getByText('Due today')).not.toHaveStyle(RED);
	});

	test('due yesterday is overdue in red', async () => {
		const row = await renderRow({ dueDate: '2027-01-10' });

		expect(row.getByText('Overdue')).toHaveStyle(RED);
		expect(row.getByText('Due 10 Jan · 1 day late')).toHaveStyle(RED);
	});

	test('is overdue at 00:30 in Rome, while it is still the due date in New York', async () => {
		const row = await renderRow({ dueDate: '2027-01-10' }, '2027-01-10T23:30:00Z');

		expect(row.getByText('Overdue')).toBeOnTheScreen();
	});

	test('becomes overdue when midnight passes with the screen open', async () => {
		const row = await renderRow({ dueDate: '2027-01-10' }, '2027-01-10T22:59:45Z');
		expect(row.getByText('Unpaid')).toBeOnTheScreen();

		await advanceTime(30_000);

		expect(row.getByText('Overdue')).toBeOnTheScreen();
	});

	test('partially paid and late shows the remainder, and the lateness in red', async () => {
		const row = await renderRow({
			status: 'partially_paid',
			paidCents: 11140,
			dueDate: '2027-01-08',
		});

		expect(row.getByText('Partially paid')).toBeOnTheScreen();
		expect(row.getByText('€20.00 left to pay')).toBeOnTheScreen();
		expect(row.getByText('Due 8 Jan · 3 days late')).toHaveStyle(RED);
	});

	test.each([
		[-1860, 'Credit'],
		[0, 'Nothing to pay'],
	])('of %i cents reads "%s" after its due date', async (amountCents, status) => {
		const row = await renderRow({ amountCents, dueDate: '2027-01-08' });

		expect(row.getByText(status)).toBeOnTheScreen();
		expect(row.getByText('Issued 6 Jan')).not.toHaveStyle(RED);
	});

	test('of a closed supply is tagged', async () => {
		const supplies = [buildSupply({ status: 'closed' })];
		await renderApp({ url: '/bills', bills: [buildBill()], supplies });

		expect(screen.getByText('Closed supply')).toBeOnTheScreen();
	});

	test('names its street when the account has several sites', async () => {
		const supplies = [buildSupply(), buildSupply({ id: 'supply-2', address: 'Via Roma 1' })];
		await renderApp({ url: '/bills', bills: [buildBill()], supplies });

		expect(screen.getByText('Via Garibaldi 12')).toBeOnTheScreen();
	});

	test('opens Bill detail', async () => {
		const app = await renderApp({ url: '/bills', bills: [buildBill({ id: 'selected' })] });

		await fireEvent.press(screen.getByRole('button', ROW));

		expect(app.getPathname()).toBe('/bills/selected');
	});
});

describe('filters', () => {
	const fixtures = {
		supplies: [buildSupply(), buildSupply({ id: 'gas', commodity: 'gas' })],
		bills: [
			buildBill({ number: 'E-unpaid' }),
			buildBill({ number: 'E-overdue', dueDate: '2027-01-08' }),
			buildBill({
				number: 'G-paid',
				supplyId: 'gas',
				status: 'paid',
				issueDate: '2026-11-06',
			}),
		],
	};

	test('the commodity filter hides the other commodity', async () => {
		await renderApp({ url: '/bills', ...fixtures });

		await fireEvent.press(screen.getByRole('tab', { name: 'Gas' }));

		expect(listRowNumbers()).toEqual(['G-paid']);
	});

	test('"Clear filters" restores the list when nothing matches', async () => {
		await renderApp({ url: '/bills', ...fixtures });
		await selectFilter(/^Year/, /2026/);
		await selectFilter(/^Status/, /Overdue/);
		expect(screen.getByText('No matching bills')).toBeOnTheScreen();

		await pressButton('Clear filters');

		expect(listRowNumbers()).toHaveLength(3);
	});

	test('the overdue link replaces the filters that were selected', async () => {
		await renderApp({ url: '/bills', ...fixtures });
		await fireEvent.press(screen.getByRole('tab', { name: 'Gas' }));

		await act(() => router.navigate('/bills?status=overdue'));

		expect(listRowNumbers()).toEqual(['E-overdue']);
	});

	test('the status of the overdue link can be changed', async () => {
		await renderApp({ url: '/bills?status=overdue', ...fixtures });

		await selectFilter(/^Status/, /^Paid/);

		expect(listRowNumbers()).toEqual(['G-paid']);
	});
});

test('an account with no bills shows "No bills yet" and no filters', async () => {
	await renderApp({ url: '/bills' });

	expect(screen.getByText('No bills yet')).toBeOnTheScreen();
	expect(screen.queryByRole('button', { name: /^Status/ })).not.toBeOnTheScreen();
});

test('a failed refresh keeps the cached bills and offers a retry', async () => {
	const app = await renderApp({ bills: [buildBill()] });
	app.api.mock.onGet(routes.bills).timeout();

	await app.relaunch({ url: '/bills' });

	expect(listRowNumbers()).toEqual(['E-27-00102']);
	expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
