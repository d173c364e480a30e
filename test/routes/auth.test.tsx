import { act, fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { usePreferencesStore } from '@/src/store/preferences-store';

import { fillFields, pressButton } from '../interactions';
import { advanceTime, renderApp } from '../render-app';

const SESSION_TOKEN = { token: 'token-2', accountId: 'account-1' };

describe('Sign in', () => {
	async function renderFilledForm() {
		const app = await renderApp({ isSignedIn: false });
		await fillFields({ 'E-mail': ' Giulia@Example.com', Password: 'my password' });
		return { ...app, onLogIn: app.api.mock.onPost(/\/auth\/login$/) };
	}

	test('valid credentials open Home and store the token', async () => {
		const app = await renderFilledForm();
		app.onLogIn.reply(200, SESSION_TOKEN);

		await pressButton('Sign in');

		expect(app.getPathname()).toBe('/');
		expect(await app.services.tokenStorage.getToken()).toBe('token-2');
	});

	test('an empty form shows its errors and sends nothing', async () => {
		const app = await renderApp({ isSignedIn: false });

		await pressButton('Sign in');

		expect(screen.getAllByText('Fill in this field.')).toHaveLength(2);
		expect(app.api.mock.history.post).toEqual([]);
	});

	test('refused credentials are an error of the password field, not an expired session', async () => {
		const app = await renderFilledForm();
		app.onLogIn.reply(401, { code: 'invalid_credentials', fields: null });

		await pressButton('Sign in');

		expect(screen.getByHintText('E-mail or password is not correct.')).toHaveAccessibleName(
			'Password'
		);
		expect(screen.queryByText(/session has ended/)).not.toBeOnTheScreen();
	});

	test.each([
		[{ 'retry-after': '20' }, 'Too many attempts. Try again in a minute.'],
		[{ 'retry-after': '841' }, 'Too many attempts. Try again in 15 minutes.'],
		[{}, 'Too many attempts. Try again later.'],
	])('a 429 with the headers %j reads "%s"', async (headers, expectedMessage) => {
		const app = await renderFilledForm();
		app.onLogIn.reply(429, { code: 'too_many_attempts', fields: null }, headers);

		await pressButton('Sign in');

		expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
	});

	test('a second attempt succeeds after the server was unreachable', async () => {
		const app = await renderFilledForm();
		app.onLogIn.networkError();
		await pressButton('Sign in');
		expect(screen.getByText(/We cannot reach Favilla/)).toBeOnTheScreen();
		app.onLogIn.reply(200, SESSION_TOKEN);

		await pressButton('Sign in');

		expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
		expect(screen.queryByText(/Offline/)).not.toBeOnTheScreen();
	});

	test('a second submission sends nothing while the first is pending', async () => {
		const app = await renderFilledForm();
		app.onLogIn.reply(() => new Promise(() => {}));

		await pressButton('Sign in');
		await fireEvent(screen.getByLabelText('Password'), 'submitEditing');
		await advanceTime();

		expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
		expect(app.api.mock.history.post).toHaveLength(1);
	});

	test('the return key moves from the e-mail to the password', async () => {
		await renderFilledForm();

		await fireEvent(screen.getByLabelText('E-mail'), 'submitEditing');
		await advanceTime();

		const focusedInput = jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1);
		expect(focusedInput).toHaveProperty(['props', 'aria-label'], 'Password');
	});

	test('the return key of the password submits the normalized credentials', async () => {
		const app = await renderFilledForm();
		app.onLogIn.reply(200, SESSION_TOKEN);

		await fireEvent(screen.getByLabelText('Password'), 'submitEditing');
		await advanceTime();

		expect(JSON.parse(app.api.mock.history.post[0].data)).toEqual({
			email: 'giulia@example.com',
			password: 'my password',
		});
	});
});

describe('Register', () => {
	async function renderFilledForm() {
		const app = await renderApp({ isSignedIn: false });
		await pressButton('Create account');
		await fillFields({
			'Customer code': '0010 0001',
			'Tax code or VAT number': 'it 01234560017',
			'E-mail': 'giulia@example.com',
			Password: 'my password',
		});
		return { ...app, onRegister: app.api.mock.onPost(/\/auth\/register$/) };
	}

	test('a registration opens Home without asking about unsaved changes', async () => {
		const app = await renderFilledForm();
		app.onRegister.reply(200, SESSION_TOKEN);

		await pressButton('Create account');

		expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
		expect(screen.queryByText('Leave without saving?')).not.toBeOnTheScreen();
	});

	test('the request holds the normalized codes and the displayed language', async () => {
		const app = await renderFilledForm();
		await act(() => usePreferencesStore.setState({ language: 'it' }));

		await pressButton('Crea l’account');

		expect(JSON.parse(app.api.mock.history.post[0].data)).toEqual({
			customerCode: '00100001',
			taxId: '01234560017',
			email: 'giulia@example.com',
			password: 'my password',
			language: 'it',
		});
	});

	test.each([
		[{ taxId: 'no_match' }, 'Tax code or VAT number', /does not match the customer code/],
		[{ email: 'already_in_use' }, 'E-mail', /Another account already uses/],
		[{ password: 'too_common' }, 'Password', /too easy to guess/],
	])('a 422 with %j is an error of "%s"', async (fields, expectedLabel, expectedMessage) => {
		const app = await renderFilledForm();
		app.onRegister.reply(422, { code: 'validation_failed', fields });

		await pressButton('Create account');

		expect(screen.getByHintText(expectedMessage)).toHaveAccessibleName(expectedLabel);
	});

	test('a 422 that names no field of the form shows a form-level error', async () => {
		const app = await renderFilledForm();
		app.onRegister.reply(422, { code: 'validation_failed', fields: { language: 'invalid' } });

		await pressButton('Create account');

		expect(screen.getByText('Check what you entered and try again.')).toBeOnTheScreen();
	});

	test('a customer who is already registered is told to sign in', async () => {
		const app = await renderFilledForm();
		app.onRegister.reply(409, { code: 'already_registered', fields: null });

		await pressButton('Create account');

		expect(screen.getByHintText(/Sign in instead/)).toHaveAccessibleName('Customer code');
	});
});

test('Forgot password sends the link to the address typed on Sign in', async () => {
	const app = await renderApp({ isSignedIn: false });
	app.api.mock.onPost(/\/auth\/forgot$/, { email: 'giulia+luce@example.com' }).reply(204);
	await fillFields({ 'E-mail': 'giulia+luce@example.com' });

	await pressButton('Forgot password');
	await pressButton('Send link');

	expect(screen.getByText(/If giulia\+luce@example.com has a Favilla account/)).toBeOnTheScreen();
});
