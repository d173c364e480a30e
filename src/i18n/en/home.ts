export const home = {
	noSupplies: {
		title: 'No supplies yet',
		message: 'Your electricity and gas will appear here as soon as a supply is activated.',
	},
	firstBill: {
		title: 'Nothing billed yet',
		message: 'The first bill for this address will appear here as soon as it is issued.',
	},
	noRecentBill: {
		title: 'No recent bills',
		message: 'Any earlier bills for this address are in the Bills tab.',
	},
	payments: {
		overdue_one: '{{count}} overdue bill · {{amount}}',
		overdue_other: '{{count}} overdue bills · {{amount}}',
		// "Due" rather than "to pay", because the total includes bills on direct debit.
		toPay_one: '{{count}} bill due · {{amount}}',
		toPay_other: '{{count}} bills due · {{amount}}',
		nothingToPay: 'Nothing to pay',
	},
	consumption: {
		noReadings: 'No readings yet',
		noReadingsHint: 'Your first month will appear here.',
	},
	closedSite: {
		title: 'No active supply here',
		message: 'Past bills and consumption stay available.',
	},
	prompts: {
		selfReading: {
			electricity: 'Send your electricity reading',
			gas: 'Send your gas reading',
			deadline: 'By {{date}}, to avoid an estimated bill',
		},
		priceEnd: {
			electricity: 'Your electricity price ends soon',
			gas: 'Your gas price ends soon',
			deadline: 'Valid until {{date}}',
		},
	},
	unreadMessages_zero: 'No unread messages',
	unreadMessages_one: '{{count}} unread message',
	unreadMessages_other: '{{count}} unread messages',
};
