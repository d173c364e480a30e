export const notifications = {
	title: 'Notifications',
	categories: {
		new_bill: 'New bills',
		consumption: 'Consumption updates',
		communication: 'Communications',
		reminder: 'Due date reminders',
	},
	prompt: {
		title: 'Never miss a bill',
		message: 'We will tell you when a bill, a reading or an important notice arrives.',
		dismiss: 'Not now',
	},
	permission: {
		off: 'Notifications are off on this phone',
		settingsHint: 'You will still find everything in Messages.',
		reminderHint: 'Turn them on to get this reminder.',
		openSettings: 'Open settings',
		turnOn: 'Turn on notifications',
	},
	reminder: {
		title: 'Remind me',
		firesAt: '{{date}} at 09:00',
		tooLate: 'The due date is too close for a reminder',
		pastDue: 'The due date has passed',
		limit: 'You already have {{limit}} reminders. Turn one off first.',
		failed: 'The reminder could not be changed. Try again.',
		notificationTitle: 'A bill is due soon',
		notificationBody: 'Bill {{number}} is due on {{date}}.',
	},
};
