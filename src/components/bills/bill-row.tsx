import { clsx } from 'clsx';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { CommodityIcon } from '@/src/components/supplies/commodity-icon';
import { Badge } from '@/src/components/ui/badge';
import { Text } from '@/src/components/ui/text';
import type { BillWithSupply } from '@/src/domain/bill-filters';
import { getDisplayStatus, isOutstanding, isPastDue } from '@/src/domain/bill-status';
import { getStreet } from '@/src/domain/sites';
import { useBillWording } from '@/src/hooks/use-bill-wording';
import { useFormatters } from '@/src/hooks/use-language';
import { useToday } from '@/src/hooks/use-today';

import { BillStatusBadge } from './bill-status-badge';

const LINE_CLASS_NAME = 'flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5';

type BillRowProps = BillWithSupply & { isStreetShown: boolean };

export function BillRow({ bill, supply, isStreetShown }: BillRowProps) {
	const { t } = useTranslation();
	const { formatMoney } = useFormatters();
	const today = useToday();
	const { period, dueLine, paymentLine, remainderLine } = useBillWording(bill);
	const status = getDisplayStatus(bill, today);
	const amount = formatMoney(bill.amountCents);
	const number = t('bills.number', { number: bill.number });
	const dateLine = isOutstanding(bill) ? paymentLine : dueLine;
	const dateColor = isPastDue(bill, today) ? 'danger' : 'muted';
	const street = isStreetShown ? getStreet(supply.address) : null;
	const closedTag = supply.status === 'closed' ? t('bills.closedSupply') : null;
	const label = [
		t(`common.commodity.${supply.commodity}`),
		period,
		amount,
		t(`common.billStatus.${status}`),
		dateLine,
		remainderLine,
		number,
		street,
		closedTag,
	];

	return (
		<Pressable
			role="button"
			aria-label={label.filter(Boolean).join(', ')}
			onPress={() => router.push(`/bills/${bill.id}`)}
			className="active:opacity-60"
		>
			<View
				className={clsx(
					'absolute inset-0 bg-danger-soft',
					status === 'overdue' ? 'opacity-50' : 'opacity-0'
				)}
			/>
			<View className="flex-row items-center gap-3 px-4 py-3">
				<CommodityIcon commodity={supply.commodity} />
				<View className="flex-1 gap-0.5">
					<View className={LINE_CLASS_NAME}>
						<Text weight="semibold">{period}</Text>
						<Text variant="heading" color={status === 'overdue' ? 'danger' : 'text'}>
							{amount}
						</Text>
					</View>
					<View className={LINE_CLASS_NAME}>
						<Text variant="caption" color="muted" className="shrink">
							{number}
						</Text>
						<BillStatusBadge status={status} />
					</View>
					<Text variant="caption" color={dateColor}>
						{dateLine}
					</Text>
					{remainderLine !== null && (
						<Text variant="caption" weight="medium">
							{remainderLine}
						</Text>
					)}
					{(street !== null || closedTag !== null) && (
						<View className={LINE_CLASS_NAME}>
							{street !== null && (
								<Text variant="caption" color="muted" className="shrink">
									{street}
								</Text>
							)}
							{closedTag !== null && <Badge label={closedTag} />}
						</View>
					)}
				</View>
			</View>
		</Pressable>
	);
}
