import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SelfReading, Supply } from '@/src/api/generated';
import { navigateBack } from '@/src/components/layout/headers';
import { ResourceView } from '@/src/components/layout/resource-view';
import { StackScreen } from '@/src/components/layout/screens';
import { EmptyState } from '@/src/components/ui/empty-state';
import { SkeletonRows } from '@/src/components/ui/skeleton';
import { combineResources, useSelfReadings, useSupplies } from '@/src/hooks/use-account-data';

import { SupplyHeading } from './supply-heading';

type SupplyScreenProps = {
	title: string;
	children: (supply: Supply, selfReadings: SelfReading[]) => ReactNode;
};

/** A screen about the supply that the route's `id` names. `children` gets its self readings. */
export function SupplyScreen({ title, children }: SupplyScreenProps) {
	const { t } = useTranslation();
	const { id } = useLocalSearchParams<{ id: string }>();
	const resource = combineResources({ supplies: useSupplies(), selfReadings: useSelfReadings() });

	return (
		<StackScreen title={title}>
			<ResourceView
				resource={resource}
				skeleton={
					<>
						<SkeletonRows rowCount={1} />
						<SkeletonRows rowCount={3} />
					</>
				}
			>
				{({ supplies, selfReadings }) => {
					const supply = supplies.find((candidate) => candidate.id === id);

					return supply ? (
						<>
							<SupplyHeading supply={supply} />
							{children(
								supply,
								selfReadings.filter(({ supplyId }) => supplyId === id)
							)}
						</>
					) : (
						<EmptyState
							icon={SearchX}
							title={t('supplies.notFound.title')}
							message={t('supplies.notFound.message')}
							action={{ label: t('supplies.notFound.action'), onPress: navigateBack }}
						/>
					);
				}}
			</ResourceView>
		</StackScreen>
	);
}
