import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import type { Bill, Supply } from '@/src/api/generated';
import { CommodityIcon } from '@/src/components/supplies/commodity-icon';
import { PressableCard } from '@/src/components/ui/card';
import { Icon } from '@/src/components/ui/icon';
import { Row } from '@/src/components/ui/row';
import { Text } from '@/src/components/ui/text';
import { getDisplayStatus } from '@/src/domain/bill-status';
import { UNITS } from '@/src/domain/sites';
import { useBillWording } from '@/src/hooks/use-bill-wording';
import { useFormatters } from '@/src/hooks/use-language';
import { useToday } from '@/src/hooks/use-today';

import { BillAmount } from './bill-amount';
import { BillStatusBadge } from './bill-status-badge';
import { LatestBillHeader } from './latest-bill-header';

export function LatestBillCard({ bill, supply }: { bill: Bill; supply: Supply }) {
	const { t } = useTranslation();
	const { formatQuantity } = useFormatters();
	const today = useToday();
	const { period, paymentLine, remainderLine } = useBillWording(bill);
	const consumption = `${formatQuantity(bill.consumptionQty)} ${UNITS[supply.commodity]}`;

	return (
		<PressableCard onPress={() => router.navigate(`/bills/${bill.id}`)}>
			<LatestBillHeader badge={<BillStatusBadge status={getDisplayStatus(bill, today)} />}>
				<BillAmount cents={bill.amountCents} color="onBrand" />
				{remainderLine !== null && (
					<Text weight="semibold" color="onBrand">
						{remainderLine}
					</Text>
				)}
				<Text color="onBrandMuted">{paymentLine}</Text>
			</LatestBillHeader>
			<Row
				title={t(`common.commodity.${supply.commodity}`)}
				subtitle={`${period} · ${consumption}`}
				leading={<CommodityIcon commodity={supply.commodity} />}
				trailing={<Icon icon={ChevronRight} size={18} />}
			/>
		</PressableCard>
	);
}
