import { randomInt } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { type APIRequestContext, expect } from '@playwright/test';

import { addDays, getRomeDate } from '@/src/domain/calendar';

import { API_URL, PREVIEW_PORT } from './addresses';

export type BackOffice = ReturnType<typeof createBackOffice>;
export type Row = Record<string, unknown>;
export type SupplyKey = { customerCode: string; pointCode: string };

export const PASSWORD = 'correct horse favilla';

export const SAMPLE_PDF = '%PDF-1.4\n%%EOF\n';

export const today = getRomeDate(new Date());

/** Returns the settings of the running stack, such as `BACKOFFICE_API_KEY`. */
function readStackEnvironment(): Record<string, string> {
	return JSON.parse(readFileSync(`dev/.data/stack-${PREVIEW_PORT}.json`, 'utf8'));
}

function createDigits(digitCount: number) {
	return Array.from({ length: digitCount }, () => randomInt(10)).join('');
}

/** Publishes through the real back-office API. Each test creates its own customer. */
export function createBackOffice(request: APIRequestContext) {
	async function send(
		method: string,
		path: string,
		options: Parameters<APIRequestContext['fetch']>[1] = {}
	) {
		const headers = { Authorization: `Bearer ${readStackEnvironment().BACKOFFICE_API_KEY}` };
		const response = await request.fetch(`${API_URL}/backoffice${path}`, {
			method,
			headers,
			...options,
		});
		await expect(response).toBeOK();
		return response;
	}

	async function publish(kind: string, rows: Row[]): Promise<string[]> {
		const response = await send('POST', `/${kind}`, { data: rows });
		return (await response.json()).ids;
	}

	async function createCustomer(overrides: Row = {}) {
		const customerCode = `7${createDigits(9)}`;
		const customer = {
			customerCode,
			type: 'residential',
			firstName: 'Giulia',
			lastName: 'Esempio',
			taxCode: 'SMPGLI80A41F205X',
			phone: '+390200000001',
			email: `customer-${customerCode}@example.com`,
			postalAddress: 'Via Garibaldi 12, 20121 Milano MI',
			...overrides,
		};
		await publish('customers', [customer]);
		return customer;
	}

	async function createSupply({ customerCode }: { customerCode: string }, overrides: Row = {}) {
		const pointCode =
			overrides.commodity === 'gas' ? createDigits(14) : `IT001E${createDigits(8)}`;
		const supply = {
			customerCode,
			pointCode,
			commodity: 'electricity',
			address: 'Via Garibaldi 12, 20121 Milano MI',
			tariffName: 'Fissa 24',
			status: 'active',
			startDate: '2020-01-01',
			...overrides,
		};
		const [id] = await publish('supplies', [supply]);
		return { ...supply, id };
	}

	async function createBill({ customerCode, pointCode }: SupplyKey, overrides: Row = {}) {
		const bill = {
			customerCode,
			pointCode,
			number: `E-${createDigits(6)}`,
			issueDate: addDays(today, -25),
			periodFrom: addDays(today, -90),
			periodTo: addDays(today, -30),
			dueDate: addDays(today, 15),
			amountCents: 13140,
			vatCents: 1195,
			status: 'unpaid',
			consumptionQty: 411,
			...overrides,
		};
		const [id] = await publish('bills', [bill]);
		return { ...bill, id };
	}

	async function uploadBillPdf(bill: { id: string }) {
		const file = {
			name: 'bill.pdf',
			mimeType: 'application/pdf',
			buffer: Buffer.from(SAMPLE_PDF),
		};
		await send('PUT', `/bills/${bill.id}/pdf`, { multipart: { file } });
	}

	async function createReadings({ customerCode, pointCode }: SupplyKey, readings: Row[]) {
		await publish(
			'readings',
			readings.map((reading) => ({ customerCode, pointCode, source: 'actual', ...reading }))
		);
	}

	async function createMessage({ customerCode }: { customerCode: string }, overrides: Row = {}) {
		const message = {
			customerCode,
			reference: `notice-${createDigits(9)}`,
			title: 'Planned maintenance',
			body: 'Power will be off from 09:00 to 11:00 while the local grid is upgraded.',
			...overrides,
		};
		await publish('messages', [message]);
		return message;
	}

	/** Creates a customer who signs in with the contact e-mail and `PASSWORD`. */
	async function createRegisteredCustomer(overrides: Row = {}) {
		const customer = await createCustomer(overrides);
		const { customerCode, taxCode: taxId, email } = customer;
		const response = await request.post(`${API_URL}/auth/register`, {
			data: { customerCode, taxId, email, password: PASSWORD, language: 'en' },
		});
		await expect(response).toBeOK();
		return customer;
	}

	return {
		send,
		publish,
		createCustomer,
		createRegisteredCustomer,
		createSupply,
		createBill,
		uploadBillPdf,
		createReadings,
		createMessage,
	};
}
