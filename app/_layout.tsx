import '@/src/theme/global.css';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { AppFrame } from '@/src/components/layout/app-frame';
import { usePushUnregistration } from '@/src/hooks/use-push-registration';
import { useStartup } from '@/src/hooks/use-startup';
import { useClock } from '@/src/hooks/use-today';
import { useSessionStore } from '@/src/store/session-store';

export { CrashScreen as ErrorBoundary } from '@/src/components/layout/crash-screen';

export default function RootLayout() {
	useClock();
	const isReady = useStartup();
	usePushUnregistration(isReady);
	const isSignedIn = useSessionStore((state) => state.session !== null);

	useEffect(() => {
		if (isReady) hideSplashScreen();
	}, [isReady]);

	return (
		<AppFrame>
			{isReady && (
				<Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
					<Stack.Protected guard={isSignedIn} redirectTo="(auth)">
						<Stack.Screen name="(app)" />
					</Stack.Protected>
					<Stack.Protected guard={!isSignedIn} redirectTo="(app)">
						<Stack.Screen name="(auth)" />
					</Stack.Protected>
				</Stack>
			)}
		</AppFrame>
	);
}
