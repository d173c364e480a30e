import type { Bill, Message, Profile, Reading, SelfReading, Supply } from '@/src/api/generated';

let lastId = 0;

function createId(prefix: string) {
	lastId += 1;
	return `${prefix}-${lastId}`;
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
	return {
		accountId: 'account-1',
		customerCode: '00100001',
		type: 'residential',
		language: 'en',
		signInEmail: 'giulia@example.com',
		deletionRequestedAt: null,
		firstName: 'Giulia',
		lastName: 'Esempio',
		taxCode: 'SMPGLI80A41F205X',
		companyName: null,
		vatNumber: null,
		phone: '+390200000001',
		email: 'giulia@example.com',
		postalAddress: 'Via Garibaldi 12, 20121 Milano MI',
		updatedAt: '2026-01-01T00:00:00Z',
		...overrides,
	};
}

/** The default id is the default `supplyId` of the other factories. */
export function buildSupply(overrides: Partial<Supply> = {}): Supply {
	return {
		id: 'supply-1',
		commodity: 'electricity',
		pointCode: 'IT001E00000101',
		address: 'Via Garibaldi 12, 20121 Milano MI',
		tariffName: 'Luce Fissa 24',
		status: 'active',
		startDate: '2024-01-01',
		endDate: null,
		faultPhone: null,
		priceEndDate: null,
		selfReadingFrom: null,
		selfReadingTo: null,
		meterDigits: null,
		lastMeterValue: null,
		lastMeterDate: null,
		...overrides,
	};
}

export function buildBill(overrides: Partial<Bill> = {}): Bill {
	return {
		id: createId('bill'),
		supplyId: 'supply-1',
		number: 'E-27-00102',
		issueDate: '2027-01-06',
		periodFrom: '2026-11-01',
		periodTo: '2026-12-31',
		dueDate: '2027-01-26',
		amountCents: 13140,
		vatCents: 1195,
		paidCents: 0,
		status: 'unpaid',
		paidAt: null,
		consumptionQty: 411,
		consumptionSource: null,
		lines: [],
		pagopaNoticeNumber: null,
		pagopaCreditorCode: null,
		transferPayee: null,
		transferIban: null,
		transferReference: null,
		directDebitDate: null,
		...overrides,
	};
}

export function buildReading(overrides: Partial<Reading> = {}): Reading {
	return {
		id: createId('reading'),
		supplyId: 'supply-1',
		month: '2026-12-01',
		quantity: 199,
		unit: 'kWh',
		source: 'actual',
		receivedAt: '2027-01-03T07:15:00Z',
		coverageEndDate: null,
		f1Quantity: null,
		f2Quantity: null,
		f3Quantity: null,
		...overrides,
	};
}

export function buildMessage(overrides: Partial<Message> = {}): Message {
	return {
		id: createId('message'),
		category: 'communication',
		title: 'Planned maintenance',
		body: 'Power will be off on 14 January from 09:00 to 11:00.',
		sentAt: '2027-01-09T09:00:00Z',
		readAt: null,
		billId: null,
		supplyId: null,
		...overrides,
	};
}

export function buildSelfReading(overrides: Partial<SelfReading> = {}): SelfReading {
	return {
		id: createId('self-reading'),
		supplyId: 'supply-1',
		windowFrom: '2027-01-08',
		value: 4321,
		submittedAt: '2027-01-09T09:00:00Z',
		acknowledgedAt: null,
		...overrides,
	};
}
