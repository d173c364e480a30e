import { useState } from 'react';

import type { Reading } from '@/src/api/generated';
import { NoSuppliesState } from '@/src/components/supplies/no-supplies-state';
import type { RangeLength } from '@/src/domain/consumption-range';
import { useSelectedSupply } from '@/src/hooks/use-selected-supply';

import { SupplyConsumption } from './supply-consumption';
import { SupplyTabs } from './supply-tabs';

export function ConsumptionContent({ readings }: { readings: readonly Reading[] }) {
	const { site, supply, selectSupply } = useSelectedSupply();
	const [rangeLength, setRangeLength] = useState<RangeLength>(6);

	if (!site || !supply) {
		return <NoSuppliesState />;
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
