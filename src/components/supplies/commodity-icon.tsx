import type { LucideIcon } from 'lucide-react-native';
import Flame from 'lucide-react-native/icons/flame';
import Zap from 'lucide-react-native/icons/zap';

import type { Commodity } from '@/src/api/generated';
import { IconCircle } from '@/src/components/ui/icon';

export const COMMODITY_ICONS: Record<Commodity, LucideIcon> = { electricity: Zap, gas: Flame };

export function CommodityIcon({ commodity, size }: { commodity: Commodity; size?: number }) {
	return <IconCircle icon={COMMODITY_ICONS[commodity]} tone={commodity} size={size} />;
}
