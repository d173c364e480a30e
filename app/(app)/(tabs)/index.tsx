import { useTranslation } from 'react-i18next';

import { HomeContent } from '@/src/components/home/home-content';
import { HomeSkeleton } from '@/src/components/home/home-skeleton';
import { ResourceView } from '@/src/components/layout/resource-view';
import { TabScreen } from '@/src/components/layout/screens';
import { SiteSwitcher } from '@/src/components/supplies/site-switcher';
import { combineResources, useBills, useReadings, useSupplies } from '@/src/hooks/use-account-data';

export default function HomeScreen() {
	const { t } = useTranslation();
	const resource = combineResources({
		supplies: useSupplies(),
		bills: useBills(),
		readings: useReadings(),
	});

	return (
		<TabScreen title={t('common.tabs.home')} action={<SiteSwitcher />}>
			<ResourceView resource={resource} skeleton={<HomeSkeleton />}>
				{({ supplies, bills, readings }) => (
					<HomeContent
						supplies={supplies}
						bills={bills.items}
						hasOlderBills={bills.olderCursor !== null}
						readings={readings}
					/>
				)}
			</ResourceView>
		</TabScreen>
	);
}
