// `npm run dev`: the server stack, Metro for a phone on this network, and the browser preview.
import { existsSync } from 'node:fs';

import concurrently from 'concurrently';
import { lanNetwork } from 'lan-network';

const PYTHON = 'server/.venv/bin/python';
const previewPort = Number(process.env.PORT ?? 8090);

if (!existsSync(PYTHON)) {
	console.error(`${PYTHON} does not exist. Run "poetry -C server install" first.`);
	process.exit(1);
}

const { address } = await lanNetwork();
const metroPort = previewPort - 9;

console.log(`Phone: open http://${address}:${metroPort} in a Favilla development build.`);

const { result } = concurrently(
	[
		{ name: 'server', command: `${PYTHON} -m dev.server --port ${previewPort}` },
		{
			name: 'phone',
			command: `expo start --dev-client --port ${metroPort}`,
			env: { API_URL: `http://${address}:${previewPort + 1}` },
		},
		{ name: 'preview', command: `expo start dev/preview --port ${previewPort}` },
	],
	{ killOthersOn: ['failure', 'success'], prefixColors: ['auto'] }
);

// Each command has printed its own error by the time `result` rejects.
await result.catch(() => (process.exitCode = 1));
