import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Supply } from '@/src/api/generated';
import { PressableRow } from '@/src/components/ui/row';
import { formatPointCode, getStreet } from '@/src/domain/sites';
import { useIsTextLarge } from '@/src/hooks/use-is-text-large';

import { CommodityIcon } from './commodity-icon';

export function SupplyRow({ supply }: { supply: Supply }) {
	const { t } = useTranslation();
	const isTextLarge = useIsTextLarge();
	const street = getStreet(supply.address);

	return (
		<PressableRow
			leading={<CommodityIcon commodity={supply.commodity} />}
			// With large text the row has no icon to show the commodity.
			title={
				isTextLarge ? `${t(`common.commodity.${supply.commodity}`)} · ${street}` : street
			}
			subtitle={`${formatPointCode(supply)} · ${t(`common.supplyStatus.${supply.status}`)}`}
			onPress={() => router.navigate(`/supplies/${supply.id}`)}
		/>
	);
}
