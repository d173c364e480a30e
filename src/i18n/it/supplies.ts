import type { en } from '../en';

export const supplies: typeof en.supplies = {
	switcher: {
		name: 'Indirizzo',
		title: 'Le tue forniture',
		search: 'Cerca',
		searchPlaceholder: 'Indirizzo, POD o PDR',
		noMatch: 'Nessuna fornitura corrisponde a “{{query}}”.',
	},
	notFound: {
		title: 'Fornitura non trovata',
		message: 'Questa fornitura non fa parte del tuo account.',
		action: 'Torna indietro',
	},
	detail: {
		title: 'Fornitura',
		status: 'Stato',
		tariff: 'Offerta',
		priceEnds: 'Scadenza prezzo',
		priceEnded: 'Prezzo scaduto',
		startDate: 'Attivazione',
		endDate: 'Cessazione',
		seeConsumption: 'Vedi i consumi',
		priceEnding: {
			title: 'Il tuo prezzo scade {{date, article}}',
			message:
				'Dopo questa data la fornitura continua, ma le condizioni economiche possono cambiare.',
		},
	},
	faults: {
		title: 'Guasti ed emergenze',
		electricity:
			'Se manca la corrente o il contatore è danneggiato, chiama il distributore locale e comunica il tuo POD.',
		gas: 'Per una fuga o un contatore danneggiato, chiama il distributore locale e comunica il tuo PDR.',
		gasSmell: {
			title: 'Se senti odore di gas',
			message:
				'Per prima cosa apri porte e finestre. Non usare interruttori né fiamme. Poi esci e chiama da fuori.',
		},
		call: 'Chiama {{phone}}',
		cannotCall:
			'Questo dispositivo non può telefonare. Componi il numero {{phone}} da un telefono.',
	},
	selfReading: {
		title: 'Autolettura',
		status: {
			upcoming: 'Prossima autolettura tra {{from, article}} e {{to, article}}',
			open: 'Inviala entro {{to, article}}',
			sent: 'Inviata per questo periodo',
			ended: 'Il periodo di invio è terminato {{to, article}}',
		},
		outsideWindow: 'Troverai un avviso nella Home quando potrai inviare la prossima.',
		notNeeded: {
			title: 'Autolettura non necessaria',
			message: 'Per questa fornitura non devi comunicare la lettura del contatore.',
		},
		instructions:
			'Così la prossima bolletta non sarà stimata. Copia solo le cifre prima della virgola.',
		field: 'Lettura del contatore in {{unit}}',
		tapToType: 'Tocca il contatore e digita le cifre',
		usage: '{{quantity}} dall’ultima lettura',
		errors: {
			required: 'Inserisci le cifre che vedi sul contatore.',
			invalid: 'Inserisci solo le cifre prima della virgola.',
			belowLast:
				'Il valore è inferiore all’ultima lettura, {{value}}. Ricontrolla il contatore.',
		},
		send: 'Invia l’autolettura',
		confirm: {
			title: 'Il contatore segna {{value}}?',
			message:
				'Sono {{quantity}} dall’ultima lettura, molto più del solito. Controlla di non aver copiato le cifre dopo la virgola.',
			send: 'Sì, invia',
			review: 'Ricontrolla',
		},
		sentToast: 'Autolettura inviata',
		sent: {
			title: 'Autolettura ricevuta',
			message: 'Hai sbagliato? Puoi correggerla entro {{to, article}}.',
		},
		correct: 'Correggi l’autolettura',
		history: {
			title: 'Storico',
			sent: 'Inviata',
			accepted: 'Accettata',
			published: 'Registrata',
		},
	},
};
