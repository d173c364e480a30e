import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Unit } from '@/src/api/generated';
import { getDirection, TREND_STYLES } from '@/src/components/consumption/trend';
import { RowGroup } from '@/src/components/ui/card';
import { IconCircle } from '@/src/components/ui/icon';
import { PressableRow } from '@/src/components/ui/row';
import { Section } from '@/src/components/ui/section';
import { Text } from '@/src/components/ui/text';
import {
	type BillComparison,
	CHANGE_CAUSES,
	type ChangeCause,
	compareBill,
	type ComparedBill,
} from '@/src/domain/bill-comparison';
import type { BillWithSupply } from '@/src/domain/bill-filters';
import { UNITS } from '@/src/domain/sites';
import { useBillHistory } from '@/src/hooks/use-bill-history';
import { useBillWording } from '@/src/hooks/use-bill-wording';
import { useIsTextLarge } from '@/src/hooks/use-is-text-large';
import { useFormatters } from '@/src/hooks/use-language';

import { ReceiptRow } from './receipt-row';

type ComparisonProps = { comparison: BillComparison; unit: Unit };

function ChangeHeadline({ comparison, unit }: ComparisonProps) {
	const { t } = useTranslation();
	const { formatMoney, formatQuantity } = useFormatters();
	const isTextLarge = useIsTextLarge();
	const { baseKind, base, current, differenceCents, mainCause, isEstimated } = comparison;
	const direction = getDirection(differenceCents);
	const { icon, tone } = TREND_STYLES[direction];
	const quantityDifference = Math.abs(current.bill.consumptionQty - base.bill.consumptionQty);
	const cause =
		mainCause &&
		t(`bills.change.cause.${mainCause}.${differenceCents > 0 ? 'more' : 'less'}`, {
			quantity: `${formatQuantity(quantityDifference)} ${unit}`,
		});

	return (
		<View accessible className="gap-2 p-4">
			<View className="flex-row items-center gap-3">
				{!isTextLarge && <IconCircle icon={icon} tone={tone} />}
				<Text weight="semibold" className="flex-1">
					{t(`bills.change.${baseKind}.${direction}`, {
						amount: formatMoney(Math.abs(differenceCents)),
						cause,
					})}
				</Text>
			</View>
			{current.dayCount !== base.dayCount && (
				<Text variant="caption" color="muted">
					{t('bills.change.periodsDiffer', {
						count: current.dayCount,
						baseDayCount: base.dayCount,
					})}
				</Text>
			)}
			{isEstimated && (
				<Text variant="caption" color="muted">
					{t('bills.change.estimated')}
				</Text>
			)}
		</View>
	);
}

function ChangeCard({ comparison, unit }: ComparisonProps) {
	const { t } = useTranslation();
	const { formatMoney, formatQuantity, formatUnitPrice } = useFormatters();
	const { base, current, parts } = comparison;
	const { period: basePeriod } = useBillWording(base.bill);

	function describeChange(formatFigure: (compared: ComparedBill) => string): string {
		return t('bills.change.fromTo', { from: formatFigure(base), to: formatFigure(current) });
	}

	const descriptions: Record<ChangeCause, string> = {
		usage: describeChange(({ bill }) => `${formatQuantity(bill.consumptionQty)} ${unit}`),
		unitPrice: describeChange(({ unitPriceCents }) =>
			unitPriceCents === null ? '—' : `${formatUnitPrice(unitPriceCents)}/${unit}`
		),
		otherCharges: t('bills.change.otherChargesHint'),
	};

	return (
		<RowGroup>
			<ChangeHeadline comparison={comparison} unit={unit} />
			{CHANGE_CAUSES.map((cause) => (
				<ReceiptRow
					key={cause}
					title={t(`bills.change.part.${cause}`)}
					description={descriptions[cause]}
					amount={`${parts[cause] > 0 ? '+' : ''}${formatMoney(parts[cause])}`}
					amountColor={TREND_STYLES[getDirection(parts[cause])].color}
				/>
			))}
			<PressableRow
				title={t('bills.change.comparedWith', { period: basePeriod })}
				subtitle={`${t('bills.number', { number: base.bill.number })} · ${formatMoney(base.bill.amountCents)}`}
				onPress={() => router.push(`/bills/${base.bill.id}`)}
			/>
		</RowGroup>
	);
}

export function BillChange({ bill, supply }: BillWithSupply) {
	const { t } = useTranslation();
	const { bills, olderBillsState } = useBillHistory();
	const comparison = compareBill(bill, bills.data ?? []);

	// Last year's bill may be among those that are loading, and it would replace the previous one.
	const isProvisional = olderBillsState === 'loading' && comparison?.baseKind === 'previousBill';
	if (!comparison || isProvisional) return null;

	return (
		<Section title={t('bills.change.title')}>
			<ChangeCard comparison={comparison} unit={UNITS[supply.commodity]} />
		</Section>
	);
}
