// `npm run dev`: the server stack, Metro for a phone on this network, and the browser preview.
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

const PYTHON = 'server/.venv/bin/python';

function findLanAddress(): string {
	const lanInterface = Object.values(networkInterfaces())
		.flat()
		.find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
	return lanInterface?.address ?? 'localhost';
}

if (!existsSync(PYTHON)) {
	console.error(`${PYTHON} does not exist. Run "poetry -C server install" first.`);
	process.exit(1);
}

const previewPort = Number(process.env.PORT ?? 8090);
const metroPort = Number(process.env.METRO_PORT ?? 8081);
const lanAddress = process.env.LAN_ADDRESS ?? findLanAddress();

console.log(`Phone: open http://${lanAddress}:${metroPort} in a Favilla development build.`);

const { result } = concurrently(
	[
		{ name: 'server', command: `${PYTHON} -m dev.server --port ${previewPort}` },
		{
			name: 'phone',
			command: `expo start --dev-client --port ${metroPort}`,
			env: {
				API_URL: `http://${lanAddress}:${previewPort + 1}`,
				REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
			},
		},
		{ name: 'preview', command: `expo start dev/preview --localhost --port ${previewPort}` },
	],
	{ killOthersOn: ['failure', 'success'], prefixColors: ['auto'] }
);

// Each command has printed its own error by the time `result` rejects.
await result.catch(() => (process.exitCode = 1));
