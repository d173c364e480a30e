import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/src/hooks/use-announcement';
import { playResultHaptic } from '@/src/services/haptics';
import { hideToast, useToastStore } from '@/src/store/toast-store';

import { Icon } from './icon';
import { Text } from './text';

const TOAST_DURATION_MS = 3500;
const TAB_BAR_CLEARANCE = 76;

export function ToastHost() {
	const toast = useToastStore((state) => state.toast);
	const insets = useSafeAreaInsets();
	useAnnouncement(toast?.message ?? null);

	useEffect(() => {
		if (!toast) return;
		playResultHaptic(toast.result);
		const timer = setTimeout(hideToast, TOAST_DURATION_MS);
		return () => clearTimeout(timer);
	}, [toast]);

	if (!toast) return null;

	return (
		<View
			pointerEvents="none"
			className="absolute inset-x-4 items-center"
			style={{ bottom: insets.bottom + TAB_BAR_CLEARANCE }}
		>
			<View
				role="status"
				className="flex-row items-center gap-2 rounded-button bg-text px-4 py-3"
			>
				<Icon
					icon={toast.result === 'success' ? CircleCheck : CircleAlert}
					color="background"
					size={18}
				/>
				<Text weight="medium" color="background" className="shrink">
					{toast.message}
				</Text>
			</View>
		</View>
	);
}
