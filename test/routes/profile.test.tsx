import { act, fireEvent, screen } from '@testing-library/react-native';

import { palettes } from '@/src/theme/colors';

import { buildProfile, buildSupply } from '../factories';
import { routes } from '../fake-api';
import { pressButton } from '../interactions';
import { advanceTime, renderApp } from '../render-app';

async function selectPreference(rowName: RegExp, optionName: string) {
	await pressButton(rowName);
	await fireEvent.press(screen.getByRole('radio', { name: optionName }));
	await advanceTime();
}

test('a residential account has no company details', async () => {
	await renderApp({ url: '/profile' });

	expect(screen.getByText('Customer code 00100001')).toBeOnTheScreen();
	expect(screen.queryByText('Company details')).not.toBeOnTheScreen();
});

test('of 50 supplies, Profile lists four and links to all', async () => {
	const supplies = Array.from({ length: 50 }, (_, index) =>
		buildSupply({ id: `supply-${index}`, address: `Via Roma ${index + 1}` })
	);
	await renderApp({ url: '/profile', supplies });
	expect(screen.getAllByText(/^POD /)).toHaveLength(4);

	await pressButton('Show all 50 supplies');

	expect(screen.getAllByText(/^POD /)).toHaveLength(50);
});

test('the customer can sign out although the profile failed to load', async () => {
	const app = await renderApp({
		url: '/profile',
		prepare: ({ api }) => api.onEveryRequest().networkError(),
	});

	await pressButton('Sign out');
	await pressButton('Sign out');

	expect(app.getPathname()).toBe('/sign-in');
});

test('the theme override survives a relaunch', async () => {
	const app = await renderApp({ url: '/profile' });
	await selectPreference(/Theme/, 'Dark');

	await app.relaunch({ url: '/profile' });

	expect(screen.getByText('Personal details')).toHaveStyle({ color: palettes.dark.text });
});

describe('language', () => {
	test('the override translates the app and is sent to the server', async () => {
		const app = await renderApp({ url: '/profile' });

		await selectPreference(/Language/, 'Italiano');

		expect(screen.getByText('Dati personali')).toBeOnTheScreen();
		expect(app.api.mock.history.patch.map(({ data }) => data)).toEqual(['{"language":"it"}']);
	});

	test('a launch in the language of the account requests the profile once and changes nothing', async () => {
		const { api } = await renderApp();

		expect(api.mock.history.filter(({ url }) => url?.endsWith('/profile'))).toHaveLength(1);
	});

	test('a launch in another language sends it once, although another phone restores its own', async () => {
		const { api } = await renderApp({
			profile: buildProfile({ language: 'it' }),
			prepare: ({ api: { mock } }) =>
				mock.onPatch(routes.profile).reply(200, buildProfile({ language: 'it' })),
		});

		await advanceTime(5000);

		expect(api.mock.history.patch.map(({ data }) => data)).toEqual(['{"language":"en"}']);
	});
});

describe('data deletion', () => {
	async function openDialog() {
		const app = await renderApp({ url: '/profile' });
		await pressButton('Request data deletion');
		return { ...app, onRequest: app.api.mock.onPost(/\/deletion-request$/) };
	}

	test('the dialog says what the law makes the supplier keep', async () => {
		await openDialog();

		expect(screen.getByText(/The law requires us to keep your bills/)).toBeOnTheScreen();
	});

	test('Cancel sends nothing', async () => {
		const app = await openDialog();

		await pressButton('Cancel');

		expect(app.api.mock.history.post).toEqual([]);
	});

	test('"Request received" survives an offline relaunch', async () => {
		const app = await openDialog();
		app.onRequest.reply(201, buildProfile({ deletionRequestedAt: '2027-01-11T11:00:00Z' }));
		await pressButton('Send request');
		app.api.onEveryRequest().networkError();

		await app.relaunch({ url: '/profile' });

		expect(screen.getByText('Request received')).toBeOnTheScreen();
		expect(screen.getByText(/Sent on 11 January 2027/)).toBeOnTheScreen();
	});

	test('a 409 blocks the button', async () => {
		const app = await openDialog();
		app.onRequest.reply(409, { code: 'deletion_already_requested', fields: null });

		await pressButton('Send request');

		expect(screen.getByText('Request received')).toBeOnTheScreen();
		expect(screen.getByRole('button', { name: 'Request data deletion' })).toBeDisabled();
	});

	test('a failed request is shown in the dialog', async () => {
		const app = await openDialog();
		app.onRequest.reply(503, { code: 'service_unavailable', fields: null });

		await pressButton('Send request');

		expect(screen.getByText(/temporarily unavailable/)).toBeOnTheScreen();
		expect(screen.getByRole('button', { name: 'Send request' })).toBeEnabled();
	});

	test('the request is disabled offline', async () => {
		const app = await renderApp({ url: '/profile' });

		await act(() => app.services.networkMonitor.setConnected(false));

		expect(screen.getByRole('button', { name: 'Request data deletion' })).toBeDisabled();
	});
});
