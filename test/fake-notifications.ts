import type { PermissionState, ScheduledNotification } from '@/src/services/types';

type Handler = (data: unknown) => void;

export function createPushService() {
	let receiveHandler: Handler | null = null;
	let tapHandler: Handler | null = null;
	const pendingTaps: unknown[] = [];

	function deliverPendingTaps() {
		if (tapHandler) pendingTaps.splice(0).forEach(tapHandler);
	}

	const pushService = {
		permission: 'granted' as PermissionState,
		/** What the customer chooses in the system dialog. */
		dialogResult: 'granted' as PermissionState,
		register: jest.fn(async () => 'ExponentPushToken[test]'),
		unregister: jest.fn(async () => {}),
		onReceive(handler: Handler) {
			receiveHandler = handler;
			return () => (receiveHandler = null);
		},
		onTap(handler: Handler) {
			tapHandler = handler;
			deliverPendingTaps();
			return () => (tapHandler = null);
		},
		permissionState: async () => pushService.permission,
		requestPermission: jest.fn(async () => {
			pushService.permission = pushService.dialogResult;
		}),
		openSettings: jest.fn(async () => {}),
		setChannels: jest.fn(async () => {}),
		emitPush: (data: unknown) => receiveHandler?.(data),
		emitTap(data: unknown) {
			pendingTaps.push(data);
			deliverPendingTaps();
		},
	};
	return pushService;
}

export function createReminderScheduler() {
	const notifications = new Map<string, ScheduledNotification>();

	return {
		listScheduled: () => [...notifications.values()],
		schedule: jest.fn(async (notification: ScheduledNotification) => {
			notifications.set(notification.id, notification);
		}),
		cancel: async (id: string) => void notifications.delete(id),
		cancelAll: async () => notifications.clear(),
	};
}
