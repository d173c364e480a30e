import type { en } from '../en';

export const home: typeof en.home = {
	noSupplies: {
		title: 'Ancora nessuna fornitura',
		message: 'Luce e gas compariranno qui appena sarà attiva la tua prima fornitura.',
	},
	firstBill: {
		title: 'Ancora nessuna bolletta',
		message: 'La prima bolletta per questo indirizzo comparirà qui appena sarà emessa.',
	},
	noRecentBill: {
		title: 'Nessuna bolletta recente',
		message: 'Trovi le eventuali bollette precedenti nella sezione Bollette.',
	},
	payments: {
		overdue_one: '{{count}} bolletta scaduta · {{amount}}',
		overdue_other: '{{count}} bollette scadute · {{amount}}',
		toPay_one: '{{count}} bolletta in scadenza · {{amount}}',
		toPay_other: '{{count}} bollette in scadenza · {{amount}}',
		nothingToPay: 'Nulla da pagare',
	},
	consumption: {
		noReadings: 'Nessuna lettura',
		noReadingsHint: 'Il primo mese comparirà qui.',
	},
	closedSite: {
		title: 'Nessuna fornitura attiva',
		message: 'Bollette e consumi di questo indirizzo restano disponibili.',
	},
	prompts: {
		selfReading: {
			electricity: 'Invia l’autolettura della luce',
			gas: 'Invia l’autolettura del gas',
			deadline: 'Entro {{date, article}}, per evitare una stima',
		},
		priceEnd: {
			electricity: 'Prezzo della luce in scadenza',
			gas: 'Prezzo del gas in scadenza',
			deadline: 'Scade {{date, article}}',
		},
	},
	unreadMessages_zero: 'Nessun messaggio da leggere',
	unreadMessages_one: '{{count}} messaggio da leggere',
	unreadMessages_other: '{{count}} messaggi da leggere',
};
