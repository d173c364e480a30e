import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Bill, Supply } from '@/src/api/generated';
import { TabHeader } from '@/src/components/layout/headers';
import { RefreshFailedNotice } from '@/src/components/layout/resource-view';
import { EmptyState } from '@/src/components/ui/empty-state';
import {
	filterBills,
	listIssueYears,
	matchesOnlyOutstanding,
	NO_FILTERS,
} from '@/src/domain/bill-filters';
import { groupBillSections } from '@/src/domain/bill-sections';
import { groupSites } from '@/src/domain/sites';
import { useBillFilters } from '@/src/hooks/use-bill-filters';
import type { OlderBillsState } from '@/src/hooks/use-bill-history';
import { useToday } from '@/src/hooks/use-today';

import { BillFilterBar } from './bill-filter-bar';
import { BillList } from './bill-list';
import { ExportBillsButton } from './export-bills-button';
import { OlderBillsFooter } from './older-bills-footer';

type BillBrowserProps = {
	bills: Bill[];
	supplies: Supply[];
	refreshError: Error | null;
	olderBillsState: OlderBillsState;
};

/** The Bills tab of an account that has bills: the filters, their matches and the export. */
export function BillBrowser({ bills, supplies, refreshError, olderBillsState }: BillBrowserProps) {
	const { t } = useTranslation();
	const today = useToday();
	const [filters, changeFilters] = useBillFilters();
	// The controls show a change first, and the rows follow in a render that a tap can interrupt.
	const listFilters = useDeferredValue(filters);
	const sites = groupSites(supplies);
	const entries = filterBills(bills, supplies, listFilters, today);
	const olderMatchesState = matchesOnlyOutstanding(listFilters) ? 'loaded' : olderBillsState;

	const noMatchState = (
		<EmptyState
			icon={SearchX}
			title={t('bills.noMatch.title')}
			message={t('bills.noMatch.message')}
			action={{ label: t('bills.noMatch.action'), onPress: () => changeFilters(NO_FILTERS) }}
		/>
	);

	return (
		<View className="flex-1">
			<TabHeader
				title={t('common.tabs.bills')}
				action={<ExportBillsButton entries={entries} olderBillsState={olderMatchesState} />}
			/>
			<BillFilterBar
				filters={filters}
				years={listIssueYears(bills)}
				sites={sites}
				onChange={changeFilters}
			/>
			<BillList
				sections={groupBillSections(entries, {
					isHistoryComplete: olderMatchesState === 'loaded',
				})}
				filters={listFilters}
				isStreetShown={sites.length > 1}
				header={<RefreshFailedNotice error={refreshError} className="mt-2" />}
				emptyState={olderMatchesState === 'loading' ? null : noMatchState}
				footer={<OlderBillsFooter state={olderMatchesState} />}
			/>
		</View>
	);
}
