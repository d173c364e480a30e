import { groupSites, type Site } from '@/src/domain/sites';
import { useAccountStore } from '@/src/store/account-store';

import { useSupplies } from './use-account-data';

export function selectSite(siteId: string): void {
	useAccountStore.setState({ selectedSiteId: siteId });
}

/** Returns the remembered site, or else the first active one. It is undefined with no supplies. */
export function useSelectedSite(): { sites: Site[]; selectedSite: Site | undefined } {
	const { data: supplies } = useSupplies();
	const selectedSiteId = useAccountStore((state) => state.selectedSiteId);
	const sites = groupSites(supplies ?? []);

	return { sites, selectedSite: sites.find((site) => site.id === selectedSiteId) ?? sites[0] };
}
