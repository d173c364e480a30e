import type { en } from '../en';

export const auth: typeof en.auth = {
	email: 'E-mail',
	password: 'Password',
	newPasswordHint: 'Almeno {{minLength}} caratteri. Va bene anche qualche parola a caso.',
	signIn: {
		tagline: 'Luce e gas, in un’unica app.',
		submit: 'Accedi',
		firstTime: 'È la prima volta? Tieni a portata di mano una bolletta.',
	},
	register: {
		title: 'Registrati',
		billSection: 'Prendi una bolletta',
		billHint: 'Trovi il codice cliente in alto, nella prima pagina.',
		signInSection: 'Scegli come accedere',
		customerCode: 'Codice cliente',
		taxId: 'Codice fiscale o partita IVA',
		taxIdHint: 'Dell’intestatario, come riportato in bolletta.',
		noMatch: 'Non corrisponde al codice cliente. Controllali entrambi in bolletta.',
		submit: 'Crea account',
	},
	forgotPassword: {
		title: 'Password dimenticata',
		introduction:
			'Inserisci l’e-mail con cui accedi. Ti invieremo un link per scegliere una nuova password.',
		submit: 'Invia il link',
		sentTitle: 'Controlla la posta',
		sentMessage:
			'Se {{email}} ha un account Favilla, il link è in arrivo e vale 30 minuti. Controlla anche lo spam.',
		backToSignIn: 'Torna all’accesso',
	},
};
