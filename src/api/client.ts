import { onlineManager } from '@tanstack/react-query';
import { type AxiosResponse, type InternalAxiosRequestConfig, isAxiosError } from 'axios';

import { getErrorCode } from './errors';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

type ApiClientOptions = {
	apiUrl: string;
	getToken: () => string | undefined;
	onUnauthorized: () => void;
};

/** Replaces axios's `timeout`, whose expiry React Native on Android reports as a network error. */
function addTimeoutSignal(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
	return { ...config, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) };
}

/** Configures the axios instance behind the generated functions. */
export function configureApiClient({ apiUrl, getToken, onUnauthorized }: ApiClientOptions): void {
	client.setConfig({ baseURL: apiUrl, auth: getToken });

	function hasCurrentToken({ config }: AxiosResponse): boolean {
		return config.headers.Authorization === `Bearer ${getToken()}`;
	}

	/** Keeps a late response, such as a PDF, from being saved or shown for the next account. */
	function handleResponse(response: AxiosResponse): AxiosResponse {
		if (response.config.headers.Authorization && !hasCurrentToken(response)) {
			throw new Error(`The session ended before ${response.config.url} answered`);
		}
		return response;
	}

	function handleError(error: unknown): never {
		if (getErrorCode(error) === 'unreachable') {
			onlineManager.setOnline(false);
		}
		// A late 401 for an earlier token must not end the current session.
		if (
			isAxiosError(error) &&
			error.response?.status === 401 &&
			hasCurrentToken(error.response)
		) {
			onUnauthorized();
		}
		throw error;
	}

	client.instance.interceptors.request.clear();
	client.instance.interceptors.request.use(addTimeoutSignal);
	client.instance.interceptors.response.clear();
	client.instance.interceptors.response.use(handleResponse, handleError);
}
