import type { ApiErrorCode } from '@/src/api/errors';
import type { FieldCode } from '@/src/api/generated';

const requestErrors = {
	timeout: 'Favilla is taking too long to answer. Try again in a moment.',
	unreachable: 'We cannot reach Favilla. Check your connection and try again.',
	service_unavailable: 'The service is temporarily unavailable. Try again in a few minutes.',
	internal_error: 'Something went wrong on our side. Try again.',
	unauthorized: 'Your session has ended. Sign in again.',
	invalid_credentials: 'E-mail or password is not correct.',
	not_found: 'This is no longer available.',
	document_not_available: 'Document not available, try later',
	already_registered: 'This customer code already has an account. Sign in instead.',
	registration_blocked: 'This customer code cannot be registered now. Contact customer care.',
	deletion_already_requested: 'We already have your deletion request.',
	self_reading_window_closed: 'The period for sending this reading has ended.',
	method_not_allowed: 'Update Favilla to continue.',
	payload_too_large: 'What you entered is too long.',
	validation_failed: 'Check what you entered and try again.',
	too_many_attempts: 'Too many attempts. Try again later.',
} satisfies Record<ApiErrorCode, string>;

export const errors = {
	...requestErrors,
	retryAfter_one: 'Too many attempts. Try again in a minute.',
	retryAfter_other: 'Too many attempts. Try again in {{count}} minutes.',
	emailInUse: 'Another account already uses this e-mail.',
	fields: {
		required: 'Fill in this field.',
		invalid: 'Check what you entered.',
		too_short: 'This is too short.',
		too_long: 'This is too long.',
		too_common: 'This password is too easy to guess. Choose another.',
		incorrect: 'The password is not correct.',
		already_in_use: 'This is already in use.',
		no_match: 'This does not match our records.',
		below_last_reading: 'This is lower than your last reading.',
	} satisfies Record<FieldCode, string>,
	formats: {
		email: 'Enter an address like name@example.com.',
		password: 'Use at least {{minLength}} characters.',
		phone: 'Enter 6 to 15 digits, with an optional + at the start.',
		customerCode: 'Use only letters, digits and dashes, as on your bill.',
		taxCode: 'Enter 16 characters or 11 digits.',
		vatNumber: 'Enter 11 digits.',
	},
};
