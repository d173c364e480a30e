import { screen } from '@testing-library/react-native';

import { expireSession, signOut, startSession } from '@/src/api/session';
import { useAccountStore } from '@/src/store/account-store';

import { buildBill } from '../factories';
import { getSwitchState, setSwitch } from '../interactions';
import { advanceTime, emitEvent, renderApp } from '../render-app';

const LABEL = 'Remind me';
const BILL_URL = '/bills/bill';
const bill = buildBill({ id: 'bill', number: 'E-27-00412', dueDate: '2027-01-26' });

async function renderWithReminder(options = {}) {
	const app = await renderApp({ url: BILL_URL, bills: [bill], ...options });
	await setSwitch(LABEL, true);
	return { ...app, listScheduled: app.services.reminderScheduler.listScheduled };
}

test('the row says when the reminder will fire', async () => {
	await renderApp({ url: BILL_URL, bills: [bill] });

	expect(screen.getByText('23 Jan at 09:00')).toBeOnTheScreen();
});

test('turning the switch on schedules a notification that names the bill and no amount', async () => {
	const app = await renderWithReminder();

	expect(app.listScheduled()).toEqual([
		{
			id: expect.any(String),
			fireAt: new Date('2027-01-23T14:00:00Z'),
			title: 'A bill is due soon',
			body: 'Bill E-27-00412 is due on 26 January 2027.',
			data: { category: 'reminder', accountId: 'account-1', billId: 'bill' },
		},
	]);
});

test('the switch is still on after a relaunch', async () => {
	const app = await renderWithReminder();

	await app.relaunch({ url: BILL_URL });

	expect(getSwitchState(LABEL).isOn).toBe(true);
});

test('turning the switch off cancels the notification', async () => {
	const app = await renderWithReminder();

	await setSwitch(LABEL, false);

	expect(app.listScheduled()).toEqual([]);
});

test('a reminder can be set offline', async () => {
	const app = await renderApp({ bills: [bill] });
	app.api.onEveryRequest().networkError();
	await app.relaunch({ url: BILL_URL });

	await setSwitch(LABEL, true);

	expect(app.services.reminderScheduler.listScheduled()).toHaveLength(1);
});

test.each([
	['paid', { status: 'paid' }],
	['credit', { amountCents: -1860 }],
])('a %s bill has no reminder row', async (_name, overrides) => {
	await renderApp({ url: BILL_URL, bills: [{ ...bill, ...overrides }] });

	expect(screen.getByRole('heading', { name: 'Bill E-27-00412' })).toBeOnTheScreen();
	expect(screen.queryByText('Remind me')).not.toBeOnTheScreen();
});

test('the switch is disabled and says why when 09:00 passes with the screen open', async () => {
	await renderApp({ url: BILL_URL, bills: [bill], now: '2027-01-23T13:59:50Z' });
	expect(getSwitchState(LABEL).isEnabled).toBe(true);

	await advanceTime(20_000);

	expect(getSwitchState(LABEL).isEnabled).toBe(false);
	expect(screen.getByText('The due date is too close for a reminder')).toBeOnTheScreen();
});

test('a 65th reminder is refused with the reason', async () => {
	const otherBills = Array.from({ length: 64 }, () => buildBill({ dueDate: '2027-01-26' }));
	const reminders = otherBills.map(({ id }) => ({
		billId: id,
		fireAt: '2027-01-23T14:00:00.000Z',
		localNotificationId: id,
	}));

	await renderApp({
		url: BILL_URL,
		bills: [bill, ...otherBills],
		prepare: () => useAccountStore.setState({ reminders }),
	});

	expect(getSwitchState(LABEL).isEnabled).toBe(false);
	expect(screen.getByText(/You already have 64 reminders/)).toBeOnTheScreen();
});

test('the switch asks for a permission that is still undetermined', async () => {
	const app = await renderWithReminder({
		prepare: ({ services }) => (services.pushService.permission = 'undetermined'),
	});

	expect(app.services.pushService.requestPermission).toHaveBeenCalledTimes(1);
	expect(getSwitchState(LABEL).isOn).toBe(true);
});

test('with permission denied the switch stays off and the settings are offered', async () => {
	await renderWithReminder({
		prepare: ({ services }) => (services.pushService.permission = 'denied'),
	});

	expect(getSwitchState(LABEL).isOn).toBe(false);
	expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('the switch stays off and says so when scheduling fails', async () => {
	await renderWithReminder({
		prepare: ({ services }) =>
			services.reminderScheduler.schedule.mockRejectedValue(new Error('unavailable')),
	});

	expect(getSwitchState(LABEL).isOn).toBe(false);
	expect(screen.getByText(/The reminder could not be changed/)).toBeOnTheScreen();
});

test('a sync cancels the reminder of a bill that was paid', async () => {
	const app = await renderWithReminder();
	app.api.fixtures.bills = [{ ...bill, status: 'paid' }];

	await app.relaunch();

	expect(app.listScheduled()).toEqual([]);
});

test('a sync moves the reminder of a bill whose due date changed', async () => {
	const app = await renderWithReminder();
	app.api.fixtures.bills = [{ ...bill, dueDate: '2027-02-10' }];

	await app.relaunch();

	expect(app.listScheduled()).toMatchObject([{ fireAt: new Date('2027-02-07T14:00:00Z') }]);
});

test('an offline launch keeps the reminder of a bill that is newer than the cache', async () => {
	const app = await renderWithReminder({
		bills: [],
		prepare: ({ api }) => api.mock.onGet(/\/bills\/bill$/).reply(200, bill),
	});
	app.api.onEveryRequest().networkError();

	await app.relaunch();

	expect(app.listScheduled()).toHaveLength(1);
});

test('sign-out cancels the reminders', async () => {
	const app = await renderWithReminder();

	await emitEvent(() => signOut(app.services));

	expect(app.listScheduled()).toEqual([]);
});

test.each([
	['the same account keeps', 'account-1', 1],
	['another account cancels', 'account-2', 0],
])('after session expiry, %s the reminders', async (_name, accountId, reminderCount) => {
	const app = await renderWithReminder();
	await emitEvent(() => expireSession(app.services));

	await emitEvent(() => startSession(app.services, { token: 'token-2', accountId }));

	expect(app.listScheduled()).toHaveLength(reminderCount);
});
