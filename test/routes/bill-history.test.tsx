import { fireEvent, screen } from '@testing-library/react-native';

import { buildBill, buildSupply } from '../factories';
import { routes } from '../fake-api';
import type { FakeServices } from '../fake-services';
import { pressButton } from '../interactions';
import { renderApp } from '../render-app';

const SYNCED_BILL_COUNT = 500;

const syncedBills = Array.from({ length: SYNCED_BILL_COUNT }, () => buildBill({ status: 'paid' }));
const olderBills = [
	buildBill({ number: 'old-paid', issueDate: '2020-03-06', status: 'paid' }),
	buildBill({ number: 'old-overdue', issueDate: '2020-01-06', dueDate: '2020-01-26' }),
];
const bills = [...syncedBills, ...olderBills];

async function launchOffline(url = '/bills') {
	const app = await renderApp({ url: '/bills', bills });
	app.api.onEveryRequest().networkError();
	await app.relaunch({ url });
	return app;
}

function countExportedBills({ documentStorage }: FakeServices) {
	const csv = documentStorage.files.get('Favilla_bills_2027-01-11.csv') as string;
	return csv.split('\r\n').length - 1;
}

test('bills older than the synced ones are listed, each once', async () => {
	await renderApp({ url: '/bills', bills });

	await pressButton(/^Year/);
	await fireEvent.press(screen.getByRole('radio', { name: '2020' }));

	expect(screen.getAllByText(/^No\. /)).toHaveLength(2);
	expect(screen.getByText('No. old-paid')).toBeOnTheScreen();
});

test('Home does not take an old outstanding bill for the latest of its site', async () => {
	await renderApp({
		supplies: [buildSupply({ id: 'old' }), buildSupply({ address: 'Via Verdi 3' })],
		bills: [...syncedBills, ...olderBills.map((bill) => ({ ...bill, supplyId: 'old' }))],
	});

	expect(screen.getByText('No recent bills')).toBeOnTheScreen();
	expect(screen.getByText('1 overdue bill · €131.40')).toBeOnTheScreen();
});

test('offline, the list says that older bills need a connection', async () => {
	await launchOffline();

	expect(screen.getByText('Older bills need a connection.')).toBeOnTheScreen();
});

test('older bills that failed to load arrive after "Try again"', async () => {
	const app = await renderApp({ bills });
	app.api.mock.onGet(routes.bills).reply(({ url = '' }) => {
		const nextCursor = url.includes('outstanding') ? null : String(SYNCED_BILL_COUNT);
		return url.includes('cursor=') ? [503] : [200, { items: syncedBills, nextCursor }];
	});
	await app.relaunch({ url: '/bills' });
	expect(screen.getByText('We could not load your older bills.')).toBeOnTheScreen();

	app.api.serveFixtures();
	await pressButton('Try again');

	expect(screen.queryByText('We could not load your older bills.')).not.toBeOnTheScreen();
});

test('the export shares the whole history', async () => {
	const { services } = await renderApp({ url: '/bills', bills });

	await pressButton('Export CSV');

	expect(countExportedBills(services)).toBe(502);
	expect(services.documentStorage.shareFile).toHaveBeenCalledWith({
		name: 'Favilla_bills_2027-01-11.csv',
		mimeType: 'text/csv',
	});
});

test('offline, the export refuses an incomplete history', async () => {
	const { services } = await launchOffline();

	await pressButton('Export CSV');

	expect(screen.getByText(/the file would be incomplete/)).toBeOnTheScreen();
	expect(services.documentStorage.shareFile).not.toHaveBeenCalled();
});

test('offline, overdue bills of any age can be exported', async () => {
	const { services } = await launchOffline('/bills?status=overdue');

	await pressButton('Export CSV');

	expect(countExportedBills(services)).toBe(1);
});

test('6,000 bills mount a bounded number of rows', async () => {
	const manyBills = Array.from({ length: 6000 }, () => buildBill({ status: 'paid' }));

	await renderApp({ url: '/bills', bills: manyBills });

	expect(screen.getByText('€788,400.00')).toBeOnTheScreen();
	expect(screen.getAllByText(/^No\. /).length).toBeLessThan(40);
});
