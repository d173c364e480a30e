import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CommodityIcon } from '@/src/components/supplies/commodity-icon';
import { Text } from '@/src/components/ui/text';
import type { BillWithSupply } from '@/src/domain/bill-filters';
import { getDisplayStatus, isPastDue } from '@/src/domain/bill-status';
import { useBillWording } from '@/src/hooks/use-bill-wording';
import { useToday } from '@/src/hooks/use-today';

import { BillAmount } from './bill-amount';
import { BillStatusBadge } from './bill-status-badge';

/** Answers how much, by when, and whether it is paid. */
export function BillSummary({ bill, supply }: BillWithSupply) {
	const { t } = useTranslation();
	const today = useToday();
	const { period, paymentLine, remainderLine } = useBillWording(bill);
	const status = getDisplayStatus(bill, today);

	return (
		<View accessible className="items-center pb-1">
			<CommodityIcon commodity={supply.commodity} />
			<Text variant="caption" color="muted" className="mt-2 text-center">
				{t(`common.commodity.${supply.commodity}`)} · {period}
			</Text>
			<BillAmount cents={bill.amountCents} color={status === 'overdue' ? 'danger' : 'text'} />
			{remainderLine !== null && (
				<Text weight="semibold" className="mb-2 text-center">
					{remainderLine}
				</Text>
			)}
			<View className="flex-row flex-wrap items-center justify-center gap-x-2 gap-y-1">
				<BillStatusBadge status={status} />
				<Text
					variant="caption"
					color={isPastDue(bill, today) ? 'danger' : 'muted'}
					className="shrink text-center"
				>
					{paymentLine}
				</Text>
			</View>
		</View>
	);
}
