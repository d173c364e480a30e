import type { QueryClient } from '@tanstack/react-query';

import {
	changeEmail,
	type EmailChange,
	type Profile,
	type ProfileUpdate,
	requestDeletion,
	updateProfile,
} from './generated';
import { profileQuery } from './queries';

async function cacheProfile(queryClient: QueryClient, changes: Partial<Profile>): Promise<void> {
	// A refetch that started before the write would restore the old values.
	await queryClient.cancelQueries(profileQuery);
	queryClient.setQueryData(
		profileQuery.queryKey,
		(profile) => profile && { ...profile, ...changes }
	);
}

export async function saveProfile(queryClient: QueryClient, body: ProfileUpdate): Promise<void> {
	const { data: profile } = await updateProfile({ body });
	await cacheProfile(queryClient, profile);
}

export async function saveSignInEmail(queryClient: QueryClient, body: EmailChange): Promise<void> {
	await changeEmail({ body });
	await cacheProfile(queryClient, { signInEmail: body.email });
}

export async function sendDeletionRequest(queryClient: QueryClient): Promise<void> {
	const { data: profile } = await requestDeletion();
	await cacheProfile(queryClient, profile);
}
