import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import * as latestBillCardModule from '@/src/components/bills/latest-bill-card';
import * as consumptionCardModule from '@/src/components/home/consumption-card';

import { buildBill, buildReading, buildSupply } from '../factories';
import { advanceTime, renderApp } from '../render-app';

function renderHousehold() {
	return renderApp({
		supplies: [buildSupply(), buildSupply({ id: 'gas', commodity: 'gas' })],
		bills: [buildBill()],
		readings: [buildReading(), buildReading({ supplyId: 'gas', quantity: 138 })],
	});
}

function neverRespond() {
	return new Promise(() => {});
}

async function pullToRefresh() {
	await act(() => RefreshControl.latestRef.props.onRefresh());
	await advanceTime();
}

function listRequestedUrls(api) {
	return api.mock.history.get.map(({ url }) => url.replace(/^https:\/\/[^/]+/, '')).sort();
}

afterEach(() => jest.restoreAllMocks());

test('a cached launch paints Home while every request is pending', async () => {
	const app = await renderHousehold();
	app.api.onEveryRequest().reply(neverRespond);

	await app.relaunch();

	expect(screen.getByRole('button', { name: /Latest bill/ })).toHaveTextContent(/€131\.40/);
	expect(screen.getByRole('button', { name: /Gas/ })).toHaveTextContent(/138Sm3/);
});

test('a full refresh sends every request before the first response', async () => {
	const { api } = await renderHousehold();
	api.mock.resetHistory();
	await pullToRefresh();
	const answeredUrls = listRequestedUrls(api);

	api.mock.resetHistory();
	api.onEveryRequest().reply(neverRespond);
	await pullToRefresh();

	expect(listRequestedUrls(api)).toEqual(answeredUrls);
	expect(answeredUrls).toHaveLength(8);
});

describe('render counts', () => {
	async function countCardRendersOnRefresh(changeFixtures) {
		const spies = [
			jest.spyOn(latestBillCardModule, 'LatestBillCard'),
			jest.spyOn(consumptionCardModule, 'ConsumptionCard'),
		];
		const { api } = await renderHousehold();
		spies.forEach((spy) => spy.mockClear());

		changeFixtures(api.fixtures);
		await pullToRefresh();

		return spies.map((spy) => spy.mock.calls.length);
	}

	test('a refresh with unchanged data renders no card again', async () => {
		expect(await countCardRendersOnRefresh(() => {})).toEqual([0, 0]);
	});

	test('a refresh with a changed reading renders each consumption card once', async () => {
		const [, consumptionRenderCount] = await countCardRendersOnRefresh((fixtures) => {
			fixtures.readings[0].quantity = 205;
		});

		expect(consumptionRenderCount).toBe(2);
	});
});
