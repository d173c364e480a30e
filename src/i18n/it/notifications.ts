import type { en } from '../en';

export const notifications: typeof en.notifications = {
	title: 'Notifiche',
	categories: {
		new_bill: 'Nuove bollette',
		consumption: 'Aggiornamenti sui consumi',
		communication: 'Comunicazioni',
		reminder: 'Promemoria delle scadenze',
	},
	prompt: {
		title: 'Non perderti nessuna bolletta',
		message: 'Ti avvisiamo di nuove bollette, letture e comunicazioni importanti.',
		dismiss: 'Non ora',
	},
	permission: {
		off: 'Le notifiche sono disattivate su questo telefono',
		settingsHint: 'Trovi comunque tutto in Messaggi.',
		reminderHint: 'Attivale per ricevere questo promemoria.',
		openSettings: 'Apri le impostazioni',
		turnOn: 'Attiva le notifiche',
	},
	reminder: {
		title: 'Ricordamelo',
		firesAt: '{{date}} alle 09:00',
		tooLate: 'La scadenza è troppo vicina per un promemoria',
		pastDue: 'La scadenza è già passata',
		limit: 'Hai già {{limit}} promemoria. Disattivane uno per aggiungere questo.',
		failed: 'Non è stato possibile modificare il promemoria. Riprova.',
		notificationTitle: 'Bolletta in scadenza',
		notificationBody: 'La bolletta {{number}} scade {{date, article}}.',
	},
};
