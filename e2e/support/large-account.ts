import { addDays, addMonths } from '@/src/domain/calendar';

import type { BackOffice, Row, SupplyKey } from './back-office';
import { thisMonth } from './readings';

const SITE_COUNT = 25;
const MONTH_COUNT = 120;
const MAX_BATCH_ROW_COUNT = 1000;

/** The first day of each complete month, latest first. */
const months = Array.from({ length: MONTH_COUNT }, (_, index) => addMonths(thisMonth, -1 - index));

function getQuantity(monthIndex: number) {
	return 200 + ((monthIndex * 37) % 150);
}

function buildBillRows({ customerCode, pointCode }: SupplyKey, supplyIndex: number) {
	return months.map((month, monthIndex) => {
		const issueDate = addMonths(month, 1);

		return {
			customerCode,
			pointCode,
			number: `L-${supplyIndex}-${monthIndex}`,
			issueDate,
			periodFrom: month,
			periodTo: addDays(issueDate, -1),
			dueDate: addDays(issueDate, 20),
			amountCents: getQuantity(monthIndex) * 33,
			vatCents: getQuantity(monthIndex) * 3,
			status: monthIndex === 0 ? 'unpaid' : 'paid',
			consumptionQty: getQuantity(monthIndex),
		};
	});
}

function buildReadingRows({ customerCode, pointCode }: SupplyKey) {
	return months.map((month, monthIndex) => ({
		customerCode,
		pointCode,
		month,
		quantity: getQuantity(monthIndex),
		source: 'actual',
	}));
}

async function publishInBatches(backOffice: BackOffice, kind: string, rows: Row[]) {
	for (let start = 0; start < rows.length; start += MAX_BATCH_ROW_COUNT) {
		await backOffice.publish(kind, rows.slice(start, start + MAX_BATCH_ROW_COUNT));
	}
}

/** Creates a registered customer with 50 supplies at 25 sites, 6,000 bills and 6,000 readings. */
export async function createLargeAccount(backOffice: BackOffice) {
	const customer = await backOffice.createRegisteredCustomer();
	const supplies = [];
	for (let siteNumber = 1; siteNumber <= SITE_COUNT; siteNumber += 1) {
		const address = `Via Roma ${siteNumber}, 20121 Milano MI`;
		for (const commodity of ['electricity', 'gas']) {
			supplies.push(
				await backOffice.createSupply(customer, {
					address,
					commodity,
					startDate: months.at(-1),
				})
			);
		}
	}
	await publishInBatches(backOffice, 'bills', supplies.flatMap(buildBillRows));
	await publishInBatches(backOffice, 'readings', supplies.flatMap(buildReadingRows));
	return customer;
}
