import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { LocalReminder } from '@/src/domain/reminders';

import { createPersistOptions } from './persist-options';

type AccountState = {
	/** The account whose cache, documents and reminders are on this phone. */
	accountId: string | null;
	selectedSiteId: string | null;
	reminders: LocalReminder[];
	/** Messages opened on this phone that the synced list does not show as read yet. */
	pendingReadIds: string[];
};

/** Client state of one account. It outlives session expiry and is reset with the cache. */
export const useAccountStore = create(
	persist<AccountState>(
		() => ({ accountId: null, selectedSiteId: null, reminders: [], pendingReadIds: [] }),
		createPersistOptions('account')
	)
);
