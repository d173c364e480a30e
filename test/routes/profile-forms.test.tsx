import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Profile } from '@/src/api/generated';

import { buildProfile } from '../factories';
import { routes } from '../fake-api';
import { fillFields, pressButton } from '../interactions';
import { advanceTime, renderApp } from '../render-app';

async function openForm(rowName: RegExp, overrides: Partial<Profile> = {}) {
	const app = await renderApp({ url: '/profile', profile: buildProfile(overrides) });
	app.api.mock
		.onPatch(routes.profile)
		.reply(({ data }) => [200, Object.assign(app.api.fixtures.profile, JSON.parse(data))]);
	await pressButton(rowName);

	async function setConnected(isConnected: boolean) {
		await act(() => app.services.networkMonitor.setConnected(isConnected));
		await advanceTime();
	}

	return {
		...app,
		setConnected,
		listSentChanges: () => app.api.mock.history.patch.map(({ data }) => JSON.parse(data)),
	};
}

test('a save sends only the changed field, normalized', async () => {
	const app = await openForm(/Contact details/);
	await fillFields({ Phone: '+39 333 123 4567' });

	await pressButton('Save');

	expect(app.listSentChanges()).toEqual([{ phone: '+393331234567' }]);
});

test('a save returns to Profile, which shows the change and a confirmation', async () => {
	const app = await openForm(/Personal details/);
	await fillFields({ 'First name': 'Anna' });

	await pressButton('Save');

	expect(app.getPathname()).toBe('/profile');
	expect(screen.getByText('Anna Esempio')).toBeOnTheScreen();
	expect(screen.getByText('Changes saved')).toBeOnTheScreen();
});

test('a business cannot clear its VAT number', async () => {
	const app = await openForm(/Company details/, { type: 'business', vatNumber: '01234560017' });
	await fillFields({ 'VAT number': '' });

	await pressButton('Save');

	expect(screen.getByHintText('Fill in this field.')).toHaveAccessibleName('VAT number');
	expect(app.listSentChanges()).toEqual([]);
});

test('a failed save keeps the form and the typed text', async () => {
	const app = await openForm(/Contact details/);
	app.api.mock.onPatch(routes.profile).timeout();
	await fillFields({ Phone: '3331234567' });

	await pressButton('Save');

	expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
	expect(screen.getByLabelText('Phone')).toHaveDisplayValue('3331234567');
});

test('neither the Save button nor the return key saves offline', async () => {
	const app = await openForm(/Personal details/);
	await fillFields({ 'First name': 'Anna' });
	await app.setConnected(false);

	await fireEvent(screen.getByLabelText('Tax code'), 'submitEditing');
	await advanceTime();

	expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
	expect(app.listSentChanges()).toEqual([]);
});

test('a background refetch neither replaces typed text nor has its change undone', async () => {
	const app = await openForm(/Contact details/);
	await fillFields({ Phone: '3331234567' });
	app.api.fixtures.profile = buildProfile({ phone: '+39029999999', postalAddress: 'Via Po 1' });
	await app.setConnected(false);
	await app.setConnected(true);

	await pressButton('Save');

	expect(app.listSentChanges()).toEqual([{ phone: '3331234567' }]);
});

describe('leaving a form', () => {
	test('an unchanged form closes without a question', async () => {
		const app = await openForm(/Contact details/);

		await pressButton('Back');

		expect(app.getPathname()).toBe('/profile');
	});

	test('"Keep editing" keeps the typed text', async () => {
		await openForm(/Contact details/);
		await fillFields({ Phone: '3331234567' });

		await pressButton('Back');
		await pressButton('Keep editing');

		expect(screen.getByLabelText('Phone')).toHaveDisplayValue('3331234567');
	});

	test('"Discard changes" returns to Profile and saves nothing', async () => {
		const app = await openForm(/Contact details/);
		await fillFields({ Phone: '3331234567' });

		await pressButton('Back');
		await pressButton('Discard changes');

		expect(app.getPathname()).toBe('/profile');
		expect(app.listSentChanges()).toEqual([]);
	});

	test('unsaved changes do not keep an expired session on screen', async () => {
		const app = await openForm(/Contact details/);
		app.api.mock.onPatch(routes.profile).reply(401, { code: 'unauthorized', fields: null });
		await fillFields({ Phone: '3331234567' });

		await pressButton('Save');

		expect(app.getPathname()).toBe('/sign-in');
		expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
	});
});

test('a wrong current password is an error of its field', async () => {
	const app = await openForm(/Change password/);
	app.api.mock
		.onPost(/\/auth\/password$/)
		.reply(422, { code: 'validation_failed', fields: { currentPassword: 'incorrect' } });
	await fillFields({ 'Current password': 'wrong', 'New password': 'a new password' });

	await pressButton('Save');

	expect(screen.getByHintText('The password is not correct.')).toHaveAccessibleName(
		'Current password'
	);
});

test('Profile shows a changed sign-in e-mail at once', async () => {
	const app = await openForm(/Sign-in e-mail/);
	app.api.mock.onPost(/\/auth\/email$/).reply(204);
	await fillFields({ 'New e-mail': 'Nuova@example.com', 'Current password': 'my password' });

	await pressButton('Save');

	expect(screen.getByRole('button', { name: /nuova@example.com/ })).toBeOnTheScreen();
});
