import { useQuery } from '@tanstack/react-query';

import { createBillQuery } from '@/src/api/bills';
import { getErrorCode } from '@/src/api/errors';
import type { BillWithSupply } from '@/src/domain/bill-filters';

import { type Resource, useSupplies } from './use-account-data';
import { useBillHistory } from './use-bill-history';

/** The server answers 422 for an id that is not a UUID. */
const UNKNOWN_BILL_CODES = new Set(['not_found', 'validation_failed']);

/** Finds a bill in the history, and asks the server for one that is not there, such as a new one. */
export function useBill(billId: string): Resource<BillWithSupply> & { isUnknown: boolean } {
	const { bills } = useBillHistory();
	const supplies = useSupplies();
	const listedBill = bills.data?.find((bill) => bill.id === billId);
	const fetched = useQuery({ ...createBillQuery(billId), enabled: !listedBill });

	const { data: bill, error } = listedBill ? { data: listedBill, error: bills.error } : fetched;
	const supply = supplies.data?.find(({ id }) => id === bill?.supplyId);

	return {
		data: bill && supply && { bill, supply },
		error: error ?? supplies.error,
		isUnknown: !listedBill && UNKNOWN_BILL_CODES.has(getErrorCode(error)),
	};
}
