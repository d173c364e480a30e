import { useTranslation } from 'react-i18next';

import { ConsumptionContent } from '@/src/components/consumption/consumption-content';
import { ConsumptionSkeleton } from '@/src/components/consumption/consumption-skeleton';
import { ResourceView } from '@/src/components/layout/resource-view';
import { TabScreen } from '@/src/components/layout/screens';
import { SiteSwitcher } from '@/src/components/supplies/site-switcher';
import { combineResources, useReadings, useSupplies } from '@/src/hooks/use-account-data';

export default function ConsumptionScreen() {
	const { t } = useTranslation();
	const resource = combineResources({ supplies: useSupplies(), readings: useReadings() });

	return (
		<TabScreen title={t('common.tabs.consumption')} subtitle={<SiteSwitcher isPlain />}>
			<ResourceView resource={resource} skeleton={<ConsumptionSkeleton />}>
				{({ readings }) => <ConsumptionContent readings={readings} />}
			</ResourceView>
		</TabScreen>
	);
}
