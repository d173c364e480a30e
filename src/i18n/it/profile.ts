import type { en } from '../en';

export const profile: typeof en.profile = {
	customerCode: 'Codice cliente {{code}}',
	saved: 'Modifiche salvate',
	offlineHint: 'Potrai salvare quando tornerai online.',
	account: 'Account',
	version: 'Favilla {{version}}',
	personal: {
		title: 'Dati personali',
		introduction: 'I dati dell’intestatario, come compaiono in bolletta.',
		firstName: 'Nome',
		lastName: 'Cognome',
		taxCode: 'Codice fiscale',
	},
	company: {
		title: 'Dati aziendali',
		introduction: 'I dati della tua azienda, come compaiono in bolletta.',
		companyName: 'Ragione sociale',
		vatNumber: 'Partita IVA',
	},
	contact: {
		title: 'Recapiti',
		introduction: 'Li usiamo per le comunicazioni su bollette e forniture.',
		phone: 'Telefono',
		email: 'E-mail di contatto',
		emailHint: 'L’e-mail con cui accedi resta la stessa.',
		postalAddress: 'Indirizzo postale',
	},
	supplies: { title: 'Forniture', showAll: 'Mostra tutte le {{supplyCount}} forniture' },
	preferences: {
		title: 'Preferenze',
		language: 'Lingua',
		theme: 'Tema',
		system: 'Come sul telefono',
		light: 'Chiaro',
		dark: 'Scuro',
	},
	password: {
		title: 'Cambia password',
		introduction: 'Questo telefono resta collegato. Sugli altri dovrai accedere di nuovo.',
		current: 'Password attuale',
		new: 'Nuova password',
		saved: 'Password modificata',
	},
	signInEmail: {
		title: 'E-mail di accesso',
		introduction:
			'Attualmente accedi con {{email}}. Ti confermeremo la modifica a questo indirizzo.',
		new: 'Nuova e-mail',
		saved: 'E-mail di accesso modificata',
	},
	signOut: {
		action: 'Esci',
		title: 'Vuoi uscire da Favilla?',
		message:
			'I dati offline, le bollette scaricate e i promemoria saranno rimossi da questo telefono. Il tuo account resta com’è.',
	},
	deletion: {
		section: 'I tuoi dati',
		action: 'Richiedi la cancellazione dei dati',
		title: 'Vuoi cancellare i tuoi dati?',
		message:
			'Cancelleremo in modo definitivo credenziali, messaggi, preferenze e tutto ciò che hai inserito nell’app.',
		keptTitle: 'Cosa conserviamo',
		keptMessage:
			'Bollette e dati di fatturazione, per obbligo di legge. Le forniture proseguono e gli importi non pagati restano dovuti.',
		confirm: 'Invia la richiesta',
		received: 'Richiesta ricevuta',
		receivedMessage:
			'L’hai inviata {{date, article}}. Puoi usare Favilla finché non completiamo la cancellazione.',
	},
};
