import { create } from 'zustand';

type Toast = { message: string; result: 'success' | 'error' };

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows a short message with a haptic. */
export function showToast(message: string, result: Toast['result'] = 'success'): void {
	useToastStore.setState({ toast: { message, result } });
}

export function hideToast(): void {
	useToastStore.setState({ toast: null });
}
