export const auth = {
	email: 'E-mail',
	password: 'Password',
	newPasswordHint: 'At least {{minLength}} characters. A few unrelated words work well.',
	signIn: {
		tagline: 'Your electricity and gas, in one place.',
		submit: 'Sign in',
		firstTime: 'First time here? All you need is a bill.',
	},
	register: {
		title: 'Create account',
		billSection: 'Find any of your bills',
		billHint: 'It is at the top of the first page.',
		signInSection: 'Choose how to sign in',
		customerCode: 'Customer code',
		taxId: 'Tax code or VAT number',
		taxIdHint: 'The account holder’s, as printed on the bill.',
		noMatch: 'This does not match the customer code. Check both on your bill.',
		submit: 'Create account',
	},
	forgotPassword: {
		title: 'Forgot password',
		introduction:
			'Enter the e-mail you sign in with. We will send you a link to choose a new password.',
		submit: 'Send link',
		sentTitle: 'Check your inbox',
		sentMessage:
			'If {{email}} has a Favilla account, the link is on its way. It is valid for 30 minutes. Look in your spam folder too.',
		backToSignIn: 'Back to Sign in',
	},
};
