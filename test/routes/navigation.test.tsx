import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../render-app';

test('a launch with no stored token opens Sign in', async () => {
	const app = await renderApp({ isSignedIn: false });

	expect(app.getPathname()).toBe('/sign-in');
});

test('a launch with a stored token opens Home', async () => {
	await renderApp();

	expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a tab opens its screen', async () => {
	const app = await renderApp();

	await fireEvent.press(screen.getByRole('tab', { name: 'Bills' }));

	expect(app.getPathname()).toBe('/bills');
});

test('an unknown route offers a way back to Home', async () => {
	const app = await renderApp({ url: '/no-such-route' });

	await fireEvent.press(screen.getByRole('button', { name: 'Go to Home' }));

	expect(app.getPathname()).toBe('/');
});
