import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { View } from 'react-native';

import { OfflineBanner } from '@/src/components/layout/offline-banner';
import { useIsOnline } from '@/src/hooks/use-is-online';
import { useSync } from '@/src/hooks/use-sync';
import { useSessionStore } from '@/src/store/session-store';

export const unstable_settings = { anchor: '(tabs)' };

function SignedInStack() {
	useSync();
	const isOnline = useIsOnline();

	return (
		<View className="flex-1">
			{!isOnline && <OfflineBanner />}
			<Stack screenOptions={{ headerShown: false }} />
		</View>
	);
}

export default function SignedInLayout() {
	const session = useSessionStore((state) => state.session);

	return (
		session && (
			<QueryClientProvider client={session.queryClient}>
				<SignedInStack />
			</QueryClientProvider>
		)
	);
}
