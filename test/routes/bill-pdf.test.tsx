import { screen } from '@testing-library/react-native';

import { buildBill } from '../factories';
import { pressButton } from '../interactions';
import { advanceTime, renderApp } from '../render-app';

const DETAIL_URL = '/bills/selected';
const PDF_URL = /\/bills\/selected\/pdf$/;
const PDF_FILE = { name: 'Favilla_E-27-00102_selected.pdf', mimeType: 'application/pdf' };
const PDF_BYTES = new Uint8Array([0x25, 0x50, 0x44, 0x46, 0xff]);
const NOT_AVAILABLE = 'Document not available, try later';

async function renderBill() {
	const app = await renderApp({ url: DETAIL_URL, bills: [buildBill({ id: 'selected' })] });
	app.api.mock.onGet(PDF_URL).reply(200, PDF_BYTES.buffer);
	return { ...app, documentStorage: app.services.documentStorage };
}

test('Download PDF saves the bytes and opens the file', async () => {
	const { documentStorage } = await renderBill();

	await pressButton('Download PDF');

	expect(documentStorage.files.get(PDF_FILE.name)).toEqual(PDF_BYTES);
	expect(documentStorage.openFile).toHaveBeenCalledWith(PDF_FILE);
});

test('Share downloads the file and opens the share sheet', async () => {
	const { documentStorage } = await renderBill();

	await pressButton('Share');

	expect(documentStorage.files.get(PDF_FILE.name)).toEqual(PDF_BYTES);
	expect(documentStorage.shareFile).toHaveBeenCalledWith(PDF_FILE);
});

test('a second tap during a download does nothing', async () => {
	const { api, documentStorage } = await renderBill();
	api.mock
		.onGet(PDF_URL)
		.reply(() => new Promise((resolve) => setTimeout(resolve, 1000, [200, PDF_BYTES.buffer])));

	await pressButton('Download PDF');
	await pressButton('Download PDF');
	await advanceTime(2000);

	expect(documentStorage.openFile).toHaveBeenCalledTimes(1);
});

test('a timeout shows the message and keeps the bill', async () => {
	const { api } = await renderBill();
	api.mock.onGet(PDF_URL).timeout();

	await pressButton('Download PDF');

	expect(screen.getByText(NOT_AVAILABLE)).toBeOnTheScreen();
	expect(screen.getByText('Bill E-27-00102')).toBeOnTheScreen();
});

test('a removed PDF shows the message and leaves the saved copy', async () => {
	const { api, documentStorage } = await renderBill();
	await pressButton('Download PDF');
	api.mock.onGet(PDF_URL).reply(404);

	await pressButton('Download PDF');

	expect(screen.getByText(NOT_AVAILABLE)).toBeOnTheScreen();
	expect(documentStorage.files.get(PDF_FILE.name)).toEqual(PDF_BYTES);
});

describe('offline', () => {
	async function relaunchOffline(app) {
		app.api.onEveryRequest().networkError();
		await app.relaunch({ url: DETAIL_URL });
	}

	test('with no saved copy, Download PDF and Share are disabled', async () => {
		await relaunchOffline(await renderBill());

		expect(screen.getByRole('button', { name: 'Download PDF' })).toBeDisabled();
		expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
	});

	test('a saved copy opens', async () => {
		const app = await renderBill();
		await pressButton('Share');
		await relaunchOffline(app);

		await pressButton(/Open saved copy/);

		expect(app.documentStorage.openFile).toHaveBeenCalledWith(PDF_FILE);
	});

	test('a saved copy is shared', async () => {
		const app = await renderBill();
		await pressButton('Download PDF');
		await relaunchOffline(app);

		await pressButton('Share');

		expect(app.documentStorage.shareFile).toHaveBeenCalledWith(PDF_FILE);
	});
});
