import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/src/api/generated';
import { i18n } from '@/src/i18n';
import { usePreferencesStore } from '@/src/store/preferences-store';
import { type Formatters, formattersByLanguage } from '@/src/utils/formatters';

/** Keeps the displayed language equal to the Profile override, or else to the phone's. */
export function useLanguagePreference(): void {
	const preference = usePreferencesStore((state) => state.language);
	const deviceLanguage = useLocales()
		.map((locale) => locale.languageCode)
		.find((code) => code === 'it' || code === 'en');
	const language = preference === 'system' ? (deviceLanguage ?? 'en') : preference;

	useLayoutEffect(() => {
		void i18n.changeLanguage(language);
	}, [language]);
}

export function useLanguage(): Language {
	return useTranslation().i18n.language === 'it' ? 'it' : 'en';
}

export function useFormatters(): Formatters {
	return formattersByLanguage[useLanguage()];
}
