import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildReading, buildSupply } from '../factories';
import { pressButton, selectRadio, selectTab } from '../interactions';
import { advanceTime, renderApp } from '../render-app';

const ELECTRICITY = buildSupply({ id: 'electricity' });
const GAS = buildSupply({ id: 'gas', commodity: 'gas', pointCode: '00881234567890' });
const GARAGE = buildSupply({ id: 'garage', pointCode: 'IT001E00000202' });
const SHOP = buildSupply({ id: 'shop', address: 'Via Verdi 3, 20121 Milano MI' });
const CLOSED = buildSupply({
	id: 'closed',
	pointCode: 'IT001E00000001',
	status: 'closed',
	endDate: '2025-06-30',
});

const READINGS = [
	buildReading({ supplyId: 'electricity', quantity: 199 }),
	buildReading({ supplyId: 'gas', quantity: 138, unit: 'Sm3' }),
	buildReading({ supplyId: 'garage', quantity: 12 }),
	buildReading({ supplyId: 'shop', quantity: 950 }),
	buildReading({ supplyId: 'closed', quantity: 77, month: '2025-06-01' }),
];

function renderSupplies(supplies, url = '/consumption') {
	return renderApp({ url, supplies, readings: READINGS });
}

function getSelectedBar() {
	return screen.getByRole('radio', { checked: true });
}

async function openLink(url) {
	await act(() => router.navigate(url));
	await advanceTime();
}

test('the gas tab shows the gas series in Sm3', async () => {
	await renderSupplies([GAS, ELECTRICITY]);

	await selectTab('Gas · Sm3');

	expect(getSelectedBar()).toHaveAccessibleName('December 2026: 138 Sm3');
});

test('the commodity stays selected after a visit to another tab', async () => {
	await renderSupplies([GAS, ELECTRICITY]);
	await selectTab('Gas · Sm3');

	await selectTab('Profile');
	await selectTab('Consumption');

	expect(screen.getByRole('tab', { name: 'Gas · Sm3' })).toBeSelected();
});

test('an account with a closed and an active supply opens on the active one', async () => {
	await renderSupplies([CLOSED, ELECTRICITY]);

	expect(getSelectedBar()).toHaveAccessibleName('December 2026: 199 kWh');
});

test('the history of a closed supply stays reachable', async () => {
	await renderSupplies([CLOSED, ELECTRICITY]);

	await pressButton(/^Supply:/);
	await selectRadio(/Closed on 30 Jun 2025/);

	expect(getSelectedBar()).toHaveAccessibleName('June 2025: 77 kWh');
});

test('two electricity supplies at one address are separate series', async () => {
	await renderSupplies([ELECTRICITY, GARAGE]);
	expect(getSelectedBar()).toHaveAccessibleName('December 2026: 199 kWh');

	await pressButton('Supply: POD IT001E00000101 · 1 of 2');
	await selectRadio(/IT001E00000202/);

	expect(getSelectedBar()).toHaveAccessibleName('December 2026: 12 kWh');
});

test('the supplyId param selects the supply and its site', async () => {
	await renderSupplies([ELECTRICITY, SHOP], '/consumption?supplyId=shop');

	expect(getSelectedBar()).toHaveAccessibleName('December 2026: 950 kWh');
	expect(screen.getByRole('button', { name: 'Address: Via Verdi 3' })).toBeOnTheScreen();
});

test('the supplyId param applies to a tab that is already mounted', async () => {
	await renderSupplies([ELECTRICITY, GAS]);

	await openLink('/consumption?supplyId=gas');

	expect(getSelectedBar()).toHaveAccessibleName('December 2026: 138 Sm3');
});

test('the site switcher supersedes the supplyId param', async () => {
	await renderSupplies([ELECTRICITY, SHOP], '/consumption?supplyId=shop');

	await pressButton(/^Address:/);
	await selectRadio(/Via Garibaldi 12/);

	expect(getSelectedBar()).toHaveAccessibleName('December 2026: 199 kWh');
});

test('the same link applies again after a change of site', async () => {
	await renderSupplies([ELECTRICITY, SHOP], '/consumption?supplyId=shop');
	await pressButton(/^Address:/);
	await selectRadio(/Via Garibaldi 12/);

	await openLink('/consumption?supplyId=shop');

	expect(getSelectedBar()).toHaveAccessibleName('December 2026: 950 kWh');
});

test('an unknown supplyId opens the default supply', async () => {
	await renderSupplies([ELECTRICITY, GAS], '/consumption?supplyId=unknown');

	expect(getSelectedBar()).toHaveAccessibleName('December 2026: 199 kWh');
});
