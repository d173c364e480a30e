import type { NotificationCategory, NotificationData } from '@/src/domain/notifications';

export interface TokenStorage {
	getToken(): Promise<string | null>;
	setToken(token: string): Promise<void>;
	deleteToken(): Promise<void>;
}

/** Key-value storage that holds the query cache and nothing else. Values are ASCII. */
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

/** 'undetermined' means that the system dialog can still be shown. */
export type PermissionState = 'granted' | 'denied' | 'undetermined';

/** `data` comes from outside the app: read it with `parseNotificationData`. */
export type NotificationHandler = (data: unknown) => void;

export interface PushService {
	/** Returns this phone's push token. It needs a network. */
	register(): Promise<string>;
	/** Stops pushes to this phone and dismisses the delivered ones. Android needs a network. */
	unregister(): Promise<void>;
	/** Reports notifications that arrive in the foreground. Returns the unsubscribe function. */
	onReceive(handler: NotificationHandler): () => void;
	/** Reports each tap once, including the last tap made while no handler was subscribed. */
	onTap(handler: NotificationHandler): () => void;
	permissionState(): Promise<PermissionState>;
	requestPermission(): Promise<void>;
	openSettings(): Promise<void>;
	/** Creates or renames the Android channels. */
	setChannels(names: Record<NotificationCategory, string>): Promise<void>;
}

export type ScheduledNotification = {
	id: string;
	fireAt: Date;
	title: string;
	body: string;
	data: NotificationData;
};

/** Local notifications. `PushService.onTap` reports their taps too. */
export interface ReminderScheduler {
	schedule(notification: ScheduledNotification): Promise<void>;
	cancel(id: string): Promise<void>;
	cancelAll(): Promise<void>;
}

/** Everything that the entry point hands to the app. */
export interface DeviceServices {
	apiUrl: string;
	tokenStorage: TokenStorage;
	cacheStorage: CacheStorage;
	documentStorage: DocumentStorage;
	networkMonitor: NetworkMonitor;
	pushService: PushService;
	reminderScheduler: ReminderScheduler;
	createWebSocket(url: string): WebSocket;
}
