import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { documentStorage } from '../document-storage';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const pdf = { name: 'bill.pdf', mimeType: 'application/pdf' } as const;
const csv = { name: 'bills.csv', mimeType: 'text/csv' } as const;

function getStoredFile(name: string) {
	return new File(Paths.document, 'documents', name);
}

beforeEach(async () => {
	jest.clearAllMocks();
	await documentStorage.clear();
});

test('a file exists only after it is saved', async () => {
	expect(await documentStorage.hasFile(pdf)).toBe(false);

	await documentStorage.saveFile(pdf, new Uint8Array([1]));

	expect(await documentStorage.hasFile(pdf)).toBe(true);
});

test('saving again replaces the content', async () => {
	await documentStorage.saveFile(pdf, new Uint8Array([1, 2, 3]));

	await documentStorage.saveFile(pdf, new Uint8Array([255]));

	expect([...(await getStoredFile('bill.pdf').bytes())]).toEqual([255]);
});

test('clear deletes every saved file', async () => {
	await documentStorage.saveFile(pdf, new Uint8Array([1]));
	await documentStorage.saveFile(csv, 'a;b');

	await documentStorage.clear();

	expect([await documentStorage.hasFile(pdf), await documentStorage.hasFile(csv)]).toEqual([
		false,
		false,
	]);
});

test('a shared file carries its type for both platforms', async () => {
	await documentStorage.shareFile(csv);

	expect(shareAsync).toHaveBeenCalledWith(getStoredFile('bills.csv').uri, {
		mimeType: 'text/csv',
		UTI: 'public.comma-separated-values-text',
	});
});

describe('openFile', () => {
	const canPreview = jest.spyOn(File.prototype, 'canPreview');
	const preview = jest.spyOn(File.prototype, 'preview').mockResolvedValue();

	test('uses the system viewer', async () => {
		canPreview.mockResolvedValue(true);

		await documentStorage.openFile(pdf);

		expect(preview).toHaveBeenCalledTimes(1);
		expect(shareAsync).not.toHaveBeenCalled();
	});

	test('uses the share sheet on a phone with no viewer', async () => {
		canPreview.mockResolvedValue(false);

		await documentStorage.openFile(pdf);

		expect(preview).not.toHaveBeenCalled();
		expect(shareAsync).toHaveBeenCalledTimes(1);
	});
});
