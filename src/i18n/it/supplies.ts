import type { en } from '../en';

export const supplies: typeof en.supplies = {
	switcher: {
		name: 'Indirizzo',
		title: 'Le tue forniture',
		search: 'Cerca',
		searchPlaceholder: 'Indirizzo, POD o PDR',
		noMatch: 'Nessuna fornitura corrisponde a “{{query}}”.',
	},
};
