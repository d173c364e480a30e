/** A WebSocket that stays in the connecting state until a test acts as the server. */
export function createWebSocket(url: string) {
	const socket = {
		url,
		onopen: null as (() => void) | null,
		onmessage: null as ((event: { data: string }) => void) | null,
		onclose: null as ((event: { code: number }) => void) | null,
		send: jest.fn(),
		close: jest.fn(() => socket.emitClose(1000)),
		emitFrame: (frame: object) => socket.onmessage?.({ data: JSON.stringify(frame) }),
		emitReady() {
			socket.onopen?.();
			socket.emitFrame({ type: 'ready' });
		},
		emitClose: (code: number) => socket.onclose?.({ code }),
	};
	return socket;
}
