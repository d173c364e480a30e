import { router, useLocalSearchParams } from 'expo-router';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { BillBreakdown } from '@/src/components/bills/bill-breakdown';
import { BillChange } from '@/src/components/bills/bill-change';
import { BillAmounts, BillDetails } from '@/src/components/bills/bill-facts';
import { BillPdfActions } from '@/src/components/bills/bill-pdf-actions';
import { BillDetailSkeleton } from '@/src/components/bills/bill-skeletons';
import { BillSummary } from '@/src/components/bills/bill-summary';
import { HowToPay } from '@/src/components/bills/how-to-pay';
import { ResourceView } from '@/src/components/layout/resource-view';
import { StackScreen } from '@/src/components/layout/screens';
import { ReminderRow } from '@/src/components/notifications/reminder-row';
import { EmptyState } from '@/src/components/ui/empty-state';
import { useBill } from '@/src/hooks/use-bill';

export default function BillDetailScreen() {
	const { t } = useTranslation();
	const { id } = useLocalSearchParams<{ id: string }>();
	const { isUnknown, ...resource } = useBill(id);
	const number = resource.data?.bill.number;

	if (isUnknown) {
		return (
			<StackScreen title={t('bills.title')}>
				<EmptyState
					icon={FileQuestionMark}
					title={t('bills.unknown.title')}
					message={t('bills.unknown.message')}
					action={{
						label: t('bills.unknown.action'),
						onPress: () => router.dismissTo('/bills'),
					}}
				/>
			</StackScreen>
		);
	}

	return (
		<StackScreen title={number ? t('bills.titleWithNumber', { number }) : t('bills.title')}>
			<ResourceView resource={resource} skeleton={<BillDetailSkeleton />}>
				{({ bill, supply }) => (
					<Fragment key={bill.id}>
						<BillSummary bill={bill} supply={supply} />
						<BillPdfActions bill={bill} />
						<ReminderRow bill={bill} />
						<HowToPay bill={bill} />
						<BillChange bill={bill} supply={supply} />
						<BillBreakdown bill={bill} />
						<BillAmounts bill={bill} />
						<BillDetails bill={bill} supply={supply} />
					</Fragment>
				)}
			</ResourceView>
		</StackScreen>
	);
}
