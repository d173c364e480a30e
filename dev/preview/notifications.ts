import type {
	NotificationHandler,
	PermissionState,
	PushService,
	ReminderScheduler,
} from '@/src/services/types';

import { getStackUrl } from './stack-url';

const POLL_INTERVAL_MS = 500;
const BANNER_DURATION_MS = 20_000;
const PERMISSION_KEY = 'preview.notification-permission';
const TOKEN_KEY = 'preview.push-token';
const REMINDERS_KEY = 'preview.scheduled-notifications';

type Banner = { title: string; body: string; data: unknown };
type StoredReminder = Banner & { id: string; fireAt: string };

const bannerList = document.createElement('section');
let receiveHandler: NotificationHandler | null = null;
let tapHandler: NotificationHandler | null = null;
let pendingTap: Banner | null = null;

function readPermission(): PermissionState {
	return (localStorage.getItem(PERMISSION_KEY) as PermissionState | null) ?? 'granted';
}

/** Stands in for both the system dialog and the system settings. */
async function confirmPermission(): Promise<void> {
	const isAllowed = confirm('Allow Favilla to send you notifications?');
	localStorage.setItem(PERMISSION_KEY, isAllowed ? 'granted' : 'denied');
}

function deliverPendingTap(): void {
	if (!pendingTap || !tapHandler) return;
	tapHandler(pendingTap.data);
	pendingTap = null;
}

function showBanner(banner: Banner): void {
	if (readPermission() !== 'granted') return;

	const title = document.createElement('strong');
	title.textContent = banner.title;
	const button = document.createElement('button');
	button.append(title, banner.body);
	button.addEventListener('click', () => {
		button.remove();
		pendingTap = banner;
		deliverPendingTap();
	});
	bannerList.prepend(button);
	setTimeout(() => button.remove(), BANNER_DURATION_MS);
	receiveHandler?.(banner.data);
}

export const pushService: PushService = {
	async register() {
		const token =
			localStorage.getItem(TOKEN_KEY) ?? `ExponentPushToken[${crypto.randomUUID()}]`;
		localStorage.setItem(TOKEN_KEY, token);
		return token;
	},
	async unregister() {
		localStorage.removeItem(TOKEN_KEY);
		bannerList.replaceChildren();
	},
	onReceive(handler) {
		receiveHandler = handler;
		return () => (receiveHandler = null);
	},
	onTap(handler) {
		tapHandler = handler;
		deliverPendingTap();
		return () => (tapHandler = null);
	},
	permissionState: async () => readPermission(),
	requestPermission: confirmPermission,
	openSettings: confirmPermission,
	setChannels: async () => {},
};

function readReminders(): StoredReminder[] {
	return JSON.parse(localStorage.getItem(REMINDERS_KEY) ?? '[]');
}

export const reminderScheduler: ReminderScheduler = {
	async schedule(notification) {
		localStorage.setItem(REMINDERS_KEY, JSON.stringify([...readReminders(), notification]));
	},
	async cancel(id) {
		const remaining = readReminders().filter((reminder) => reminder.id !== id);
		localStorage.setItem(REMINDERS_KEY, JSON.stringify(remaining));
	},
	cancelAll: async () => localStorage.removeItem(REMINDERS_KEY),
};

function fireDueReminders(): void {
	for (const reminder of readReminders()) {
		if (Date.parse(reminder.fireAt) <= Date.now()) {
			void reminderScheduler.cancel(reminder.id);
			showBanner(reminder);
		}
	}
}

async function fetchPushes(): Promise<Banner[]> {
	const token = localStorage.getItem(TOKEN_KEY);
	if (token === null) return [];
	const response = await fetch(
		`${getStackUrl('pushGateway')}/pushes?${new URLSearchParams({ token })}`
	);
	return response.json();
}

/** Shows the pushes that reach the fake gateway after the page has loaded. */
async function pollGateway(): Promise<never> {
	let knownCount: number | undefined;
	while (true) {
		const pushes = await fetchPushes().catch(() => null);
		if (pushes) {
			pushes.slice(knownCount ?? pushes.length).forEach(showBanner);
			knownCount = pushes.length;
		}
		await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
	}
}

/** Shows pushes and due reminders as tappable banners above the app. */
export function startNotificationDelivery(): void {
	bannerList.id = 'notification-banners';
	bannerList.ariaLabel = 'System banners';
	document.body.append(bannerList);

	setInterval(fireDueReminders, POLL_INTERVAL_MS);
	// The Playwright fixtures set this property.
	if (!('isPushDeliveryDisabled' in window)) void pollGateway();
}
