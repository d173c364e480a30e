import type { Profile } from '@/src/api/generated';

/** A business goes by its company name, when it has one. */
export function getDisplayName({ type, companyName, firstName, lastName }: Profile): string {
	return (type === 'business' && companyName) || `${firstName} ${lastName}`;
}

/** Returns the initials of the first two words that start with a letter or a digit. */
export function getInitials(name: string): string {
	const initials = name.match(/(?<=^|\s)[\p{L}\d]/gu) ?? [];
	return initials.slice(0, 2).join('').toUpperCase();
}

/** Returns the fields of `values` that differ from `initialValues`. */
export function pickChangedFields<Values extends Record<string, string>>(
	values: Values,
	initialValues: Values
): Partial<Values> {
	return Object.fromEntries(
		Object.entries(values).filter(([name, value]) => value !== initialValues[name])
	) as Partial<Values>;
}
