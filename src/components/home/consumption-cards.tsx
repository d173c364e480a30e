import { View } from 'react-native';

import type { Reading, Supply } from '@/src/api/generated';
import { buildReadingSeries } from '@/src/domain/consumption-series';
import { useIsTextLarge } from '@/src/hooks/use-is-text-large';

import { ConsumptionCard } from './consumption-card';

type ConsumptionCardsProps = { supplies: Supply[]; readings: Reading[] };

/** Two cards to a row. An unpaired card takes the whole row, as every card does with large text. */
export function ConsumptionCards({ supplies, readings }: ConsumptionCardsProps) {
	const hasTwoColumns = !useIsTextLarge();
	const unpairedSupply = supplies.length % 2 === 1 ? supplies.at(-1) : undefined;
	const commodityCount = new Set(supplies.map((supply) => supply.commodity)).size;

	return (
		<View className="flex-row flex-wrap gap-3">
			{supplies.map((supply) => (
				<View
					key={supply.id}
					style={{ flexGrow: 1, flexBasis: hasTwoColumns ? '40%' : '100%' }}
				>
					<ConsumptionCard
						supply={supply}
						series={buildReadingSeries(readings, supply.id)}
						isWide={hasTwoColumns && supply === unpairedSupply}
						showsPointCode={supplies.length > commodityCount}
					/>
				</View>
			))}
		</View>
	);
}
