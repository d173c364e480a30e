import { screen } from '@testing-library/react-native';

import { buildMessage } from '../factories';
import { routes } from '../fake-api';
import { getSwitchState, pressButton, setSwitch } from '../interactions';
import { renderApp, setAppState } from '../render-app';

const HINT = 'Notifications are off on this phone';

function renderDenied(options = {}) {
	return renderApp({
		url: '/profile',
		prepare: ({ services }) => (services.pushService.permission = 'denied'),
		...options,
	});
}

test.each([
	['New bills', '{"newBill":false}'],
	['Consumption updates', '{"consumption":false}'],
	['Communications', '{"communication":false}'],
])('turning off "%s" saves only that preference', async (name, body) => {
	const app = await renderApp({ url: '/profile' });
	app.api.mock
		.onPatch(routes.notificationPrefs)
		.reply(({ data }) => [200, { ...app.api.fixtures.notificationPrefs, ...JSON.parse(data) }]);

	await setSwitch(name, false);

	expect(app.api.mock.history.patch).toMatchObject([{ data: body }]);
	expect(getSwitchState(name).isOn).toBe(false);
});

test('a switch moves before the server answers', async () => {
	const app = await renderApp({ url: '/profile' });
	app.api.mock.onPatch(routes.notificationPrefs).reply(() => new Promise(() => {}));

	await setSwitch('New bills', false);

	expect(getSwitchState('New bills').isOn).toBe(false);
});

test('a failed save moves the switch back and says so', async () => {
	const app = await renderApp({ url: '/profile' });
	app.api.mock.onPatch(routes.notificationPrefs).timeout();

	await setSwitch('New bills', false);

	expect(getSwitchState('New bills').isOn).toBe(true);
	expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
});

test('the switches are disabled offline', async () => {
	const app = await renderApp();
	app.api.onEveryRequest().networkError();

	await app.relaunch({ url: '/profile' });

	expect(getSwitchState('New bills').isEnabled).toBe(false);
});

test('with permission denied, Profile links to the system settings', async () => {
	const app = await renderDenied();

	await pressButton('Open settings');

	expect(app.services.pushService.openSettings).toHaveBeenCalledTimes(1);
});

test('the hint clears on the return from the system settings', async () => {
	const app = await renderDenied();
	expect(screen.getByText(HINT)).toBeOnTheScreen();

	await setAppState('background');
	app.services.pushService.permission = 'granted';
	await setAppState('active');

	expect(screen.queryByText(HINT)).not.toBeOnTheScreen();
});

test('with permission denied, Messages still lists messages', async () => {
	await renderDenied({ url: '/messages', messages: [buildMessage()] });

	expect(screen.getByRole('button', { name: /^Unread, Planned maintenance/ })).toBeOnTheScreen();
});
