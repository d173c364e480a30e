import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Bill, BillLine, BillLineKind } from '@/src/api/generated';
import { RowGroup } from '@/src/components/ui/card';
import { ProportionBar } from '@/src/components/ui/proportion-bar';
import { Section } from '@/src/components/ui/section';
import { Text } from '@/src/components/ui/text';
import { getBillBreakdown } from '@/src/domain/bill-breakdown';
import { useFormatters } from '@/src/hooks/use-language';
import type { ColorName } from '@/src/theme/colors';
import { useColors } from '@/src/theme/theme-context';

import { ReceiptRow } from './receipt-row';

const LINE_COLORS: Record<BillLineKind, ColorName> = {
	consumption: 'accent',
	fixed: 'electricityFill',
	power: 'gasFill',
	excise: 'outline',
	vat: 'text',
	bonus: 'success',
	recalculation: 'warning',
	other_services: 'muted',
	tv_licence: 'gas',
};

/** A charge has the dot of its bar segment. A deduction, which has no segment, has a ring. */
function LineRow({ line }: { line: BillLine }) {
	const { t } = useTranslation();
	const { formatMoney } = useFormatters();
	const colors = useColors();
	const isDeduction = line.amountCents < 0;

	return (
		<ReceiptRow
			title={t(`bills.lines.${line.kind}.name`)}
			description={t(`bills.lines.${line.kind}.explanation`)}
			amount={formatMoney(line.amountCents)}
			amountColor={isDeduction ? 'success' : 'text'}
			marker={
				<View
					className="h-3 w-3 rounded-full"
					style={
						isDeduction
							? { borderWidth: 2, borderColor: colors.success }
							: { backgroundColor: colors[LINE_COLORS[line.kind]] }
					}
				/>
			}
		/>
	);
}

export function BillBreakdown({ bill }: { bill: Bill }) {
	const { t } = useTranslation();
	const { formatMoney } = useFormatters();
	const { charges, deductions, chargesCents } = getBillBreakdown(bill.lines);
	const lines = [...charges, ...deductions];

	if (lines.length === 0) return null;

	return (
		<Section title={t('bills.breakdown.title')}>
			<RowGroup>
				{charges.length > 0 && (
					<View className="gap-2 p-4">
						<ProportionBar
							segments={charges.map(({ kind, amountCents }) => ({
								weight: amountCents,
								color: LINE_COLORS[kind],
							}))}
						/>
						{deductions.length > 0 && (
							<Text variant="caption" color="muted">
								{t('bills.breakdown.beforeDeductions', {
									amount: formatMoney(chargesCents),
								})}
							</Text>
						)}
					</View>
				)}
				{lines.map((line) => (
					<LineRow key={line.kind} line={line} />
				))}
			</RowGroup>
		</Section>
	);
}
