import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import type { MessageCategory } from '@/src/api/generated';
import type { Tone } from '@/src/theme/tones';

export const CATEGORY_STYLES: Record<MessageCategory, { icon: LucideIcon; tone: Tone }> = {
	new_bill: { icon: ReceiptText, tone: 'accent' },
	consumption: { icon: ChartColumn, tone: 'success' },
	communication: { icon: Megaphone, tone: 'gas' },
};
