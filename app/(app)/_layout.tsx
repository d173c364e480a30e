import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { View } from 'react-native';

import { OfflineBanner } from '@/src/components/layout/offline-banner';
import { useAccountLanguage } from '@/src/hooks/use-account-language';
import { useIsOnline } from '@/src/hooks/use-is-online';
import { useLiveUpdates } from '@/src/hooks/use-live-updates';
import { useNotificationHandlers } from '@/src/hooks/use-notification-handlers';
import { usePushRegistration } from '@/src/hooks/use-push-registration';
import { useReadStateSync } from '@/src/hooks/use-read-state';
import { useReminderReconciliation } from '@/src/hooks/use-reminders';
import { useSync } from '@/src/hooks/use-sync';
import { type Session, useSessionStore } from '@/src/store/session-store';

export const unstable_settings = { anchor: '(tabs)' };

/** A component of its own, so that a sync does not render the navigator again. */
function SessionEffects({ session }: { session: Session }) {
	useSync();
	useAccountLanguage();
	useLiveUpdates(session.token);
	useReadStateSync();
	usePushRegistration();
	useNotificationHandlers(session.accountId);
	useReminderReconciliation();

	return null;
}

function SignedInStack() {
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
				<SessionEffects session={session} />
			</QueryClientProvider>
		)
	);
}
