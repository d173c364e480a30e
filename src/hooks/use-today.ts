import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { type CalendarDate, getRomeDate } from '@/src/domain/calendar';

const CLOCK_INTERVAL_MS = 10_000;

function readClock(): { now: Date; today: CalendarDate } {
	const now = new Date();
	return { now, today: getRomeDate(now) };
}

const useClockStore = create(readClock);

function updateClock(): void {
	useClockStore.setState(readClock());
}

/** Drives `useToday` and `useHasPassed`. The root layout calls it once. */
export function useClock(): void {
	useEffect(() => {
		updateClock();
		const timer = setInterval(updateClock, CLOCK_INTERVAL_MS);
		const subscription = AppState.addEventListener('change', updateClock);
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

/** Returns whether `instant` is in the past, and renders again when it becomes so. */
export function useHasPassed(instant: Date): boolean {
	return useClockStore((state) => instant <= state.now);
}
