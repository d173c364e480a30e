import { fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Linking } from 'react-native';

import { buildSupply } from '../factories';
import { advanceTime, renderApp } from '../render-app';

function renderSupply(overrides = {}) {
	return renderApp({ url: '/supplies/supply-1', supplies: [buildSupply(overrides)] });
}

afterEach(() => jest.restoreAllMocks());

test('Copy puts the bare point code on the clipboard', async () => {
	const setClipboard = jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValue(true);
	await renderSupply();

	await fireEvent.press(screen.getByRole('button', { name: 'Copy POD' }));

	expect(setClipboard).toHaveBeenCalledWith('IT001E00000101');
});

test('a tap on the fault number opens the dialler', async () => {
	const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
	await renderSupply({ faultPhone: '800000001' });

	await fireEvent.press(screen.getByRole('button', { name: 'Call 800 000 001' }));

	expect(openUrl).toHaveBeenCalledWith('tel:800000001');
});

test('a device with no dialler says which number to dial', async () => {
	jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler for tel:'));
	await renderSupply({ faultPhone: '800000001' });

	await fireEvent.press(screen.getByRole('button', { name: 'Call 800 000 001' }));
	await advanceTime();

	expect(screen.getByText(/Dial 800 000 001 from a phone/)).toBeOnTheScreen();
});

test('the gas-smell warning comes before the fault number', async () => {
	await renderSupply({ commodity: 'gas', faultPhone: '800000002' });

	const texts = screen.getAllByText(/If you smell gas|Call 800/);

	expect(texts.map((text) => text.props.children)).toEqual([
		'If you smell gas',
		'Call 800 000 002',
	]);
});

test('a supply without optional data has no empty sections', async () => {
	await renderSupply();

	expect(screen.getByText('Luce Fissa 24')).toBeOnTheScreen();
	expect(screen.queryByText(/Faults|Price terms|Meter reading|End date/)).not.toBeOnTheScreen();
});

test('"See consumption" opens the Consumption tab', async () => {
	const app = await renderSupply();

	await fireEvent.press(screen.getByRole('button', { name: 'See consumption' }));

	expect(app.getPathname()).toBe('/consumption');
});

test('an unknown supply offers a way back', async () => {
	const app = await renderApp({ url: '/supplies/unknown' });

	await fireEvent.press(screen.getByRole('button', { name: 'Go back' }));

	expect(app.getPathname()).toBe('/');
});
