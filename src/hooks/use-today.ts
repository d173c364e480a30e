import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { type CalendarDate, getRomeDate } from '@/src/domain/calendar';

const CLOCK_INTERVAL_MS = 10_000;

const useClockStore = create(() => ({ today: getRomeDate(new Date()) }));

function updateToday(): void {
	useClockStore.setState({ today: getRomeDate(new Date()) });
}

/** Drives `useToday`. The root layout calls it once. */
export function useClock(): void {
	useEffect(() => {
		updateToday();
		const timer = setInterval(updateToday, CLOCK_INTERVAL_MS);
		const subscription = AppState.addEventListener('change', updateToday);
		return () => {
			clearInterval(timer);
			subscription.remove();
		};
	}, []);
}

/** Returns the date in Rome, and renders again when it changes. */
export function useToday(): CalendarDate {
	return useClockStore((state) => state.today);
}
