import { View } from 'react-native';

import { Card } from '@/src/components/ui/card';
import { SkeletonBlock, SkeletonRows } from '@/src/components/ui/skeleton';

export function MessageListSkeleton() {
	return (
		<View>
			<SkeletonBlock className="mx-1 my-2.5 h-3 w-24 rounded-full" />
			<SkeletonRows rowCount={5} />
		</View>
	);
}

export function MessageDetailSkeleton() {
	return (
		<Card className="gap-4 p-5">
			<SkeletonBlock className="h-10 w-10 rounded-full" />
			<SkeletonBlock className="h-6 w-3/5 rounded-full" />
			<SkeletonBlock className="h-24 rounded-input" />
		</Card>
	);
}
