import { i18n } from '..';

const t = i18n.getFixedT('it');

test.each([
	['7 gen', 'Pagata il 7 gen'],
	['1 gen', 'Pagata il 1° gen'],
	['8 gen', 'Pagata l’8 gen'],
	['11 dic 2026', 'Pagata l’11 dic 2026'],
	['18 gen', 'Pagata il 18 gen'],
])('the date "%s" takes its Italian article', (date, expected) => {
	expect(t('bills.due.paid', { date })).toBe(expected);
});

test.each([
	['11:08', 'Aggiornato alle 11:08'],
	['8 gen, 11:08', 'Aggiornato l’8 gen, 11:08'],
])('the instant "%s" takes its Italian article', (time, expected) => {
	expect(t('common.updatedAt', { time })).toBe(expected);
});
