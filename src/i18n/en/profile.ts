export const profile = {
	customerCode: 'Customer code {{code}}',
	saved: 'Changes saved',
	offlineHint: 'You can save once you are back online.',
	account: 'Account',
	version: 'Favilla {{version}}',
	personal: {
		title: 'Personal details',
		introduction: 'The details of the account holder, as they appear on your bills.',
		firstName: 'First name',
		lastName: 'Last name',
		taxCode: 'Tax code',
	},
	company: {
		title: 'Company details',
		introduction: 'The details of your company, as they appear on your bills.',
		companyName: 'Company name',
		vatNumber: 'VAT number',
	},
	contact: {
		title: 'Contact details',
		introduction: 'Where we reach you about your bills and supplies.',
		phone: 'Phone',
		email: 'Contact e-mail',
		emailHint: 'This does not change the e-mail you sign in with.',
		postalAddress: 'Postal address',
	},
	supplies: { title: 'Supplies', showAll: 'Show all {{supplyCount}} supplies' },
	preferences: {
		title: 'Preferences',
		language: 'Language',
		theme: 'Theme',
		system: 'Same as the phone',
		light: 'Light',
		dark: 'Dark',
	},
	password: {
		title: 'Change password',
		introduction: 'You will stay signed in here and be signed out on every other phone.',
		current: 'Current password',
		new: 'New password',
		saved: 'Password changed',
	},
	signInEmail: {
		title: 'Sign-in e-mail',
		introduction: 'You sign in with {{email}}. We will confirm the change to that address.',
		new: 'New e-mail',
		saved: 'Sign-in e-mail changed',
	},
	signOut: {
		action: 'Sign out',
		title: 'Sign out of Favilla?',
		message:
			'Offline data, downloaded bills and reminders will be removed from this phone. Your account stays as it is.',
	},
	deletion: {
		section: 'Your data',
		action: 'Request data deletion',
		title: 'Delete your data?',
		message:
			'We will delete your login, messages, notification settings and everything you entered in the app. This cannot be undone.',
		keptTitle: 'What we must keep',
		keptMessage:
			'The law requires us to keep your bills and billing records. Your supplies continue, and unpaid bills remain due.',
		confirm: 'Send request',
		received: 'Request received',
		receivedMessage: 'Sent on {{date}}. You can use Favilla until we complete the deletion.',
	},
};
