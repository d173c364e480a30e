import type { en } from '../en';

// No article precedes a date, because it would vary with the day: "il 7", "l'8".
export const bills: typeof en.bills = {
	latest: 'Ultima bolletta',
	leftToPay: '{{amount}} ancora da pagare',
	due: {
		upcoming_one: 'Scadenza {{date}} · domani',
		upcoming_other: 'Scadenza {{date}} · tra {{count}} giorni',
		today: 'Scade oggi',
		late_one: 'Scadenza {{date}} · ieri',
		late_other: 'Scadenza {{date}} · {{count}} giorni fa',
		settled: 'Scadenza {{date}}',
		issued: 'Emessa in data {{date}}',
		paid: 'Pagata in data {{date}}',
		debit: 'Addebito in conto: {{date}}',
	},
};
