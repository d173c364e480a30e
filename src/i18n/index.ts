// Hermes lacks Intl.PluralRules, which i18next needs for counts.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { it } from './it';
import { addItalianArticle } from './italian-articles';

declare module 'i18next' {
	interface CustomTypeOptions {
		resources: { translation: typeof en };
	}
}

export const i18n = createInstance({
	resources: { en: { translation: en }, it: { translation: it } },
	fallbackLng: 'en',
	initAsync: false,
	// Values go into native text, never into HTML.
	interpolation: { escapeValue: false },
});

void i18n.use(initReactI18next).init();
i18n.services.formatter?.add('article', addItalianArticle);
