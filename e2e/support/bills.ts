import type { Page } from '@playwright/test';

import { addDays, addMonths } from '@/src/domain/calendar';

import { today } from './back-office';

export const PAYMENT_FIELDS = {
	pagopaNoticeNumber: '302000100000009424',
	pagopaCreditorCode: '00000000018',
	transferPayee: 'Favilla Energia S.p.A.',
	transferIban: 'IT60X0542811101000000123456',
	transferReference: 'Bolletta E-27-00412',
};

function buildLines(amountsByKind: Record<string, number>) {
	return Object.entries(amountsByKind).map(([kind, amountCents]) => ({ kind, amountCents }));
}

const periodFrom = addDays(today, -90);
const periodTo = addDays(today, -30);

export const ITEMIZED_BILL = {
	periodFrom,
	periodTo,
	amountCents: 13140,
	vatCents: 1195,
	consumptionQty: 411,
	lines: buildLines({
		consumption: 8631,
		fixed: 2400,
		power: 1264,
		excise: 650,
		vat: 1195,
		bonus: -1000,
	}),
};

/** The bill that `ITEMIZED_BILL` is compared with: €23.10 and 61 kWh less. */
export const YEAR_AGO_BILL = {
	issueDate: addMonths(today, -12),
	dueDate: addMonths(today, -11),
	periodFrom: addMonths(periodFrom, -12),
	periodTo: addMonths(periodTo, -12),
	status: 'paid',
	amountCents: 10830,
	vatCents: 985,
	consumptionQty: 350,
	lines: buildLines({ consumption: 7000, fixed: 1200, power: 1145, excise: 500, vat: 985 }),
};

export function getBillRow(page: Page, bill: { number: string }) {
	return page.getByRole('button', { name: bill.number });
}
