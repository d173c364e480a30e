import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Supply } from '@/src/api/generated';
import { Text } from '@/src/components/ui/text';

import { CommodityIcon } from './commodity-icon';

export function SupplyHeading({ supply }: { supply: Supply }) {
	const { t } = useTranslation();

	return (
		<View accessible className="flex-row items-center gap-3 pb-1">
			<CommodityIcon commodity={supply.commodity} size={56} />
			<View className="flex-1">
				<Text variant="subtitle">{t(`common.commodity.${supply.commodity}`)}</Text>
				<Text variant="caption" color="muted">
					{supply.address}
				</Text>
			</View>
		</View>
	);
}
