import PlugZap from 'lucide-react-native/icons/plug-zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Reading } from '@/src/api/generated';
import { EmptyState } from '@/src/components/ui/empty-state';
import type { RangeLength } from '@/src/domain/consumption-range';
import { useSelectedSupply } from '@/src/hooks/use-selected-supply';

import { SupplyConsumption } from './supply-consumption';
import { SupplyTabs } from './supply-tabs';

export function ConsumptionContent({ readings }: { readings: readonly Reading[] }) {
	const { t } = useTranslation();
	const { site, supply, selectSupply } = useSelectedSupply();
	const [rangeLength, setRangeLength] = useState<RangeLength>(6);

	if (!site || !supply) {
		return (
			<EmptyState
				icon={PlugZap}
				title={t('home.noSupplies.title')}
				message={t('home.noSupplies.message')}
			/>
		);
	}

	return (
		<>
			<SupplyTabs supplies={site.supplies} selectedSupply={supply} onSelect={selectSupply} />
			<SupplyConsumption
				key={supply.id}
				supply={supply}
				readings={readings}
				rangeLength={rangeLength}
				onChangeRangeLength={setRangeLength}
			/>
		</>
	);
}
