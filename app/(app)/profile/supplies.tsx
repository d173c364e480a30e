import { useTranslation } from 'react-i18next';

import { ResourceView } from '@/src/components/layout/resource-view';
import { StackScreen } from '@/src/components/layout/screens';
import { SupplyRow } from '@/src/components/supplies/supply-row';
import { RowGroup } from '@/src/components/ui/card';
import { SkeletonRows } from '@/src/components/ui/skeleton';
import { groupSites } from '@/src/domain/sites';
import { useSupplies } from '@/src/hooks/use-account-data';

export default function AllSuppliesScreen() {
	const { t } = useTranslation();
	const suppliesResource = useSupplies();

	return (
		<StackScreen title={t('profile.supplies.title')}>
			<ResourceView resource={suppliesResource} skeleton={<SkeletonRows rowCount={8} />}>
				{(supplies) =>
					groupSites(supplies).map((site) => (
						<RowGroup key={site.id}>
							{site.supplies.map((supply) => (
								<SupplyRow key={supply.id} supply={supply} />
							))}
						</RowGroup>
					))
				}
			</ResourceView>
		</StackScreen>
	);
}
