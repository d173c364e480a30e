import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { DocumentFile, DocumentStorage } from './types';

const UNIFORM_TYPE_IDENTIFIERS: Record<DocumentFile['mimeType'], string> = {
	'application/pdf': 'com.adobe.pdf',
	'text/csv': 'public.comma-separated-values-text',
};

function getDirectory(): Directory {
	return new Directory(Paths.document, 'documents');
}

function getFile({ name }: DocumentFile): File {
	return new File(getDirectory(), name);
}

async function shareFile(file: DocumentFile): Promise<void> {
	await shareAsync(getFile(file).uri, {
		mimeType: file.mimeType,
		UTI: UNIFORM_TYPE_IDENTIFIERS[file.mimeType],
	});
}

export const documentStorage: DocumentStorage = {
	async saveFile(file, content) {
		getDirectory().create({ idempotent: true });
		await getFile(file).write(content);
	},
	hasFile: async (file) => getFile(file).exists,
	async openFile(file) {
		// Android has no built-in viewer, so the share sheet serves a phone without one.
		if (await getFile(file).canPreview()) {
			await getFile(file).preview();
		} else {
			await shareFile(file);
		}
	},
	shareFile,
	async clear() {
		const directory = getDirectory();
		if (directory.exists) {
			directory.delete();
		}
	},
};
