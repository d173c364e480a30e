import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Supply } from '@/src/api/generated';
import { PressableRow } from '@/src/components/ui/row';
import { formatPointCode, getStreet } from '@/src/domain/sites';

import { CommodityIcon } from './commodity-icon';

export function SupplyRow({ supply }: { supply: Supply }) {
	const { t } = useTranslation();

	return (
		<PressableRow
			leading={<CommodityIcon commodity={supply.commodity} />}
			title={getStreet(supply.address)}
			subtitle={`${formatPointCode(supply)} · ${t(`common.supplyStatus.${supply.status}`)}`}
			onPress={() => router.navigate(`/supplies/${supply.id}`)}
		/>
	);
}
