import type {
	DocumentFile,
	DocumentStorage,
	NetworkMonitor,
	TokenStorage,
} from '@/src/services/types';

const TOKEN_KEY = 'preview.session-token';
const DOCUMENT_CACHE_NAME = 'preview.documents';

export const tokenStorage: TokenStorage = {
	getToken: async () => localStorage.getItem(TOKEN_KEY),
	setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
	deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

async function readDocument(file: DocumentFile): Promise<Response | undefined> {
	const cache = await caches.open(DOCUMENT_CACHE_NAME);
	return cache.match(`/${file.name}`);
}

async function createDocumentUrl(file: DocumentFile): Promise<string> {
	const response = await readDocument(file);
	if (!response) {
		throw new Error(`Document "${file.name}" is not saved`);
	}
	return URL.createObjectURL(await response.blob());
}

/** A new tab stands in for the system viewer, and a browser download for the share sheet. */
export const documentStorage: DocumentStorage = {
	async saveFile(file, content) {
		const cache = await caches.open(DOCUMENT_CACHE_NAME);
		const blob = new Blob([content as BlobPart], { type: file.mimeType });
		await cache.put(`/${file.name}`, new Response(blob));
	},
	hasFile: async (file) => (await readDocument(file)) !== undefined,
	async openFile(file) {
		window.open(await createDocumentUrl(file));
	},
	async shareFile(file) {
		const link = document.createElement('a');
		link.href = await createDocumentUrl(file);
		link.download = file.name;
		link.click();
	},
	async clear() {
		await caches.delete(DOCUMENT_CACHE_NAME);
	},
};

export const networkMonitor: NetworkMonitor = {
	subscribe(listener) {
		const notifyListener = () => listener(navigator.onLine);
		window.addEventListener('online', notifyListener);
		window.addEventListener('offline', notifyListener);
		return () => {
			window.removeEventListener('online', notifyListener);
			window.removeEventListener('offline', notifyListener);
		};
	},
};
