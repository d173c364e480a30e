import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerChip } from '@/src/components/ui/chip';
import { Sheet } from '@/src/components/ui/sheet';
import { getStreet, type Site } from '@/src/domain/sites';
import { selectSite, useSelectedSite } from '@/src/hooks/use-selected-site';
import { playSelectionHaptic } from '@/src/services/haptics';

import { SiteList } from './site-list';

type SiteSwitcherProps = {
	/** Drops the pill's border and background, for use under a title. */
	isPlain?: boolean;
};

/** Shows and changes the selected site. An account with a single supply has no switcher. */
export function SiteSwitcher({ isPlain }: SiteSwitcherProps) {
	const { t } = useTranslation();
	const { sites, selectedSite } = useSelectedSite();
	const [isOpen, setIsOpen] = useState(false);

	if (!selectedSite || sites.flatMap((site) => site.supplies).length < 2) return null;

	function switchSite(site: Site) {
		playSelectionHaptic();
		selectSite(site.id);
		setIsOpen(false);
	}

	return (
		<>
			<PickerChip
				icon={MapPin}
				name={t('supplies.switcher.name')}
				label={getStreet(selectedSite.address)}
				isPlain={isPlain}
				onPress={() => setIsOpen(true)}
			/>
			<Sheet
				title={t('supplies.switcher.title')}
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
			>
				<SiteList sites={sites} selectedSiteId={selectedSite.id} onSelect={switchSite} />
			</Sheet>
		</>
	);
}
