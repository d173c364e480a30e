import { z } from 'zod';

export const NOTIFICATION_CATEGORIES = [
	'new_bill',
	'consumption',
	'communication',
	'reminder',
] as const;

/** A message category, or a local reminder. It is also the id of the Android channel. */
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

const notificationDataSchema = z.object({
	category: z.enum(NOTIFICATION_CATEGORIES),
	accountId: z.string(),
	messageId: z.string().nullish(),
	billId: z.string().nullish(),
	supplyId: z.string().nullish(),
});

export type NotificationData = z.infer<typeof notificationDataSchema>;

/** Returns null when `data` is malformed or addresses an account other than `accountId`. */
export function parseNotificationData(data: unknown, accountId: string): NotificationData | null {
	const notification = notificationDataSchema.safeParse(data).data;
	return notification?.accountId === accountId ? notification : null;
}
