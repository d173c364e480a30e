import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { DefaultValues } from 'react-hook-form';
import type { ZodType } from 'zod';

import { saveProfile } from '@/src/api/profile';
import { pickChangedFields } from '@/src/domain/profile';

import { type ApiForm, useApiForm } from './use-api-form';
import { useIsOnline } from './use-is-online';

/** A form over some profile fields, which sends only those that the customer changed. */
export function useProfileForm<Values extends Record<string, string>>(
	schema: ZodType<Values, Values>,
	currentValues: Values
): ApiForm<Values> {
	const queryClient = useQueryClient();
	const isOnline = useIsOnline();
	// Compared with refetched values, an untouched field would undo a change made elsewhere.
	const [initialValues] = useState(currentValues);

	return useApiForm({
		schema,
		defaultValues: initialValues as DefaultValues<Values>,
		isDisabled: !isOnline,
		onSubmit: (values) => saveProfile(queryClient, pickChangedFields(values, initialValues)),
	});
}
