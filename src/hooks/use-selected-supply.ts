import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';

import type { Supply } from '@/src/api/generated';
import type { Site } from '@/src/domain/sites';
import { useAccountStore } from '@/src/store/account-store';

import { selectSite, useSelectedSite } from './use-selected-site';

type SupplyParams = { supplyId?: string };

type SupplySelection = {
	site: Site | undefined;
	supply: Supply | undefined;
	selectSupply: (supplyId: string) => void;
};

/** Returns the supply in the route's `supplyId` param, or else the selected site's first one. */
export function useSelectedSupply(): SupplySelection {
	const { supplyId } = useLocalSearchParams<SupplyParams>();
	const navigation = useNavigation<{ setParams: (params: SupplyParams) => void }>();
	const { sites, selectedSite } = useSelectedSite();
	const isRequested = (supply: Supply) => supply.id === supplyId;
	const requestedSite = sites.find((site) => site.supplies.some(isRequested));
	const requestedSiteId = requestedSite?.id;
	const site = requestedSite ?? selectedSite;

	useEffect(() => {
		if (requestedSiteId === undefined) return;
		selectSite(requestedSiteId);

		// A later change of site, here or on Home, supersedes the param.
		return useAccountStore.subscribe(({ selectedSiteId }) => {
			if (selectedSiteId !== requestedSiteId) navigation.setParams({ supplyId: undefined });
		});
	}, [navigation, requestedSiteId]);

	return {
		site,
		supply: site?.supplies.find(isRequested) ?? site?.supplies[0],
		selectSupply: (id) => navigation.setParams({ supplyId: id }),
	};
}
