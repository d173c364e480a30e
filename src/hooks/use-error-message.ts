import { useTranslation } from 'react-i18next';

import { getErrorCode, getRetryAfterMinutes } from '@/src/api/errors';

/** Returns a function that describes a failed request in the customer's words. */
export function useErrorMessage(): (error: unknown) => string {
	const { t } = useTranslation();

	return (error) => {
		const code = getErrorCode(error);
		const retryAfterMinutes = getRetryAfterMinutes(error);

		if (code === 'too_many_attempts' && retryAfterMinutes !== null) {
			return t('errors.retryAfter', { count: retryAfterMinutes });
		}
		// The second key serves a code that a newer server added.
		return t([`errors.${code}`, 'errors.internal_error']);
	};
}
