import { useTranslation } from 'react-i18next';

import type { Bill, Reading, Supply } from '@/src/api/generated';
import { PAGE_SIZE } from '@/src/api/pagination';
import { LatestBillCard } from '@/src/components/bills/latest-bill-card';
import { NoSuppliesState } from '@/src/components/supplies/no-supplies-state';
import { Text } from '@/src/components/ui/text';
import { getLatestReceivedAt } from '@/src/domain/consumption-series';
import { findLatestBill, summarizePayments } from '@/src/domain/home';
import { useFormatters } from '@/src/hooks/use-language';
import { useSelectedSite } from '@/src/hooks/use-selected-site';
import { useToday } from '@/src/hooks/use-today';

import { ClosedSiteCard } from './closed-site-card';
import { ConsumptionCards } from './consumption-cards';
import { MessagesCard } from './messages-card';
import { NoBillCard } from './no-bill-card';
import { PaymentNotice } from './payment-notice';
import { PromptCard } from './prompt-card';

type HomeContentProps = {
	supplies: Supply[];
	bills: Bill[];
	/** `bills` is only the recent part of the history. */
	hasOlderBills: boolean;
	readings: Reading[];
};

export function HomeContent({ supplies, bills, hasOlderBills, readings }: HomeContentProps) {
	const { t } = useTranslation();
	const { formatInstant } = useFormatters();
	const today = useToday();
	const { selectedSite: site } = useSelectedSite();

	if (!site) {
		return (
			<>
				<NoSuppliesState />
				<MessagesCard />
			</>
		);
	}

	// Past the first page only outstanding bills are synced, and a paid one may be later.
	const latest = findLatestBill(bills.slice(0, PAGE_SIZE), site);
	const paymentSummary = summarizePayments(bills, latest?.bill, today);
	const activeSupplies = site.supplies.filter((supply) => supply.status === 'active');
	const activeSupplyIds = new Set(activeSupplies.map((supply) => supply.id));
	const siteReadings = readings.filter((reading) => activeSupplyIds.has(reading.supplyId));
	const receivedAt = getLatestReceivedAt(siteReadings);

	return (
		<>
			{latest ? (
				<LatestBillCard {...latest} />
			) : (
				<NoBillCard isFirstBillExpected={site.isActive && !hasOlderBills} />
			)}
			{paymentSummary && <PaymentNotice summary={paymentSummary} />}
			{site.isActive ? (
				<ConsumptionCards supplies={activeSupplies} readings={siteReadings} />
			) : (
				<ClosedSiteCard site={site} />
			)}
			<PromptCard supplies={supplies} />
			<MessagesCard />
			{receivedAt && (
				<Text variant="caption" color="muted" className="text-center">
					{t('common.updatedAt', { time: formatInstant(receivedAt, today) })}
				</Text>
			)}
		</>
	);
}
