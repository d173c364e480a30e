import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { type NotificationPrefs, updateNotificationPrefs } from '@/src/api/generated';
import { notificationPrefsQuery } from '@/src/api/queries';
import { showToast } from '@/src/store/toast-store';

import { useErrorMessage } from './use-error-message';

export type PreferenceName = keyof NotificationPrefs;

type Preference = {
	/** The requested value while it is being saved. Undefined before the first sync. */
	isEnabled: boolean | undefined;
	setIsEnabled: (isEnabled: boolean) => void;
};

export function useNotificationPreference(name: PreferenceName): Preference {
	const queryClient = useQueryClient();
	const getErrorMessage = useErrorMessage();
	const { data: preferences } = useQuery(notificationPrefsQuery);
	const { mutate, isPending, variables } = useMutation({
		// Each response holds all three values, so the requests must not overtake each other.
		scope: { id: 'notificationPrefs' },
		mutationFn: (isEnabled: boolean) =>
			updateNotificationPrefs({ body: { [name]: isEnabled } }),
		async onSuccess({ data }) {
			await queryClient.cancelQueries(notificationPrefsQuery);
			queryClient.setQueryData(notificationPrefsQuery.queryKey, data);
		},
		onError: (error) => showToast(getErrorMessage(error), 'error'),
	});

	return { isEnabled: isPending ? variables : preferences?.[name], setIsEnabled: mutate };
}
