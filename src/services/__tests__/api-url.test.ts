import { validateApiUrl } from '../api-url';

test('a release build refuses an http address', () => {
	expect(() => validateApiUrl('http://api.example.com', { isRelease: true })).toThrow(
		'API_URL "http://api.example.com" must start with https:// in a release build'
	);
});

test('a development build accepts an http address', () => {
	expect(validateApiUrl('http://localhost:8091/', { isRelease: false })).toBe(
		'http://localhost:8091'
	);
});

test('a missing address is reported by name', () => {
	expect(() => validateApiUrl(undefined, { isRelease: false })).toThrow('API_URL is not set');
});
