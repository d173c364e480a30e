import { AxiosError, isAxiosError } from 'axios';

import type { ErrorBody } from './generated';

export type ApiErrorCode = ErrorBody['code'] | 'timeout' | 'unreachable';

/** The client's timeout signal cancels a request, and the system's own timeout aborts it. */
const TIMEOUT_CODES = new Set<string | undefined>([
	AxiosError.ERR_CANCELED,
	AxiosError.ECONNABORTED,
]);

/** Returns the server's error code, or the reason that no server response arrived. */
export function getErrorCode(error: unknown): ApiErrorCode {
	if (!isAxiosError<Partial<ErrorBody> | null>(error)) {
		return 'internal_error';
	}
	if (!error.response) {
		return TIMEOUT_CODES.has(error.code) ? 'timeout' : 'unreachable';
	}
	// A proxy answers for a stopped server with a body of its own.
	return error.response.data?.code ?? 'service_unavailable';
}

/** Returns the error code of each field that a 422 response names. */
export function getFieldErrors(error: unknown): NonNullable<ErrorBody['fields']> {
	return (isAxiosError<Partial<ErrorBody> | null>(error) && error.response?.data?.fields) || {};
}

/** Returns the `Retry-After` header in minutes, rounded up, or null when the response has none. */
export function getRetryAfterMinutes(error: unknown): number | null {
	const seconds = isAxiosError(error) ? Number(error.response?.headers['retry-after']) : 0;
	return seconds > 0 ? Math.ceil(seconds / 60) : null;
}
