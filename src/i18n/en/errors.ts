import type { ApiErrorCode } from '@/src/api/errors';

export const errors = {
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
