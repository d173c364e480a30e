export const bills = {
	latest: 'Latest bill',
	leftToPay: '{{amount}} left to pay',
	due: {
		upcoming_one: 'Due {{date}} · tomorrow',
		upcoming_other: 'Due {{date}} · in {{count}} days',
		today: 'Due today',
		late_one: 'Due {{date}} · 1 day late',
		late_other: 'Due {{date}} · {{count}} days late',
		settled: 'Due {{date}}',
		issued: 'Issued {{date}}',
		paid: 'Paid on {{date}}',
		debit: 'Will be debited on {{date}}',
	},
};
