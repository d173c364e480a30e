import type { en } from '../en';

export const messages: typeof en.messages = {
	tabLabel: 'Messaggi, {{badge}} da leggere',
	unread: 'Non letto',
	markAllRead: 'Segna come letti',
	allRead: 'Tutti i messaggi sono segnati come letti',
	detailTitle: 'Messaggio',
	sentToday: 'Oggi, {{time}}',
	categories: {
		new_bill: 'Nuova bolletta',
		consumption: 'Aggiornamento sui consumi',
		communication: 'Comunicazione',
	},
	viewBill: 'Vedi la bolletta',
	viewConsumption: 'Vedi i consumi',
	older: {
		show: 'Mostra i messaggi precedenti',
		offline: 'Per i messaggi precedenti serve una connessione.',
	},
	empty: {
		title: 'Ancora nessun messaggio',
		message: 'Qui troverai nuove bollette, letture e avvisi importanti.',
	},
	notFound: {
		title: 'Messaggio non trovato',
		message: 'Questo messaggio non è più disponibile.',
		action: 'Vai ai Messaggi',
	},
};
