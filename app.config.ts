import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const APPLICATION_ID = 'it.favilla.app';
const ACCENT_COLOR = '#B04A18';

const apiUrl = process.env.API_URL?.replace(/\/$/, '');

// Expo evaluates this file in production mode for an export and for a native release build.
if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
	throw new Error(`API_URL "${apiUrl ?? ''}" must start with https:// in a release build`);
}

const config: ExpoConfig = {
	name: 'Favilla',
	slug: 'favilla',
	scheme: 'favilla',
	version: packageJson.version,
	platforms: ['ios', 'android'],
	orientation: 'portrait',
	userInterfaceStyle: 'automatic',
	primaryColor: ACCENT_COLOR,
	icon: './assets/icon.png',
	ios: {
		bundleIdentifier: APPLICATION_ID,
		buildNumber: '1',
		config: { usesNonExemptEncryption: false },
	},
	android: {
		package: APPLICATION_ID,
		versionCode: 1,
		// A backup would copy cached bills and downloaded PDFs off the phone.
		allowBackup: false,
		googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
		adaptiveIcon: {
			foregroundImage: './assets/adaptive-icon-foreground.png',
			backgroundImage: './assets/adaptive-icon-background.png',
			monochromeImage: './assets/adaptive-icon-foreground.png',
		},
		// Libraries declare these for features that the app does not use.
		blockedPermissions: [
			'android.permission.ACCESS_WIFI_STATE',
			'android.permission.USE_BIOMETRIC',
			'android.permission.USE_FINGERPRINT',
			'android.permission.READ_EXTERNAL_STORAGE',
			'android.permission.WRITE_EXTERNAL_STORAGE',
			'android.permission.SYSTEM_ALERT_WINDOW',
		],
	},
	plugins: [
		'expo-router',
		'expo-font',
		['expo-localization', { supportedLocales: ['it', 'en'] }],
		['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
		['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
		[
			'expo-splash-screen',
			{
				image: './assets/splash-icon.png',
				imageWidth: 112,
				backgroundColor: '#F7F3EC',
				dark: { image: './assets/splash-icon.png', backgroundColor: '#15110E' },
			},
		],
	],
	experiments: { typedRoutes: true, reactCompiler: true },
	extra: {
		apiUrl,
		eas: { projectId: process.env.EXPO_PROJECT_ID },
	},
};

export default config;
