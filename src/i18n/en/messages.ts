export const messages = {
	tabLabel: 'Messages, {{badge}} unread',
	unread: 'Unread',
	markAllRead: 'Mark all read',
	allRead: 'All messages marked as read',
	detailTitle: 'Message',
	sentToday: 'Today, {{time}}',
	categories: {
		new_bill: 'New bill',
		consumption: 'Consumption update',
		communication: 'Communication',
	},
	viewBill: 'View bill',
	viewConsumption: 'View consumption',
	older: { show: 'Show older messages', offline: 'Older messages need a connection.' },
	empty: {
		title: 'No messages yet',
		message: 'New bills, readings and important notices will appear here.',
	},
	notFound: {
		title: 'Message not found',
		message: 'This message is no longer available.',
		action: 'Go to Messages',
	},
};
