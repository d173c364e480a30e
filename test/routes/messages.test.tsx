import { screen } from '@testing-library/react-native';

import { buildMessage } from '../factories';
import { type FakeApi, routes } from '../fake-api';
import { pressButton } from '../interactions';
import { renderApp } from '../render-app';

const READ_AT = '2027-01-11T11:00:00Z';
const READ_ROUTE = /\/messages\/[^/]+\/read$/;

function serveReadRoutes({ api }: { api: FakeApi }) {
	function markRead(isMatch: (id: string) => boolean) {
		api.fixtures.messages = api.fixtures.messages.map((message) =>
			isMatch(message.id) ? { ...message, readAt: READ_AT } : message
		);
		return [204];
	}
	api.mock.onPatch(READ_ROUTE).reply(({ url }) => markRead((id) => url.endsWith(`/${id}/read`)));
	api.mock.onPost(/\/messages\/read-all$/).reply(() => markRead(() => true));
}

test('an account with no messages shows the empty state', async () => {
	await renderApp({ url: '/messages' });

	expect(screen.getByText('No messages yet')).toBeOnTheScreen();
});

test('a month heading names its year only when it is not the current one', async () => {
	await renderApp({
		url: '/messages',
		messages: [buildMessage(), buildMessage({ sentAt: '2026-12-18T09:00:00Z' })],
	});

	expect(screen.getByRole('heading', { name: 'January' })).toBeOnTheScreen();
	expect(screen.getByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
});

test('only an unread row is labelled unread', async () => {
	await renderApp({
		url: '/messages',
		messages: [
			buildMessage({ title: 'First' }),
			buildMessage({ title: 'Second', readAt: READ_AT }),
		],
	});

	expect(screen.getByRole('button', { name: /^Unread, First/ })).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: /^Second/ })).toBeOnTheScreen();
});

test('the tab counts unread messages', async () => {
	await renderApp({
		messages: [buildMessage(), buildMessage(), buildMessage({ readAt: READ_AT })],
	});

	expect(screen.getByRole('tab', { name: 'Messages, 2 unread' })).toBeOnTheScreen();
});

test('opening a message marks it read on the server', async () => {
	const app = await renderApp({
		url: '/messages',
		messages: [buildMessage()],
		prepare: serveReadRoutes,
	});

	await pressButton(/Planned maintenance/);

	expect(app.api.fixtures.messages[0].readAt).toBe(READ_AT);
});

test('an opened message shows as read before the server answers', async () => {
	await renderApp({
		url: '/messages',
		messages: [buildMessage()],
		prepare: ({ api }) => api.mock.onPatch(READ_ROUTE).reply(() => new Promise(() => {})),
	});

	await pressButton(/Planned maintenance/);
	await pressButton('Back');

	expect(screen.getByRole('button', { name: /^Planned maintenance/ })).toBeOnTheScreen();
});

test('a message read offline is marked read on the server after a relaunch', async () => {
	const app = await renderApp({ messages: [buildMessage({ id: 'notice' })] });
	app.api.onEveryRequest().networkError();
	await app.relaunch({ url: '/messages/notice' });

	app.api.serveFixtures();
	serveReadRoutes(app);
	await app.relaunch();

	expect(app.api.fixtures.messages[0].readAt).toBe(READ_AT);
});

test('the read state of a deleted message is not sent again', async () => {
	const app = await renderApp({
		url: '/messages/notice',
		messages: [buildMessage({ id: 'notice' })],
		prepare({ api }) {
			api.mock.onPatch(READ_ROUTE).reply(() => {
				api.fixtures.messages = [];
				return [404, { code: 'not_found', fields: null }];
			});
		},
	});

	await app.relaunch();

	expect(app.api.listRequests(READ_ROUTE)).toHaveLength(1);
});

test('an open message that the server leaves unread is reported only once', async () => {
	const app = await renderApp({
		url: '/messages/notice',
		messages: [buildMessage({ id: 'notice' })],
		prepare({ api }) {
			api.mock.onPatch(READ_ROUTE).replyOnce(204).onPatch(READ_ROUTE).replyOnce(500);
		},
	});

	expect(app.api.listRequests(READ_ROUTE)).toHaveLength(1);
});

test('"Mark all read" clears the unread count', async () => {
	await renderApp({
		url: '/messages',
		messages: [buildMessage(), buildMessage()],
		prepare: serveReadRoutes,
	});

	await pressButton('Mark all read');

	expect(screen.getByRole('tab', { name: 'Messages' })).toBeOnTheScreen();
});

test('a failed "Mark all read" says so and leaves the messages unread', async () => {
	await renderApp({
		url: '/messages',
		messages: [buildMessage()],
		prepare: ({ api }) => api.mock.onPost(/read-all$/).reply(500, { code: 'internal_error' }),
	});

	await pressButton('Mark all read');

	expect(screen.getByText('Something went wrong on our side. Try again.')).toBeOnTheScreen();
	expect(screen.getByRole('tab', { name: 'Messages, 1 unread' })).toBeOnTheScreen();
});

test('a bill message links to its bill', async () => {
	const app = await renderApp({
		url: '/messages/notice',
		messages: [
			buildMessage({ id: 'notice', category: 'new_bill', billId: 'bill-7', readAt: READ_AT }),
		],
	});

	await pressButton('View bill');

	expect(app.getPathname()).toBe('/bills/bill-7');
});

test('a consumption message links to the consumption of its supply', async () => {
	const app = await renderApp({
		url: '/messages',
		messages: [
			buildMessage({ category: 'consumption', supplyId: 'supply-1', readAt: READ_AT }),
		],
	});
	await pressButton(/Planned maintenance/);

	await pressButton('View consumption');

	expect(app.getPathname()).toBe('/consumption');
});

test('an unknown message offers a way back to the list', async () => {
	const app = await renderApp({ url: '/messages/unknown' });

	await pressButton('Go to Messages');

	expect(app.getPathname()).toBe('/messages');
});

describe('with 501 messages', () => {
	const messages = Array.from({ length: 501 }, (_, index) =>
		buildMessage({ readAt: index < 500 ? READ_AT : null })
	);

	test('only the rows near the viewport are mounted', async () => {
		await renderApp({ url: '/messages', messages });

		expect(screen.getAllByText('Planned maintenance').length).toBeLessThan(40);
	});

	test('"Show older messages" appends the next page', async () => {
		await renderApp({ url: '/messages', messages });

		await pressButton('Show older messages');

		expect(screen.getByRole('tab', { name: 'Messages, 1 unread' })).toBeOnTheScreen();
		expect(screen.queryByText('Show older messages')).not.toBeOnTheScreen();
	});

	test('a failed older page says so and keeps the list', async () => {
		const app = await renderApp({ url: '/messages', messages });
		app.api.mock.onGet(routes.messages).timeout();

		await pressButton('Show older messages');

		expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
		expect(screen.getByRole('heading', { name: 'January' })).toBeOnTheScreen();
	});

	test('the list says that older messages need a connection when offline', async () => {
		const app = await renderApp({ messages });
		app.api.onEveryRequest().networkError();

		await app.relaunch({ url: '/messages' });

		expect(screen.getByText('Older messages need a connection.')).toBeOnTheScreen();
	});
});
