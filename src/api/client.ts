import { onlineManager } from '@tanstack/react-query';
import { isAxiosError } from 'axios';

import { getErrorCode } from './errors';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

type ApiClientOptions = {
	apiUrl: string;
	getToken: () => string | undefined;
	onUnauthorized: () => void;
};

/** Configures the axios instance behind the generated functions. */
export function configureApiClient({ apiUrl, getToken, onUnauthorized }: ApiClientOptions): void {
	client.setConfig({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, auth: getToken });

	client.instance.interceptors.response.clear();
	client.instance.interceptors.response.use(null, (error: unknown) => {
		if (getErrorCode(error) === 'unreachable') {
			onlineManager.setOnline(false);
		}
		// A late 401 for an earlier token must not end the current session.
		if (
			isAxiosError(error) &&
			error.response?.status === 401 &&
			error.config?.headers.Authorization === `Bearer ${getToken()}`
		) {
			onUnauthorized();
		}
		throw error;
	});
}
