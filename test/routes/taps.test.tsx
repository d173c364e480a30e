import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { buildBill } from '../factories';
import { pressButton, selectTab } from '../interactions';
import { emitEvent, renderApp } from '../render-app';

test('a double tap on a bill opens it once', async () => {
	const app = await renderApp({ url: '/bills', bills: [buildBill()] });
	const { onClick } = screen.getByRole('button', { name: /E-27-00102/ }).props;

	await emitEvent(() => [onClick({}), onClick({})]);
	await pressButton('Back');

	expect(app.getPathname()).toBe('/bills');
});

test('a tap on the selected tab scrolls to the top', async () => {
	await renderApp();

	await selectTab('Home');

	expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: true });
});
