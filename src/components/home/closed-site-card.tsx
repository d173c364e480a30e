import { router } from 'expo-router';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';

import { CommodityIcon } from '@/src/components/supplies/commodity-icon';
import { RowGroup } from '@/src/components/ui/card';
import { IconCircle } from '@/src/components/ui/icon';
import { PressableRow, Row } from '@/src/components/ui/row';
import type { Site } from '@/src/domain/sites';
import { useFormatters } from '@/src/hooks/use-language';

export function ClosedSiteCard({ site }: { site: Site }) {
	const { t } = useTranslation();
	const { formatDate } = useFormatters();

	return (
		<RowGroup>
			<Row
				leading={<IconCircle icon={Unplug} tone="neutral" />}
				title={t('home.closedSite.title')}
				subtitle={t('home.closedSite.message')}
			/>
			{site.supplies.map(({ id, commodity, endDate }) => (
				<PressableRow
					key={id}
					leading={<CommodityIcon commodity={commodity} />}
					title={t(`common.commodity.${commodity}`)}
					subtitle={
						endDate === null
							? t('common.supplyStatus.closed')
							: t('consumption.closedOn', { date: formatDate(endDate) })
					}
					onPress={() => router.navigate(`/consumption?supplyId=${id}`)}
				/>
			))}
		</RowGroup>
	);
}
