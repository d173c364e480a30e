import { type Href, router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '@/src/components/ui/icon';
import { Text } from '@/src/components/ui/text';
import { sumOutstandingCents } from '@/src/domain/bill-status';
import type { PaymentSummary } from '@/src/domain/home';
import { useFormatters } from '@/src/hooks/use-language';
import { useColors } from '@/src/theme/theme-context';
import { tones } from '@/src/theme/tones';

const APPEARANCES = {
	overdue: { icon: CircleAlert, ...tones.danger },
	toPay: { icon: Clock, ...tones.neutral },
	nothingToPay: { icon: CircleCheck, ...tones.success },
};

function getDestination({ kind, bills }: PaymentSummary): Href {
	const [firstBill] = bills;
	if (firstBill && bills.length === 1) return `/bills/${firstBill.id}`;
	return kind === 'overdue' ? '/bills?status=overdue' : '/bills';
}

export function PaymentNotice({ summary }: { summary: PaymentSummary }) {
	const { t } = useTranslation();
	const { formatMoney } = useFormatters();
	const colors = useColors();
	const { icon, foreground, background } = APPEARANCES[summary.kind];

	return (
		<Pressable
			role="button"
			onPress={() => router.navigate(getDestination(summary))}
			className="min-h-12 flex-row items-center gap-3 rounded-button px-4 py-3 active:opacity-70"
			style={{ backgroundColor: colors[background] }}
		>
			<Icon icon={icon} color={foreground} />
			<Text weight="semibold" color={foreground} className="flex-1">
				{t(`home.payments.${summary.kind}`, {
					count: summary.bills.length,
					amount: formatMoney(sumOutstandingCents(summary.bills)),
				})}
			</Text>
			<Icon icon={ChevronRight} color={foreground} size={18} />
		</Pressable>
	);
}
