export const supplies = {
	switcher: {
		name: 'Address',
		title: 'Your supplies',
		search: 'Search',
		searchPlaceholder: 'Address, POD or PDR',
		noMatch: 'No supply matches “{{query}}”.',
	},
	notFound: {
		title: 'Supply not found',
		message: 'This supply is not part of your account.',
		action: 'Go back',
	},
	detail: {
		title: 'Supply',
		status: 'Status',
		tariff: 'Tariff',
		priceEnds: 'Price terms end',
		priceEnded: 'Price terms ended',
		startDate: 'Start date',
		endDate: 'End date',
		seeConsumption: 'See consumption',
		priceEnding: {
			title: 'Your price terms end on {{date}}',
			message: 'Your supply continues after that date, but the price may change.',
		},
	},
	faults: {
		title: 'Faults and emergencies',
		electricity:
			'For a power cut or a damaged meter, call your local distributor and give them your POD.',
		gas: 'For a leak or a damaged meter, call your local distributor and give them your PDR.',
		gasSmell: {
			title: 'If you smell gas',
			message:
				'First open doors and windows. Do not use switches or flames. Then go outside and call from there.',
		},
		call: 'Call {{phone}}',
		cannotCall: 'This device cannot make calls. Dial {{phone}} from a phone.',
	},
	selfReading: {
		title: 'Meter reading',
		status: {
			upcoming: 'Next reading: {{from}} – {{to}}',
			open: 'Send your reading by {{to}}',
			sent: 'Sent for this period',
			ended: 'The reading period ended on {{to}}',
		},
		outsideWindow: 'We will remind you on Home when you can send the next one.',
		notNeeded: {
			title: 'No reading needed',
			message: 'You do not have to send meter readings for this supply.',
		},
		instructions: 'This avoids an estimated bill. Copy only the digits before the comma.',
		field: 'Meter reading in {{unit}}',
		tapToType: 'Tap the meter and type the digits',
		usage: '{{quantity}} since the last reading',
		errors: {
			required: 'Enter the digits that your meter shows.',
			invalid: 'Enter only the digits before the comma.',
			belowLast: 'This is lower than the last reading, {{value}}. Check the meter again.',
		},
		send: 'Send reading',
		confirm: {
			title: 'Does the meter show {{value}}?',
			message:
				'That is {{quantity}} since the last reading, far more than usual. Check that you left out the digits after the comma.',
			send: 'Yes, send it',
			review: 'Check again',
		},
		sentToast: 'Reading sent',
		sent: {
			title: 'We have your reading',
			message: 'Made a mistake? You can correct it until {{to}}.',
		},
		correct: 'Correct reading',
		history: { title: 'History', sent: 'Sent', accepted: 'Accepted', published: 'On record' },
	},
};
