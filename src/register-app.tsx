import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { ServicesContext } from '@/src/services/services-context';
import type { DeviceServices } from '@/src/services/types';

/** Registers the root component. The root layout hides the splash screen once it can render. */
export function registerApp(services: DeviceServices): void {
	void preventAutoHideAsync();

	registerRootComponent(() => (
		<ServicesContext value={services}>
			<ExpoRoot context={require.context('../app')} />
		</ServicesContext>
	));
}
