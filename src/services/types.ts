export interface TokenStorage {
	getToken(): Promise<string | null>;
	setToken(token: string): Promise<void>;
	deleteToken(): Promise<void>;
}

/** Key-value storage that holds the query cache and nothing else. */
export interface CacheStorage {
	getItem(key: string): Promise<string | null>;
	setItem(key: string, value: string): Promise<void>;
	removeItem(key: string): Promise<void>;
	entries(): Promise<[key: string, value: string][]>;
	clear(): Promise<void>;
}

export type DocumentFile = { name: string; mimeType: 'application/pdf' | 'text/csv' };

/** Files saved for the signed-in account. `name` is a file name without a directory. */
export interface DocumentStorage {
	saveFile(file: DocumentFile, content: Uint8Array | string): Promise<void>;
	hasFile(file: DocumentFile): Promise<boolean>;
	openFile(file: DocumentFile): Promise<void>;
	shareFile(file: DocumentFile): Promise<void>;
	clear(): Promise<void>;
}

export interface NetworkMonitor {
	/** Calls `listener` on each connectivity change, and returns the unsubscribe function. */
	subscribe(listener: (isConnected: boolean) => void): () => void;
}

/** Everything that the entry point hands to the app. */
export interface DeviceServices {
	apiUrl: string;
	tokenStorage: TokenStorage;
	cacheStorage: CacheStorage;
	documentStorage: DocumentStorage;
	networkMonitor: NetworkMonitor;
}
