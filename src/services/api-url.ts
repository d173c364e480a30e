/** Returns `apiUrl` without a trailing slash. A release build accepts only https. */
export function validateApiUrl(apiUrl: unknown, { isRelease }: { isRelease: boolean }): string {
	if (typeof apiUrl !== 'string' || apiUrl === '') {
		throw new Error('API_URL is not set');
	}
	if (isRelease && !apiUrl.startsWith('https://')) {
		throw new Error(`API_URL "${apiUrl}" must start with https:// in a release build`);
	}
	return apiUrl.replace(/\/$/, '');
}
