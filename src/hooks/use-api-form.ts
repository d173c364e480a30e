import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
	type Control,
	type DefaultValues,
	type FieldValues,
	type Path,
	useForm,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { ZodType } from 'zod';

import { type ApiErrorCode, getErrorCode, getFieldErrors } from '@/src/api/errors';
import type { FieldCode } from '@/src/api/generated';
import { playResultHaptic } from '@/src/services/haptics';

import { useErrorMessage } from './use-error-message';

type ApiFormOptions<Values extends FieldValues> = {
	/** The message of each issue is a `FieldCode`. */
	schema: ZodType<Values, Values>;
	/** Read once, so a background refetch never replaces typed text. */
	defaultValues: DefaultValues<Values>;
	/** Sends the normalized values. A rejection becomes a field error or the form-level error. */
	onSubmit: (values: Values) => Promise<unknown>;
	/** Shows an error that names no field as if a 422 had named these. */
	fieldErrorsByCode?: Partial<Record<ApiErrorCode, Record<string, FieldCode>>>;
	isDisabled?: boolean;
};

export type ApiForm<Values extends FieldValues> = {
	control: Control<Values>;
	isDisabled: boolean;
	focusField: (name: Path<Values>) => void;
	/** Does nothing while the form is disabled or an earlier submission is pending. */
	submit: () => Promise<void>;
};

/** A form that validates with `schema`, submits a request and shows why that failed. */
export function useApiForm<Values extends FieldValues>({
	schema,
	defaultValues,
	onSubmit,
	fieldErrorsByCode = {},
	isDisabled = false,
}: ApiFormOptions<Values>): ApiForm<Values> {
	const getErrorMessage = useErrorMessage();
	// A ref, because a second tap can arrive before `isSubmitting` has rendered.
	const isPendingRef = useRef(false);
	const { control, handleSubmit, setError, setFocus } = useForm({
		resolver: zodResolver(schema),
		defaultValues,
	});

	function showRequestError(error: unknown) {
		const fieldErrors = Object.entries(
			fieldErrorsByCode[getErrorCode(error)] ?? getFieldErrors(error)
		).filter(([name]) => name in defaultValues);

		playResultHaptic('error');
		if (fieldErrors.length === 0) {
			setError('root.request', { message: getErrorMessage(error) });
		}
		fieldErrors.forEach(([name, code], index) =>
			setError(name as Path<Values>, { message: code }, { shouldFocus: index === 0 })
		);
	}

	async function submit() {
		if (isDisabled || isPendingRef.current) return;
		isPendingRef.current = true;
		await handleSubmit((values) => {
			Keyboard.dismiss();
			return onSubmit(values).catch(showRequestError);
		})();
		isPendingRef.current = false;
	}

	return { control, isDisabled, focusField: setFocus, submit };
}
