import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../render-app';

test('an unreachable server shows the offline banner with the time of the last sync', async () => {
	const app = await renderApp({ now: '2027-01-11T13:15:00Z' });
	app.api.onEveryRequest().networkError();

	await app.relaunch({ now: '2027-01-11T15:00:00Z' });

	expect(screen.getByText('Offline – data from 08:15')).toBeOnTheScreen();
});

test('the offline banner clears when the server answers again', async () => {
	const app = await renderApp({ prepare: ({ api }) => api.onEveryRequest().networkError() });
	expect(screen.getByText('Offline')).toBeOnTheScreen();

	app.api.serveFixtures();
	await advanceTime(5000);

	expect(screen.queryByText(/Offline/)).not.toBeOnTheScreen();
});

test('a 401 returns to Sign in', async () => {
	const app = await renderApp({
		prepare: ({ api }) =>
			api.onEveryRequest().reply(401, { code: 'unauthorized', fields: null }),
	});

	expect(app.getPathname()).toBe('/sign-in');
});
