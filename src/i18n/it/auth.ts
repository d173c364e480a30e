import type { en } from '../en';

export const auth: typeof en.auth = {
	email: 'E-mail',
	password: 'Password',
	newPasswordHint:
		'Almeno {{minLength}} caratteri. Prova con tre o quattro parole slegate tra loro.',
	signIn: {
		tagline: 'Luce e gas, in un’unica app.',
		submit: 'Accedi',
		firstTime: 'Primo accesso? Ti basta una bolletta.',
	},
	register: {
		title: 'Crea un account',
		billSection: 'Prendi una bolletta',
		billHint: 'Lo trovi in alto, nella prima pagina.',
		signInSection: 'Scegli come accedere',
		customerCode: 'Codice cliente',
		taxId: 'Codice fiscale o partita IVA',
		taxIdHint: 'Dell’intestatario, come riportato in bolletta.',
		noMatch: 'Non corrisponde al codice cliente. Controllali entrambi in bolletta.',
		submit: 'Crea l’account',
	},
	forgotPassword: {
		title: 'Password dimenticata',
		introduction:
			'Inserisci l’e-mail con cui accedi. Ti invieremo un link per scegliere una nuova password.',
		submit: 'Invia il link',
		sentTitle: 'Controlla la posta',
		sentMessage:
			'Se esiste un account Favilla per {{email}}, il link è in arrivo e vale 30 minuti. Guarda anche nello spam.',
		backToSignIn: 'Torna all’accesso',
	},
};
