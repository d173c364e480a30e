import { buildMessage } from '@/test/factories';

import { applyReadState, buildMessageListItems } from '../messages';

function buildItems(...sentTimes: string[]) {
	const messages = sentTimes.map((sentAt) => buildMessage({ sentAt }));
	return buildMessageListItems(applyReadState(messages, []));
}

test('a message is read when the server or this phone says so', () => {
	const messages = [
		buildMessage({ readAt: '2027-01-10T09:00:00Z' }),
		buildMessage({ id: 'pending' }),
		buildMessage(),
	];

	expect(applyReadState(messages, ['pending']).map(({ isRead }) => isRead)).toEqual([
		true,
		true,
		false,
	]);
});

test('each month has one heading and marks its first and last rows', () => {
	expect(
		buildItems('2027-01-09T09:00:00Z', '2027-01-03T09:00:00Z', '2026-01-20T09:00:00Z')
	).toMatchObject([
		{ month: '2027-01-01' },
		{ isFirst: true, isLast: false },
		{ isFirst: false, isLast: true },
		{ month: '2026-01-01' },
		{ isFirst: true, isLast: true },
	]);
});

test("the month is that of the phone's time zone", () => {
	expect(buildItems('2027-01-01T02:00:00Z')[0]).toEqual({ type: 'month', month: '2026-12-01' });
});
