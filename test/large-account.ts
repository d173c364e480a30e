import { createHash } from 'node:crypto';

import { addDays, addMonths } from '@/src/domain/calendar';

import { buildBill, buildMessage, buildReading, buildSupply } from './factories';

const SUPPLY_COUNT = 50;
const MONTH_COUNT = 120;
const MESSAGE_COUNT = 500;
/** The longest body that the back office accepts. */
const MESSAGE_LENGTH = 10_000;
const WORD_COUNT = 2000;
const LINE_KINDS = ['consumption', 'fixed', 'power', 'excise', 'vat', 'tv_licence'] as const;

let counter = 0;

/** Deterministic bytes that do not compress, as real ids and amounts do not. */
function createBytes(byteCount: number) {
	counter += 1;
	return createHash('shake256', { outputLength: byteCount }).update(String(counter)).digest();
}

function createNumber(limit: number) {
	return createBytes(4).readUInt32BE() % limit;
}

function createUuid() {
	return createBytes(16)
		.toString('hex')
		.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

const words = Array.from({ length: WORD_COUNT }, () =>
	Array.from(createBytes(2 + createNumber(8)), (byte) => 'aeioucdlmnprstvà'[byte % 16]).join('')
);

/** Words in random order, which compress less than prose. */
function createText(length: number) {
	const indexes = new Uint16Array(Uint8Array.from(createBytes(length)).buffer);
	return Array.from(indexes, (index) => words[index % WORD_COUNT])
		.join(' ')
		.slice(0, length);
}

function buildOutstandingBill(supplyId: string, month: string) {
	const issueDate = addMonths(month, 1);
	const number = `E-${createNumber(1e8)}`;

	return buildBill({
		id: createUuid(),
		supplyId,
		number,
		issueDate,
		periodFrom: month,
		periodTo: addDays(issueDate, -1),
		dueDate: addDays(issueDate, 20),
		amountCents: 1 + createNumber(1e6),
		vatCents: createNumber(1e5),
		consumptionQty: createNumber(1e7) / 1000,
		lines: LINE_KINDS.map((kind) => ({ kind, amountCents: createNumber(1e5) })),
		pagopaNoticeNumber: `${createNumber(1e9)}${createNumber(1e9)}`,
		pagopaCreditorCode: '00000000001',
		transferPayee: 'Favilla Energia S.p.A.',
		transferIban: 'IT60X0542811101000000123456',
		transferReference: `Bolletta ${number}`,
	});
}

function buildBandedReading(supplyId: string, month: string) {
	return buildReading({
		id: createUuid(),
		supplyId,
		month,
		receivedAt: `${addMonths(month, 1)}T07:15:00.${createNumber(1e6)}Z`,
		quantity: createNumber(1e7) / 1000,
		f1Quantity: createNumber(1e6) / 1000,
		f2Quantity: createNumber(1e6) / 1000,
		f3Quantity: createNumber(1e6) / 1000,
	});
}

/** The largest supported account: ten years of 50 supplies with every bill outstanding. */
export function buildLargeAccount() {
	const supplies = Array.from({ length: SUPPLY_COUNT }, (_, index) =>
		buildSupply({ id: createUuid(), address: `Via Roma ${index + 1}, 20121 Milano MI` })
	);
	const months = Array.from({ length: MONTH_COUNT }, (_, index) =>
		addMonths('2026-12-01', -index)
	);

	return {
		supplies,
		bills: months.flatMap((month) => supplies.map(({ id }) => buildOutstandingBill(id, month))),
		readings: months.flatMap((month) =>
			supplies.map(({ id }) => buildBandedReading(id, month))
		),
		messages: Array.from({ length: MESSAGE_COUNT }, () =>
			buildMessage({
				id: createUuid(),
				title: createText(140),
				body: createText(MESSAGE_LENGTH),
			})
		),
	};
}
