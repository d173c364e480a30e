import { Text } from '@/src/components/ui/text';
import { useFormatters } from '@/src/hooks/use-language';
import type { ColorName } from '@/src/theme/colors';

/** "12.345,67 €" is the longest amount that fits a 320-point card at full size. */
const MAX_FULL_SIZE_LENGTH = 11;

/** The large amount at the top of a bill. */
export function BillAmount({ cents, color }: { cents: number; color: ColorName }) {
	const amount = useFormatters().formatMoney(cents);

	return (
		<Text
			variant={amount.length > MAX_FULL_SIZE_LENGTH ? 'title' : 'amount'}
			color={color}
			numberOfLines={1}
			adjustsFontSizeToFit
		>
			{amount}
		</Text>
	);
}
