import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { CommodityIcon } from '@/src/components/supplies/commodity-icon';
import { Badge } from '@/src/components/ui/badge';
import { Text } from '@/src/components/ui/text';
import type { BillWithSupply } from '@/src/domain/bill-filters';
import { getDisplayStatus, isPastDue } from '@/src/domain/bill-status';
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
	const { period, dueLine, debitLine, remainderLine } = useBillWording(bill);
	const status = getDisplayStatus(bill, today);
	const isOverdue = status === 'overdue';
	const isSupplyClosed = supply.status === 'closed';

	return (
		<Pressable
			role="button"
			onPress={() => router.navigate(`/bills/${bill.id}`)}
			className="flex-row items-center gap-3 px-4 py-3 active:opacity-60"
		>
			{/* At full strength the tint would hide the badge, which has the same colour. */}
			{isOverdue && <View className="absolute inset-0 bg-danger-soft opacity-50" />}
			{/* A flattened view would lose its label. */}
			<View
				collapsable={false}
				role="img"
				aria-label={t(`common.commodity.${supply.commodity}`)}
			>
				<CommodityIcon commodity={supply.commodity} />
			</View>
			<View className="flex-1 gap-0.5">
				<View className={LINE_CLASS_NAME}>
					<Text weight="semibold">{period}</Text>
					<Text variant="heading" color={isOverdue ? 'danger' : 'text'}>
						{formatMoney(bill.amountCents)}
					</Text>
				</View>
				<View className={LINE_CLASS_NAME}>
					<Text variant="caption" color="muted" className="shrink">
						{t('bills.number', { number: bill.number })}
					</Text>
					<BillStatusBadge status={status} />
				</View>
				<Text variant="caption" color={isPastDue(bill, today) ? 'danger' : 'muted'}>
					{dueLine}
				</Text>
				{[remainderLine, debitLine].filter(Boolean).map((line) => (
					<Text key={line} variant="caption" weight="medium">
						{line}
					</Text>
				))}
				{(isStreetShown || isSupplyClosed) && (
					<View className={LINE_CLASS_NAME}>
						{isStreetShown && (
							<Text variant="caption" color="muted" className="shrink">
								{getStreet(supply.address)}
							</Text>
						)}
						{isSupplyClosed && <Badge label={t('bills.closedSupply')} />}
					</View>
				)}
			</View>
		</Pressable>
	);
}
