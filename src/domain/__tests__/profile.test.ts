import { buildProfile } from '@/test/factories';

import { getDisplayName, getInitials } from '../profile';

test('a business goes by its company name', () => {
	const profile = buildProfile({ type: 'business', companyName: 'Caffè Campione S.r.l.' });

	expect(getDisplayName(profile)).toBe('Caffè Campione S.r.l.');
});

test('a business with no company name goes by the name of its holder', () => {
	const profile = buildProfile({ type: 'business', companyName: null });

	expect(getDisplayName(profile)).toBe('Giulia Esempio');
});

test.each([
	['Giulia Esempio', 'GE'],
	['élise de Rossi', 'ÉD'],
	['Rossi & Figli S.n.c.', 'RF'],
	['Favilla', 'F'],
])('the initials of "%s" are %s', (name, expected) => {
	expect(getInitials(name)).toBe(expected);
});
