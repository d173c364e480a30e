import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './persist-options';

type AccountState = {
	/** The account whose cache, documents and reminders are on this phone. */
	accountId: string | null;
	selectedSiteId: string | null;
};

/** Client state of one account. It outlives session expiry and is reset with the cache. */
export const useAccountStore = create(
	persist<AccountState>(
		() => ({ accountId: null, selectedSiteId: null }),
		createPersistOptions('account')
	)
);
