import { useTranslation } from 'react-i18next';

import type { Bill } from '@/src/api/generated';
import { RowGroup } from '@/src/components/ui/card';
import { ValueRow } from '@/src/components/ui/row';
import { Section } from '@/src/components/ui/section';
import type { BillWithSupply } from '@/src/domain/bill-filters';
import {
	getOutstandingCents,
	getPaymentDate,
	isOverpaid,
	isPartlyPaid,
} from '@/src/domain/bill-status';
import { formatPointCode, getStreet, UNITS } from '@/src/domain/sites';
import { useFormatters } from '@/src/hooks/use-language';

export function BillAmounts({ bill }: { bill: Bill }) {
	const { t } = useTranslation();
	const { formatMoney } = useFormatters();

	return (
		<Section title={t('bills.amounts.title')}>
			<RowGroup>
				<ValueRow
					label={t('bills.amounts.beforeVat')}
					value={formatMoney(bill.amountCents - bill.vatCents)}
				/>
				<ValueRow label={t('bills.amounts.vat')} value={formatMoney(bill.vatCents)} />
				<ValueRow
					isEmphasized
					label={t('bills.amounts.total')}
					value={formatMoney(bill.amountCents)}
				/>
				{(isPartlyPaid(bill) || isOverpaid(bill)) && (
					<ValueRow label={t('bills.amounts.paid')} value={formatMoney(bill.paidCents)} />
				)}
				{isPartlyPaid(bill) && (
					<ValueRow
						isEmphasized
						label={t('bills.amounts.outstanding')}
						value={formatMoney(getOutstandingCents(bill))}
					/>
				)}
			</RowGroup>
		</Section>
	);
}

export function BillDetails({ bill, supply }: BillWithSupply) {
	const { t } = useTranslation();
	const { formatDate, formatDateRange, formatQuantity } = useFormatters();
	const paymentDate = getPaymentDate(bill);

	return (
		<Section title={t('bills.details.title')}>
			<RowGroup>
				<ValueRow
					label={t('bills.details.period')}
					value={formatDateRange(bill.periodFrom, bill.periodTo)}
				/>
				<ValueRow
					label={t('bills.details.consumption')}
					value={`${formatQuantity(bill.consumptionQty)} ${UNITS[supply.commodity]}`}
					note={
						bill.consumptionSource === null
							? undefined
							: t(`bills.details.source.${bill.consumptionSource}`)
					}
				/>
				<ValueRow
					label={t(
						supply.status === 'closed' ? 'bills.closedSupply' : 'bills.details.supply'
					)}
					value={getStreet(supply.address)}
					note={formatPointCode(supply)}
				/>
				<ValueRow label={t('bills.details.number')} value={bill.number} />
				<ValueRow label={t('bills.details.issueDate')} value={formatDate(bill.issueDate)} />
				<ValueRow label={t('bills.details.dueDate')} value={formatDate(bill.dueDate)} />
				{paymentDate !== null && (
					<ValueRow
						label={t('bills.details.paymentDate')}
						value={formatDate(paymentDate)}
					/>
				)}
			</RowGroup>
		</Section>
	);
}
