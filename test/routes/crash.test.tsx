import { screen } from '@testing-library/react-native';

import { getInitials } from '@/src/domain/profile';

import { pressButton } from '../interactions';
import { advanceTime, renderApp } from '../render-app';

jest.mock('@/src/domain/profile', () => ({
	...jest.requireActual('@/src/domain/profile'),
	getInitials: jest.fn(),
}));

async function renderCrashedApp() {
	// React reports each error that a boundary catches.
	jest.spyOn(console, 'error').mockImplementation(() => {});
	jest.mocked(getInitials).mockImplementation(() => {
		throw new Error('Render failure');
	});
	await renderApp({ url: '/profile' });
}

test('an error during render shows the crash screen', async () => {
	await renderCrashedApp();

	expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('"Try again" on the crash screen returns to the signed-in app', async () => {
	await renderCrashedApp();
	jest.mocked(getInitials).mockReturnValue('GE');

	await pressButton('Try again');
	await advanceTime();

	expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
