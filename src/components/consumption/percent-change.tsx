import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/icon';
import { Text } from '@/src/components/ui/text';
import { useFormatters } from '@/src/hooks/use-language';

import { getDirection, TREND_STYLES } from './trend';

const ICON_SIZES = { caption: 14, subtitle: 18 };
/** A longer percentage fits half of a narrow phone only in the small size. */
const MAX_LARGE_PERCENT = 1000;

type PercentChangeProps = {
	percent: number | null;
	variant?: keyof typeof ICON_SIZES;
	isEstimated?: boolean;
};

/** A trend icon and a signed percentage, or "—" when `percent` is null. */
export function PercentChange({
	percent,
	variant = 'caption',
	isEstimated = false,
}: PercentChangeProps) {
	const { t } = useTranslation();
	const { formatPercentChange } = useFormatters();
	const { icon, color } = TREND_STYLES[getDirection(percent ?? 0)];
	const size = Math.abs(percent ?? 0) < MAX_LARGE_PERCENT ? variant : 'caption';

	return (
		<View className="flex-row flex-wrap items-center gap-x-1">
			<View className="shrink flex-row items-center gap-1">
				{percent !== null && <Icon icon={icon} color={color} size={ICON_SIZES[size]} />}
				<Text variant={size} weight="semibold" color={color} className="shrink">
					{percent === null ? '—' : formatPercentChange(percent)}
				</Text>
			</View>
			{percent !== null && isEstimated && (
				<Text variant="caption" color="muted">
					{t('common.estimated')}
				</Text>
			)}
		</View>
	);
}
