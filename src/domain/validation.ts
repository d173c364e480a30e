import { z } from 'zod';

import type { FieldCode } from '@/src/api/generated';

// These rules mirror server/favilla/core/fields.py. The message of each issue is the `FieldCode`
// that the server would answer, so a form shows both kinds of error in one way.

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export function failWith(code: FieldCode) {
	return { error: code, abort: true };
}

function normalizeCode(value: string): string {
	return value.replace(/\s/g, '').toUpperCase();
}

/** Drops the country prefix of a VAT number, but not the first letters of a tax code. */
function normalizeTaxId(value: string): string {
	return normalizeCode(value).replace(/^IT(?=\d{11}$)/, '');
}

function matchPattern(normalize: (value: string) => string, pattern: RegExp) {
	return z
		.string()
		.overwrite(normalize)
		.min(1, failWith('required'))
		.regex(pattern, failWith('invalid'));
}

/** Joins the lines of pasted or autofilled text, because the server accepts a single line. */
function limitLine(maxLength: number) {
	return z
		.string()
		.overwrite((value) => value.replace(/[\t\r\n]+/g, ' ').trim())
		.max(maxLength, failWith('too_long'));
}

const customerCode = matchPattern(normalizeCode, /^[A-Z\d-]{1,32}$/);
// Any of the 16 positions may hold a letter (omocodia).
const taxCode = matchPattern(normalizeTaxId, /^([A-Z\d]{16}|\d{11})$/);
const vatNumber = matchPattern(normalizeTaxId, /^\d{11}$/);
const phone = matchPattern((value) => value.replace(/[\s.-]/g, ''), /^\+?\d{6,15}$/);
// `z.email()` refuses accented addresses, which the server accepts. The server checks the rest.
const email = matchPattern(
	(value) => value.trim().toLowerCase(),
	/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/
).max(254, failWith('too_long'));
const name = limitLine(100).min(1, failWith('required'));
const currentPassword = z
	.string()
	.min(1, failWith('required'))
	.max(MAX_PASSWORD_LENGTH, failWith('too_long'));
const newPassword = currentPassword.min(MIN_PASSWORD_LENGTH, failWith('too_short'));

export const credentialsSchema = z.object({ email, password: currentPassword });

export const registrationSchema = z.object({
	customerCode,
	taxId: taxCode,
	email,
	password: newPassword,
});

export const passwordResetSchema = z.object({ email });

export const passwordChangeSchema = z.object({ currentPassword, newPassword });

export const emailChangeSchema = z.object({ email, currentPassword });

export const personalDetailsSchema = z.object({ firstName: name, lastName: name, taxCode });

export const companyDetailsSchema = z.object({ companyName: limitLine(200), vatNumber });

export const contactDetailsSchema = z.object({
	phone,
	email,
	postalAddress: limitLine(300).min(1, failWith('required')),
});
