const path = require('node:path');

const { colorVariableNames } = require('./src/theme/colors');

/** @type {import('tailwindcss').Config} */
module.exports = {
	// Absolute globs, because the browser preview loads this file from another project root.
	content: ['app', 'src'].map((directory) => path.join(__dirname, directory, '**/*.{ts,tsx}')),
	presets: [require('nativewind/preset')],
	darkMode: 'class',
	theme: {
		colors: {
			transparent: 'transparent',
			...Object.fromEntries(
				Object.values(colorVariableNames).map((name) => [name, `var(--${name})`])
			),
		},
		extend: {
			borderRadius: { card: '20px', button: '16px', input: '14px' },
		},
	},
};
