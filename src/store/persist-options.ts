import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/** Options for a store kept in AsyncStorage. `useStartup` rehydrates it before the first screen. */
export function createPersistOptions<State>(name: string): PersistOptions<State> {
	return {
		name: `favilla.${name}`,
		version: 1,
		storage: createJSONStorage(() => AsyncStorage),
		skipHydration: true,
	};
}
