import Landmark from 'lucide-react-native/icons/landmark';
import QrCode from 'lucide-react-native/icons/qr-code';
import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { renderSVG } from 'uqr';

import { RowGroup } from '@/src/components/ui/card';
import { CopyRow } from '@/src/components/ui/copy-row';
import { IconCircle } from '@/src/components/ui/icon';
import { PressableRow, type RowProps } from '@/src/components/ui/row';
import { Sheet } from '@/src/components/ui/sheet';
import { Text } from '@/src/components/ui/text';
import {
	type BankTransfer,
	encodePagopaNotice,
	formatPlainAmount,
	groupCharacters,
	type PagopaNotice,
} from '@/src/domain/bill-payment';
import { useFormatters } from '@/src/hooks/use-language';

const QR_CODE_SIZE = 208;
/** Scanners need a blank border of four modules. */
const QR_CODE_OPTIONS = { ecc: 'M', border: 4 } as const;

/** A row that opens a sheet with the same title. */
function PaymentMethodRow({ children, ...row }: PropsWithChildren<RowProps>) {
	const [isOpen, setIsOpen] = useState(false);

	return (
		<>
			<PressableRow {...row} onPress={() => setIsOpen(true)} />
			<Sheet title={row.title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
				{children}
			</Sheet>
		</>
	);
}

function AmountCopyRow({ cents }: { cents: number }) {
	const { t } = useTranslation();
	const { formatMoney } = useFormatters();

	return (
		<CopyRow
			label={t('bills.payment.amount')}
			value={formatMoney(cents)}
			clipboardText={formatPlainAmount(cents)}
		/>
	);
}

export function PagopaRow({ notice }: { notice: PagopaNotice }) {
	const { t } = useTranslation();

	return (
		<PaymentMethodRow
			title={t('bills.payment.pagopa.title')}
			subtitle={t('bills.payment.pagopa.summary')}
			leading={<IconCircle icon={QrCode} />}
		>
			<View
				accessible
				role="img"
				aria-label={t('bills.payment.pagopa.qrCode')}
				className="self-center overflow-hidden rounded-card border border-border"
			>
				{/* The default black on white stays in dark mode: many scanners read nothing else. */}
				<SvgXml
					xml={renderSVG(encodePagopaNotice(notice), QR_CODE_OPTIONS)}
					width={QR_CODE_SIZE}
					height={QR_CODE_SIZE}
				/>
			</View>
			<Text variant="caption" color="muted" className="px-2 text-center">
				{t('bills.payment.pagopa.hint')}
			</Text>
			<RowGroup>
				<CopyRow
					label={t('bills.payment.pagopa.noticeNumber')}
					value={groupCharacters(notice.noticeNumber)}
					clipboardText={notice.noticeNumber}
				/>
				<CopyRow
					label={t('bills.payment.pagopa.creditorCode')}
					value={notice.creditorCode}
				/>
				<AmountCopyRow cents={notice.amountCents} />
			</RowGroup>
		</PaymentMethodRow>
	);
}

export function BankTransferRow({ transfer }: { transfer: BankTransfer }) {
	const { t } = useTranslation();

	return (
		<PaymentMethodRow
			title={t('bills.payment.transfer.title')}
			subtitle={t('bills.payment.transfer.summary')}
			leading={<IconCircle icon={Landmark} />}
		>
			<RowGroup>
				<CopyRow label={t('bills.payment.transfer.payee')} value={transfer.payee} />
				<CopyRow
					label={t('bills.payment.transfer.iban')}
					value={groupCharacters(transfer.iban)}
					clipboardText={transfer.iban}
				/>
				{transfer.reference !== null && (
					<CopyRow
						label={t('bills.payment.transfer.reference')}
						value={transfer.reference}
					/>
				)}
				<AmountCopyRow cents={transfer.amountCents} />
			</RowGroup>
			<Text variant="caption" color="muted" className="px-2 text-center">
				{t('bills.payment.transfer.hint')}
			</Text>
		</PaymentMethodRow>
	);
}
