import { useQuery } from '@tanstack/react-query';

import {
	billsQuery,
	profileQuery,
	readingsQuery,
	selfReadingsQuery,
	suppliesQuery,
} from '@/src/api/queries';

/** Server data as a screen sees it. After a failed refresh it has both `data` and `error`. */
export type Resource<Data> = { data: Data | undefined; error: Error | null };

export const useBills = () => useQuery(billsQuery);
export const useProfile = () => useQuery(profileQuery);
export const useReadings = () => useQuery(readingsQuery);
export const useSelfReadings = () => useQuery(selfReadingsQuery);
export const useSupplies = () => useQuery(suppliesQuery);

/** Joins resources into one, which has data once all of them have. */
export function combineResources<Data extends object>(resources: {
	[Name in keyof Data]: Resource<Data[Name]>;
}): Resource<Data> {
	const entries = Object.entries<Resource<unknown>>(resources);
	const isLoaded = entries.every(([, resource]) => resource.data !== undefined);

	return {
		data: isLoaded
			? (Object.fromEntries(entries.map(([name, resource]) => [name, resource.data])) as Data)
			: undefined,
		error: entries.find(([, resource]) => resource.error !== null)?.[1].error ?? null,
	};
}
