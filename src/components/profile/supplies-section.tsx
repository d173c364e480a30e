import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Supply } from '@/src/api/generated';
import { SupplyRow } from '@/src/components/supplies/supply-row';
import { RowGroup } from '@/src/components/ui/card';
import { PressableRow } from '@/src/components/ui/row';
import { Section } from '@/src/components/ui/section';
import { groupSites } from '@/src/domain/sites';

/** Keeps the settings below within a short scroll, however many supplies the account has. */
const MAX_ROW_COUNT = 5;

export function SuppliesSection({ supplies }: { supplies: Supply[] }) {
	const { t } = useTranslation();
	const isTruncated = supplies.length > MAX_ROW_COUNT;
	const visibleSupplies = groupSites(supplies)
		.flatMap((site) => site.supplies)
		.slice(0, isTruncated ? MAX_ROW_COUNT - 1 : MAX_ROW_COUNT);

	return (
		<Section title={t('profile.supplies.title')}>
			<RowGroup>
				{visibleSupplies.map((supply) => (
					<SupplyRow key={supply.id} supply={supply} />
				))}
				{isTruncated && (
					<PressableRow
						title={t('profile.supplies.showAll', { supplyCount: supplies.length })}
						titleColor="accent"
						onPress={() => router.navigate('/profile/supplies')}
					/>
				)}
			</RowGroup>
		</Section>
	);
}
