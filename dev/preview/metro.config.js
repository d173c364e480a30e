const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.join(__dirname, '../..');

// NativeWind evaluates the phone's app.config.ts, which requires API_URL. The preview ignores it.
process.env.API_URL = 'https://api.favilla.invalid';

module.exports = withNativeWind(
	{ ...getDefaultConfig(__dirname), watchFolders: [repositoryRoot] },
	{
		input: path.join(repositoryRoot, 'src/theme/global.css'),
		inlineRem: 16,
		disableTypeScriptGeneration: true,
	}
);
