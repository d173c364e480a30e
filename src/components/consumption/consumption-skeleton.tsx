import { View } from 'react-native';

import { Card } from '@/src/components/ui/card';
import { SkeletonBlock } from '@/src/components/ui/skeleton';

const BAR_HEIGHTS = ['h-28', 'h-20', 'h-24', 'h-32', 'h-16', 'h-36'];

export function ConsumptionSkeleton() {
	return (
		<>
			<SkeletonBlock className="h-11 rounded-input" />
			<Card className="gap-3 p-4">
				<SkeletonBlock className="h-3.5 w-28 rounded-full" />
				<SkeletonBlock className="h-8 w-24 rounded-full" />
				<View className="h-[200px] flex-row items-end gap-4">
					{BAR_HEIGHTS.map((height) => (
						<SkeletonBlock key={height} className={`flex-1 rounded-md ${height}`} />
					))}
				</View>
				<SkeletonBlock className="h-3.5 w-40 rounded-full" />
				<SkeletonBlock className="mt-2 h-11 w-32 self-center rounded-input" />
			</Card>
			<SkeletonBlock className="h-24 rounded-card" />
			<SkeletonBlock className="h-[90px] rounded-card" />
		</>
	);
}
