import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildSelfReading, buildSupply } from '../factories';
import { pressButton } from '../interactions';
import { renderApp } from '../render-app';

const SUBMIT_ROUTE = /\/supplies\/supply-1\/self-reading$/;

function acceptSubmissions(api) {
	api.mock
		.onPut(SUBMIT_ROUTE)
		.reply(({ data }) => [200, buildSelfReading({ value: JSON.parse(data).value })]);
}

function renderSelfReading({ supply = {}, ...options } = {}) {
	return renderApp({
		url: '/supplies/supply-1/self-reading',
		supplies: [
			buildSupply({
				commodity: 'gas',
				selfReadingFrom: '2027-01-08',
				selfReadingTo: '2027-01-14',
				meterDigits: 5,
				lastMeterValue: 4000,
				lastMeterDate: '2026-12-10',
				...supply,
			}),
		],
		prepare: ({ api }) => acceptSubmissions(api),
		...options,
	});
}

function getField() {
	return screen.getByLabelText('Meter reading in Sm3');
}

async function sendDigits(digits: string) {
	await fireEvent.changeText(getField(), digits);
	await pressButton('Send reading');
}

function listSentValues(api) {
	return api.mock.history.put
		.filter(({ url }) => SUBMIT_ROUTE.test(url))
		.map(({ data }) => JSON.parse(data).value);
}

test('digits with leading zeros are sent as a number', async () => {
	const { api } = await renderSelfReading();

	await sendDigits('04142');

	expect(listSentValues(api)).toEqual([4142]);
});

test('typing shows the consumption since the last reading', async () => {
	await renderSelfReading();

	await fireEvent.changeText(getField(), '4142');

	expect(screen.getByText('142 Sm3 since the last reading')).toBeOnTheScreen();
});

test('a value below the last one is refused with that value and not sent', async () => {
	const { api } = await renderSelfReading();

	await sendDigits('3999');

	expect(screen.getByText(/lower than the last reading, 4000 Sm3/)).toBeOnTheScreen();
	expect(listSentValues(api)).toEqual([]);
});

test('an implausible value is sent only after confirmation', async () => {
	const { api } = await renderSelfReading();
	await sendDigits('41420');
	expect(listSentValues(api)).toEqual([]);

	await pressButton('Yes, send it');

	expect(listSentValues(api)).toEqual([41420]);
});

test('declining the confirmation keeps the digits for editing', async () => {
	await renderSelfReading();
	await sendDigits('41420');

	await pressButton('Check again');

	expect(getField()).toHaveDisplayValue('41420');
});

test('a correction replaces the value in the history', async () => {
	await renderSelfReading({ selfReadings: [buildSelfReading({ value: 4321 })] });
	await pressButton('Correct reading');

	await sendDigits('4231');

	expect(screen.getByText('4231 Sm3')).toBeOnTheScreen();
	expect(screen.queryByText('4321 Sm3')).not.toBeOnTheScreen();
});

test('a timeout keeps the digits, and the retry sends them again', async () => {
	const { api } = await renderSelfReading();
	api.mock.onPut(SUBMIT_ROUTE).timeout();
	await sendDigits('4142');
	expect(screen.getByText(/taking too long/)).toBeOnTheScreen();

	acceptSubmissions(api);
	await pressButton('Send reading');

	expect(screen.getAllByText('4142 Sm3')).toHaveLength(1);
});

test('a window that the back office has closed since the last sync replaces the form', async () => {
	const { api } = await renderSelfReading();
	api.fixtures.supplies[0].selfReadingTo = '2027-01-10';
	api.mock.onPut(SUBMIT_ROUTE).reply(409, { code: 'self_reading_window_closed', fields: null });

	await sendDigits('4142');

	expect(screen.getByText('The reading period ended on 10 Jan')).toBeOnTheScreen();
});

test('sending is disabled offline', async () => {
	const { services } = await renderSelfReading();

	await act(() => services.networkMonitor.setConnected(false));

	expect(screen.getByRole('button', { name: 'Send reading' })).toBeDisabled();
});

test('before the window opens its dates replace the form', async () => {
	await renderSelfReading({ supply: { selfReadingFrom: '2027-01-12' } });

	expect(screen.getByText('Next reading: 12 Jan – 14 Jan')).toBeOnTheScreen();
	expect(screen.queryByLabelText('Meter reading in Sm3')).not.toBeOnTheScreen();
});

test('leaving with typed digits asks first', async () => {
	const app = await renderSelfReading();
	await fireEvent.changeText(getField(), '4142');

	await pressButton('Back');

	expect(app.getPathname()).toBe('/supplies/supply-1/self-reading');
});

test('after sending, Back returns to a Home with no prompt', async () => {
	const app = await renderSelfReading({ url: '/' });
	await pressButton(/Send your gas reading/);
	await sendDigits('4142');

	await pressButton('Back');

	expect(app.getPathname()).toBe('/');
	expect(screen.queryByText('Send your gas reading')).not.toBeOnTheScreen();
});
