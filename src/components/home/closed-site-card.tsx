import { router } from 'expo-router';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';

import { CommodityIcon } from '@/src/components/supplies/commodity-icon';
import { RowGroup } from '@/src/components/ui/card';
import { IconCircle } from '@/src/components/ui/icon';
import { PressableRow, Row } from '@/src/components/ui/row';
import type { Site } from '@/src/domain/sites';
import { useSupplyStatusLabel } from '@/src/hooks/use-supply-status-label';

export function ClosedSiteCard({ site }: { site: Site }) {
	const { t } = useTranslation();
	const describeStatus = useSupplyStatusLabel();

	return (
		<RowGroup>
			<Row
				leading={<IconCircle icon={Unplug} tone="neutral" />}
				title={t('home.closedSite.title')}
				subtitle={t('home.closedSite.message')}
			/>
			{site.supplies.map((supply) => (
				<PressableRow
					key={supply.id}
					leading={<CommodityIcon commodity={supply.commodity} />}
					title={t(`common.commodity.${supply.commodity}`)}
					subtitle={describeStatus(supply)}
					onPress={() => router.navigate(`/consumption?supplyId=${supply.id}`)}
				/>
			))}
		</RowGroup>
	);
}
