import type { en } from '../en';

export const errors: typeof en.errors = {
	timeout: 'Favilla ci sta mettendo troppo a rispondere. Riprova tra poco.',
	unreachable: 'Non riusciamo a raggiungere Favilla. Controlla la connessione e riprova.',
	service_unavailable: 'Il servizio non è al momento disponibile. Riprova tra qualche minuto.',
	internal_error: 'Si è verificato un problema da parte nostra. Riprova.',
	unauthorized: 'La sessione è scaduta. Accedi di nuovo.',
	invalid_credentials: 'E-mail o password non corretti.',
	not_found: 'Questo contenuto non è più disponibile.',
	document_not_available: 'Documento non disponibile, riprova più tardi',
	already_registered: 'Questo codice cliente ha già un account. Accedi con la tua e-mail.',
	registration_blocked:
		'Al momento non puoi registrare questo codice cliente. Contatta il servizio clienti.',
	deletion_already_requested: 'Abbiamo già ricevuto la tua richiesta di cancellazione.',
	self_reading_window_closed: 'Il periodo per inviare l’autolettura è terminato.',
	method_not_allowed: 'Aggiorna Favilla per continuare.',
	payload_too_large: 'Il testo inserito è troppo lungo.',
	validation_failed: 'Controlla i dati inseriti e riprova.',
	too_many_attempts: 'Troppi tentativi. Riprova più tardi.',
};
