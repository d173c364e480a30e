const UNAUTHORIZED_CLOSE_CODE = 4401;
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

type ServerFrame = { type: 'ready' } | { type: 'invalidate'; resources: string[] };

type EventSubscription = {
	createSocket: () => WebSocket;
	token: string;
	onInvalidate: (resources: string[]) => void;
	/** Called when the socket is ready after an interruption, during which events were lost. */
	onReconnect: () => void;
	onUnauthorized: () => void;
};

/** The random factor spreads the reconnections that follow a server restart. */
function getRetryDelayMs(failureCount: number): number {
	const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
	return delayMs * (0.5 + Math.random() / 2);
}

/** Keeps the /events socket open until the returned function is called or the token is refused. */
export function subscribeToEvents(subscription: EventSubscription): () => void {
	let socket: WebSocket;
	let retryTimer: ReturnType<typeof setTimeout> | undefined;
	let failureCount = 0;

	function handleFrame(frame: ServerFrame) {
		if (frame.type === 'invalidate') {
			subscription.onInvalidate(frame.resources);
		} else if (frame.type === 'ready' && failureCount > 0) {
			failureCount = 0;
			subscription.onReconnect();
		}
	}

	function handleClose(code: number | undefined) {
		if (code === UNAUTHORIZED_CLOSE_CODE) {
			subscription.onUnauthorized();
		} else {
			retryTimer = setTimeout(connect, getRetryDelayMs(failureCount));
			failureCount += 1;
		}
	}

	function connect() {
		socket = subscription.createSocket();
		socket.onopen = () => socket.send(JSON.stringify({ token: subscription.token }));
		socket.onmessage = (event) => handleFrame(JSON.parse(event.data));
		socket.onclose = (event) => handleClose(event.code);
	}

	connect();
	return () => {
		clearTimeout(retryTimer);
		socket.onopen = socket.onmessage = socket.onclose = null;
		socket.close();
	};
}
