import type { ComponentType } from 'react';
import { View } from 'react-native';

import type { Profile } from '@/src/api/generated';
import { ResourceView } from '@/src/components/layout/resource-view';
import { StackScreen } from '@/src/components/layout/screens';
import { SkeletonBlock } from '@/src/components/ui/skeleton';
import { useProfile } from '@/src/hooks/use-account-data';

function FormSkeleton() {
	return (
		<View className="gap-4">
			<View className="flex-row items-center gap-3 pb-1">
				<SkeletonBlock className="h-12 w-12 rounded-full" />
				<SkeletonBlock className="h-4 w-3/5 rounded-full" />
			</View>
			{Array.from({ length: 3 }, (_, index) => (
				<View key={index} className="gap-1.5">
					<SkeletonBlock className="h-4 w-24 rounded-full" />
					<SkeletonBlock className="h-[52px] rounded-input" />
				</View>
			))}
		</View>
	);
}

type ProfileFormScreenProps = { title: string; form: ComponentType<{ profile: Profile }> };

/** Mounts `form` once the profile is loaded. */
export function ProfileFormScreen({ title, form: Form }: ProfileFormScreenProps) {
	const profileResource = useProfile();

	return (
		<StackScreen title={title}>
			<ResourceView resource={profileResource} skeleton={<FormSkeleton />}>
				{(profile) => <Form profile={profile} />}
			</ResourceView>
		</StackScreen>
	);
}
