// Exports both phone bundles and generates both native projects, then checks what they contain.
// It needs no native SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, globSync, readFileSync, rmSync, statSync } from 'node:fs';

const MAX_BUNDLE_BYTES = 6_500_000;
const EXPECTED_ANDROID_PERMISSIONS = ['INTERNET', 'VIBRATE'];
const NATIVE_DIRECTORIES = ['ios', 'android'];

function runExpo(...args: string[]): void {
	execFileSync('expo', args, {
		stdio: 'inherit',
		env: { API_URL: 'https://api.example.com', ...process.env },
	});
}

function checkBundle(platform: string): void {
	const [bundlePath] = globSync(`dist/_expo/static/js/${platform}/*.hbc`);
	assert.ok(bundlePath, `The export has no ${platform} bundle`);

	const { sources }: { sources: string[] } = JSON.parse(
		readFileSync(`${bundlePath}.map`, 'utf8')
	);
	assert.ok(sources.includes('/index.ts'), `The ${platform} source map does not list /index.ts`);
	const developmentSources = sources.filter((source) => /^\/(dev|test|e2e)\//.test(source));
	assert.deepEqual(developmentSources, [], `The ${platform} bundle contains development files`);

	const { size } = statSync(bundlePath);
	assert.ok(
		size <= MAX_BUNDLE_BYTES,
		`${bundlePath} has ${size} bytes, over ${MAX_BUNDLE_BYTES}`
	);
	console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, no development files`);
}

function checkNativeProjects(): void {
	const manifest = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');
	const permissions = [...manifest.matchAll(/android\.permission\.(\w+)"\/>/g)].map(
		(match) => match[1]
	);
	assert.deepEqual(permissions, EXPECTED_ANDROID_PERMISSIONS);
	assert.match(manifest, /android:scheme="favilla"/);

	const infoPlist = readFileSync('ios/Favilla/Info.plist', 'utf8');
	assert.match(infoPlist, /<string>favilla<\/string>/);
	assert.match(infoPlist, /<string>it<\/string>\s*<string>en<\/string>/);
	// expo-dev-client adds this description, and removes it from a release build.
	assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g), ['NSLocalNetworkUsageDescription']);
	console.log('Native projects: scheme, locales and permissions are as expected');
}

runExpo('export', '--platform', 'ios', '--platform', 'android', '--source-maps');
checkBundle('ios');
checkBundle('android');

const generatedDirectories = NATIVE_DIRECTORIES.filter((directory) => !existsSync(directory));
try {
	runExpo('prebuild', '--no-install');
	checkNativeProjects();
} finally {
	generatedDirectories.forEach((directory) =>
		rmSync(directory, { recursive: true, force: true })
	);
}
