import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/src/api/errors';

/** Returns a function that describes a failed request in the customer's words. */
export function useErrorMessage(): (error: unknown) => string {
	const { t } = useTranslation();

	// The second key serves a code that a newer server added.
	return (error) => t([`errors.${getErrorCode(error)}`, 'errors.internal_error']);
}
