import { View } from 'react-native';

import { SkeletonBlock, SkeletonRows } from '@/src/components/ui/skeleton';

export function BillListSkeleton() {
	return (
		<>
			<SkeletonBlock className="h-11 rounded-input" />
			<View className="flex-row gap-2">
				<SkeletonBlock className="h-11 flex-1 rounded-full" />
				<SkeletonBlock className="h-11 flex-1 rounded-full" />
				<SkeletonBlock className="h-11 flex-1 rounded-full" />
			</View>
			<SkeletonBlock className="mx-1 mt-2 h-3 w-16 rounded-full" />
			<SkeletonRows rowCount={5} />
		</>
	);
}

export function BillDetailSkeleton() {
	return (
		<>
			<View className="items-center gap-3 pb-1">
				<SkeletonBlock className="h-10 w-10 rounded-full" />
				<SkeletonBlock className="h-10 w-44 rounded-input" />
				<SkeletonBlock className="h-5 w-60 rounded-full" />
			</View>
			<SkeletonBlock className="h-[52px] rounded-button" />
			<SkeletonRows rowCount={1} />
			<SkeletonRows rowCount={3} />
		</>
	);
}
