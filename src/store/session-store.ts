import type { QueryClient } from '@tanstack/react-query';
import { create } from 'zustand';

export type Session = {
	token: string;
	accountId: string;
	/** One client per session, so that a late response cannot reach the next account. */
	queryClient: QueryClient;
	stopPersistence: () => void;
};

type SessionState = {
	session: Session | null;
	/** True when the last session ended with a 401 and not with a sign-out. */
	hasExpired: boolean;
};

export const useSessionStore = create<SessionState>(() => ({ session: null, hasExpired: false }));
