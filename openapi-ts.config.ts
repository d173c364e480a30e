import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
	input: './server/openapi.json',
	output: './src/api/generated',
	plugins: [
		{ name: '@hey-api/client-axios', throwOnError: true },
		'@hey-api/sdk',
		// The schemas check the shape of cached data, so string formats such as uuid are left out.
		{
			name: 'zod',
			requests: false,
			responses: false,
			$resolvers: { string: ({ $, symbols }) => $(symbols.z).attr('string').call() },
		},
	],
});
