import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Language } from '@/src/api/generated';
import type { ColorScheme } from '@/src/theme/colors';

import { createPersistOptions } from './persist-options';

type Preferences = {
	theme: ColorScheme | 'system';
	language: Language | 'system';
	hasAnsweredNotificationPrompt: boolean;
};

/** Settings of this phone. They outlive sign-out. */
export const usePreferencesStore = create(
	persist<Preferences>(
		() => ({ theme: 'system', language: 'system', hasAnsweredNotificationPrompt: false }),
		createPersistOptions('preferences')
	)
);
