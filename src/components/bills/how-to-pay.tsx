import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Bill } from '@/src/api/generated';
import { RowGroup } from '@/src/components/ui/card';
import { Notice } from '@/src/components/ui/notice';
import { Section } from '@/src/components/ui/section';
import { getPaymentOptions } from '@/src/domain/bill-payment';
import { useFormatters } from '@/src/hooks/use-language';
import { useToday } from '@/src/hooks/use-today';

import { BankTransferRow, PagopaRow } from './payment-methods';

export function HowToPay({ bill }: { bill: Bill }) {
	const { t } = useTranslation();
	const { formatDay } = useFormatters();
	const today = useToday();
	const [isDebitRefused, setIsDebitRefused] = useState(false);
	const options = getPaymentOptions(bill, today);

	if (!options) return null;

	const { directDebit, pagopa, transfer } = options;
	const hasMethods = pagopa !== null || transfer !== null;
	// A bank reports a debit days later, so only the customer knows whether it was refused.
	const areMethodsShown = hasMethods && (directDebit === null || isDebitRefused);
	const refusalAction = {
		label: t('bills.payment.debit.refused'),
		onPress: () => setIsDebitRefused(true),
	};

	return (
		<Section title={t('bills.payment.title')}>
			{directDebit?.isUpcoming && (
				<Notice
					icon={CalendarCheck}
					tone="success"
					title={t('bills.payment.debit.title')}
					message={t('bills.payment.debit.upcoming')}
				/>
			)}
			{directDebit && !directDebit.isUpcoming && (
				<Notice
					icon={CalendarClock}
					tone="warning"
					title={t('bills.payment.debit.unconfirmedTitle')}
					message={t('bills.payment.debit.unconfirmed', {
						date: formatDay(directDebit.date, today),
					})}
					action={hasMethods && !isDebitRefused ? refusalAction : undefined}
				/>
			)}
			{areMethodsShown && (
				<RowGroup>
					{pagopa && <PagopaRow notice={pagopa} />}
					{transfer && <BankTransferRow transfer={transfer} />}
				</RowGroup>
			)}
		</Section>
	);
}
