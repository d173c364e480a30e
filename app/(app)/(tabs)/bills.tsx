import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import { BillBrowser } from '@/src/components/bills/bill-browser';
import { BillListSkeleton } from '@/src/components/bills/bill-skeletons';
import { ResourceView } from '@/src/components/layout/resource-view';
import { TabScreen } from '@/src/components/layout/screens';
import { EmptyState } from '@/src/components/ui/empty-state';
import { combineResources, useSupplies } from '@/src/hooks/use-account-data';
import { useBillHistory } from '@/src/hooks/use-bill-history';

export default function BillsScreen() {
	const { t } = useTranslation();
	const { bills, olderBillsState } = useBillHistory();
	const resource = combineResources({ bills, supplies: useSupplies() });
	const { data, error } = resource;

	if (data && data.bills.length > 0) {
		return <BillBrowser {...data} refreshError={error} olderBillsState={olderBillsState} />;
	}

	return (
		<TabScreen title={t('common.tabs.bills')}>
			<ResourceView resource={resource} skeleton={<BillListSkeleton />}>
				{() => (
					<EmptyState
						icon={ReceiptText}
						title={t('bills.empty.title')}
						message={t('bills.empty.message')}
					/>
				)}
			</ResourceView>
		</TabScreen>
	);
}
