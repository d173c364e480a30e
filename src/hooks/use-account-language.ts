import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Language } from '@/src/api/generated';
import { saveProfile } from '@/src/api/profile';
import { profileQuery } from '@/src/api/queries';

import { useIsOnline } from './use-is-online';
import { useLanguage } from './use-language';

async function saveLanguage(queryClient: QueryClient, language: Language): Promise<void> {
	const profile = await queryClient.query(profileQuery);
	if (profile.language !== language) {
		await saveProfile(queryClient, { language });
	}
}

/**
 * Makes messages, pushes and mails use the displayed language. It ignores changes of the profile:
 * two phones in different languages would otherwise overwrite each other without end.
 */
export function useAccountLanguage(): void {
	const queryClient = useQueryClient();
	const language = useLanguage();
	const isOnline = useIsOnline();

	useEffect(() => {
		// After a failure, the next launch or reconnection tries again.
		if (isOnline) saveLanguage(queryClient, language).catch(() => {});
	}, [queryClient, language, isOnline]);
}
