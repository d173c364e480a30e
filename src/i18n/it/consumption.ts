import type { en } from '../en';

export const consumption: typeof en.consumption = {
	commodityTabs: 'Tipo di fornitura',
	supplyPicker: {
		name: 'Fornitura',
		label: '{{pointCode}} · {{position}} di {{total}}',
	},
	closedOn: 'Cessata {{date, article}}',
	unitTabs: 'Consumo o spesa',
	euro: 'Euro',
	rangeTabs: 'Mesi visualizzati',
	rangeLength: '{{length}} mesi',
	earlierMonths: 'Mesi precedenti',
	laterMonths: 'Mesi successivi',
	chart: {
		label: 'Grafico mensile',
		average: 'Media {{value}}',
		lastYear: 'Anno prec.',
		partial: 'parziale',
		estimated: 'stima',
		lastYearValue: 'anno precedente {{value}}',
		thousands: '{{value}}k',
	},
	missing: { usage: 'Nessuna lettura', cost: 'Nessun dato' },
	partial: { usage: 'Lettura parziale', cost: 'Fatturato in parte' },
	versus: 'vs {{month}}',
	savings: {
		saved: 'Hai risparmiato {{quantity}}',
		usedMore: 'Hai consumato {{quantity}} in più',
		same: 'Come l’anno precedente',
		noHistory: 'Storico insufficiente',
		noHistoryHint: 'Per calcolare il risparmio serve la lettura di {{month}}.',
		base: 'Confronto con {{month}}',
		partialTitle: 'Ultimo giorno rilevato: {{date}}',
		partialHint: 'Il mese è incompleto, quindi è escluso dalla media e dai confronti.',
		missingTitle: 'Nessuna lettura per {{month}}',
		missingHint: 'Il mese è escluso dalla media e dai confronti.',
	},
	feedback: {
		up: 'Consumi in netto aumento',
		down: 'Bene, consumi in calo',
		stable: 'Consumi stabili',
	},
	costs: {
		explanation:
			'Ogni bolletta, imposte e accrediti compresi, è ripartita in parti uguali sui giorni a cui si riferisce. Un mese si completa quando arrivano le sue bollette.',
		loading: 'Caricamento delle bollette dei mesi precedenti…',
		offline: 'Per la spesa di {{month}} e dei mesi precedenti serve una connessione.',
		unavailable: 'Non è stato possibile caricare la spesa di {{month}} e dei mesi precedenti.',
	},
	compare: {
		title: 'Confronta due mesi',
		month: 'Mese',
		baseMonth: 'A confronto con',
		previousYear: 'Anno precedente',
		nextYear: 'Anno successivo',
		more: '{{value}} in più di {{month}}',
		less: '{{value}} in meno di {{month}}',
		same: 'Come nel mese di {{month}}',
	},
	yearToDate: {
		title: 'Da inizio anno',
		base: 'rispetto agli stessi mesi del {{year}}',
		skipped_one: 'È escluso {{count}} mese, incompleto in almeno uno dei due anni.',
		skipped_other: 'Sono esclusi {{count}} mesi, incompleti in almeno uno dei due anni.',
	},
	timeBands: {
		title: 'Fasce orarie',
		f1: { name: 'F1 · Ore di punta', hours: 'Lun–ven 8–19' },
		f2: {
			name: 'F2 · Ore intermedie',
			hours: 'Lun–ven 7–8 e 19–23\nSabato 7–23',
		},
		f3: { name: 'F3 · Fuori punta', hours: 'Notte, domenica e festivi' },
		explanation:
			'Il contatore registra in quali ore consumi. Se la tua offerta ha un prezzo per fascia, usa gli elettrodomestici in quella più conveniente.',
	},
	noReadings: {
		active: {
			title: 'Ancora nessuna lettura',
			message: 'La prima lettura arriva di solito dopo il primo mese intero di fornitura.',
		},
		closed: {
			title: 'Nessuna lettura',
			message: 'La fornitura è cessata e non risultano letture.',
		},
		action: 'Vedi la spesa mensile',
	},
};
