import axios, { type AxiosRequestConfig } from 'axios';
import MockAdapter from 'axios-mock-adapter';

import type {
	Bill,
	Message,
	NotificationPrefs,
	Profile,
	Reading,
	SelfReading,
	Supply,
} from '@/src/api/generated';
import { client } from '@/src/api/generated/client.gen';

import { buildProfile, buildSupply } from './factories';

export type Fixtures = {
	profile: Profile;
	notificationPrefs: NotificationPrefs;
	supplies: Supply[];
	bills: Bill[];
	readings: Reading[];
	messages: Message[];
	selfReadings: SelfReading[];
};

function getSearchParams(request: AxiosRequestConfig) {
	return new URLSearchParams(request.url?.split('?')[1]);
}

function replyWithPage(items: unknown[], request: AxiosRequestConfig) {
	const params = getSearchParams(request);
	const start = Number(params.get('cursor'));
	const end = start + Number(params.get('limit'));

	return [
		200,
		{ items: items.slice(start, end), nextCursor: end < items.length ? String(end) : null },
	];
}

/**
 * Serves the read routes from `fixtures`, which a test may change. A test adds a write route with
 * `mock.onPost(...)`, and replaces a read route by registering the same pattern from `routes`.
 */
export function createFakeApi(overrides: Partial<Fixtures> = {}) {
	const fixtures: Fixtures = {
		profile: buildProfile(),
		notificationPrefs: { newBill: true, consumption: true, communication: true },
		supplies: [buildSupply()],
		bills: [],
		readings: [],
		messages: [],
		selfReadings: [],
		...overrides,
	};
	const mockedInstance = axios.create();
	const mock = new MockAdapter(mockedInstance);
	client.setConfig({ adapter: mockedInstance.defaults.adapter });

	function listBills(request: AxiosRequestConfig) {
		return getSearchParams(request).has('outstanding')
			? fixtures.bills.filter(
					(bill) => bill.status !== 'paid' && bill.amountCents > bill.paidCents
				)
			: fixtures.bills;
	}

	/** Answers every route from `fixtures`, and drops the handlers that a test added. */
	function serveFixtures() {
		mock.resetHandlers();
		mock.onGet(routes.health).reply(200, {});
		mock.onGet(routes.profile).reply(() => [200, fixtures.profile]);
		mock.onGet(routes.notificationPrefs).reply(() => [200, fixtures.notificationPrefs]);
		mock.onGet(routes.bills).reply((request) => replyWithPage(listBills(request), request));
		for (const name of ['supplies', 'readings', 'messages', 'selfReadings'] as const) {
			mock.onGet(routes[name]).reply((request) => replyWithPage(fixtures[name], request));
		}
		mock.onPost(/\/auth\/logout$/).reply(204);
		mock.onPut(routes.pushToken).reply(204);
	}

	/** Returns a handler for every request: `api.onEveryRequest().networkError()`. */
	function onEveryRequest() {
		mock.resetHandlers();
		return mock.onAny();
	}

	function listRequests(route: RegExp) {
		return mock.history.filter((request) => route.test(request.url));
	}

	serveFixtures();
	return { fixtures, mock, serveFixtures, onEveryRequest, listRequests };
}

export type FakeApi = ReturnType<typeof createFakeApi>;

export const routes = {
	health: /\/health$/,
	profile: /\/profile$/,
	notificationPrefs: /\/notification-prefs$/,
	pushToken: /\/push-token$/,
	supplies: /\/supplies\?/,
	bills: /\/bills\?/,
	readings: /\/readings\?/,
	messages: /\/messages\?/,
	selfReadings: /\/self-readings\?/,
};
