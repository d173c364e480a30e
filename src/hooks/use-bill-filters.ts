import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { type BillFilters, NO_FILTERS } from '@/src/domain/bill-filters';

const OVERDUE_FILTERS: BillFilters = { ...NO_FILTERS, status: 'overdue' };

/** The `status=overdue` route parameter replaces every filter, until the user changes one. */
export function useBillFilters(): [BillFilters, (filters: BillFilters) => void] {
	const isOverdueLink = useLocalSearchParams<{ status?: string }>().status === 'overdue';
	const [selectedFilters, setSelectedFilters] = useState(NO_FILTERS);

	function changeFilters(filters: BillFilters) {
		setSelectedFilters(filters);
		if (isOverdueLink) router.setParams({ status: undefined });
	}

	return [isOverdueLink ? OVERDUE_FILTERS : selectedFilters, changeFilters];
}
