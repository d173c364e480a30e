import { renderApp } from '../render-app';

test('a launch requests every resource once, without waiting for a response', async () => {
	const app = await renderApp({
		prepare: ({ api }) => api.onEveryRequest().reply(() => new Promise(() => {})),
	});

	const paths = app.api.mock.history.get.map(({ url }) => url.replace(app.services.apiUrl, ''));

	expect(paths.toSorted()).toEqual([
		'/bills?limit=500',
		'/bills?limit=500&outstanding=true',
		'/messages?limit=500',
		'/notification-prefs',
		'/profile',
		'/readings?limit=500',
		'/self-readings?limit=500',
		'/supplies?limit=500',
	]);
});
