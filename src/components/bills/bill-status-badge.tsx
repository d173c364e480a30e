import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/src/components/ui/badge';
import type { DisplayStatus } from '@/src/domain/bill-status';
import type { Tone } from '@/src/theme/tones';

const APPEARANCES: Record<DisplayStatus, { icon: LucideIcon; tone: Tone }> = {
	unpaid: { icon: Clock, tone: 'neutral' },
	overdue: { icon: CircleAlert, tone: 'danger' },
	partially_paid: { icon: CircleDashed, tone: 'warning' },
	paid: { icon: CircleCheck, tone: 'success' },
	credit: { icon: Undo2, tone: 'success' },
	nothing_due: { icon: CircleCheck, tone: 'success' },
};

export function BillStatusBadge({ status }: { status: DisplayStatus }) {
	const { t } = useTranslation();

	return <Badge label={t(`common.billStatus.${status}`)} {...APPEARANCES[status]} />;
}
