const PORT_OFFSETS = { api: 1, pushGateway: 2 };

/** The development stack listens on the ports that follow the preview's own. */
export function getStackUrl(service: keyof typeof PORT_OFFSETS): string {
	return `http://${location.hostname}:${Number(location.port) + PORT_OFFSETS[service]}`;
}
