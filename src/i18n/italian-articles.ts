/**
 * Prefixes a formatted date or time with its Italian article, which varies with the day:
 * "il 7 gen", "l’8 gen", "il 1° gen", "alle 08:15".
 */
export function addItalianArticle(dateOrTime: string): string {
	if (/^\d+:/.test(dateOrTime)) return `alle ${dateOrTime}`;
	if (/^(8|11)\s/.test(dateOrTime)) return `l’${dateOrTime}`;
	return `il ${dateOrTime.replace(/^1(?=\s)/, '1°')}`;
}
