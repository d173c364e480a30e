import { View } from 'react-native';

import { Card } from '@/src/components/ui/card';
import { SkeletonBlock, SkeletonRows } from '@/src/components/ui/skeleton';

const BAR_CLASS_NAMES = ['h-6', 'h-8', 'h-5', 'h-7', 'h-10', 'h-9'];

function ConsumptionCardSkeleton() {
	return (
		<Card className="flex-1">
			<SkeletonBlock className="h-[45px]" />
			<View className="gap-2.5 px-3.5 pb-8 pt-3">
				<SkeletonBlock className="h-3 w-1/2 rounded-full" />
				<SkeletonBlock className="h-6 w-3/5 rounded-lg" />
				<SkeletonBlock className="h-3 w-4/5 rounded-full" />
				<View className="flex-row items-end gap-[5px] pt-0.5">
					{BAR_CLASS_NAMES.map((className) => (
						<SkeletonBlock key={className} className={`flex-1 rounded ${className}`} />
					))}
				</View>
			</View>
		</Card>
	);
}

export function HomeSkeleton() {
	return (
		<>
			<Card>
				<SkeletonBlock className="h-[137px]" />
				<View className="flex-row items-center gap-3 px-4 py-3">
					<SkeletonBlock className="h-10 w-10 rounded-full" />
					<SkeletonBlock className="h-4 w-1/2 rounded-full" />
				</View>
			</Card>
			<SkeletonBlock className="h-12 rounded-button" />
			<View className="flex-row gap-3">
				<ConsumptionCardSkeleton />
				<ConsumptionCardSkeleton />
			</View>
			<SkeletonRows rowCount={1} />
		</>
	);
}
