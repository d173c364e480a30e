function loadConfig(environment: { NODE_ENV: 'development' | 'production'; API_URL?: string }) {
	jest.replaceProperty(process, 'env', environment);
	jest.resetModules();
	return require('../app.config').default;
}

afterEach(() => jest.restoreAllMocks());

test('a release build fails with an http API_URL', () => {
	expect(() => loadConfig({ NODE_ENV: 'production', API_URL: 'http://api.example.com' })).toThrow(
		'API_URL "http://api.example.com" must start with https:// in a release build'
	);
});

test('a release build fails without API_URL', () => {
	expect(() => loadConfig({ NODE_ENV: 'production' })).toThrow(
		'API_URL "" must start with https:// in a release build'
	);
});

test('a development build accepts an http API_URL', () => {
	const config = loadConfig({ NODE_ENV: 'development', API_URL: 'http://localhost:8091' });

	expect(config.extra.apiUrl).toBe('http://localhost:8091');
});

test('a trailing slash is removed from API_URL', () => {
	const config = loadConfig({ NODE_ENV: 'production', API_URL: 'https://api.example.com/' });

	expect(config.extra.apiUrl).toBe('https://api.example.com');
});
