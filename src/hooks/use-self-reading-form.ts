import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { getErrorCode } from '@/src/api/errors';
import { type SelfReading, submitSelfReading, type Supply } from '@/src/api/generated';
import { selfReadingsQuery, suppliesQuery } from '@/src/api/queries';
import {
	calculatePlausibleLimit,
	createSelfReadingSchema,
	type MeterValue,
} from '@/src/domain/self-reading';

import { useReadings } from './use-account-data';
import { useApiForm } from './use-api-form';
import { useIsOnline } from './use-is-online';
import { useToday } from './use-today';

type SelfReadingFormOptions = {
	supply: Supply;
	lastKnown: MeterValue | undefined;
	defaultDigits: string;
	onSent: () => void;
};

/** The self-reading form. It holds an implausible value back until `confirmValue` is called. */
export function useSelfReadingForm({
	supply,
	lastKnown,
	defaultDigits,
	onSent,
}: SelfReadingFormOptions) {
	const queryClient = useQueryClient();
	const today = useToday();
	const isOnline = useIsOnline();
	const { data: readings = [] } = useReadings();
	const [isConfirming, setIsConfirming] = useState(false);
	// Outlives a failed request, so that a retry does not ask about the same value again.
	const confirmedValueRef = useRef<number>(null);

	function cacheSelfReading(saved: SelfReading) {
		queryClient.setQueryData(selfReadingsQuery.queryKey, (cached = []) => [
			saved,
			...cached.filter(
				({ supplyId, windowFrom }) =>
					supplyId !== saved.supplyId || windowFrom !== saved.windowFrom
			),
		]);
	}

	/** The form had accepted the value, so a refusal means that the cached supply is stale. */
	function refetchAfterRefusal(error: unknown): never {
		if (['self_reading_window_closed', 'validation_failed'].includes(getErrorCode(error))) {
			void queryClient.invalidateQueries(suppliesQuery);
		}
		throw error;
	}

	async function sendValue(value: number) {
		const isImplausible =
			lastKnown && value > calculatePlausibleLimit(supply, lastKnown, readings, today);
		if (isImplausible && value !== confirmedValueRef.current) {
			setIsConfirming(true);
			return;
		}

		const { data } = await submitSelfReading({
			path: { supplyId: supply.id },
			body: { value },
		}).catch(refetchAfterRefusal);
		// A fetch that started before the submission would overwrite it with the older list.
		await queryClient.cancelQueries(selfReadingsQuery);
		cacheSelfReading(data);
		onSent();
	}

	const form = useApiForm({
		schema: createSelfReadingSchema(supply, lastKnown),
		defaultValues: { value: defaultDigits },
		onSubmit: ({ value }) => sendValue(Number(value)),
		isDisabled: !isOnline,
	});

	function confirmValue(value: number) {
		confirmedValueRef.current = value;
		setIsConfirming(false);
		return form.submit();
	}

	return { form, isConfirming, confirmValue, cancelConfirmation: () => setIsConfirming(false) };
}
