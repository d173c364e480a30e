import { usePreventRemove } from 'expo-router';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/src/components/ui/dialog';

/** Asks before the back button, Android's back or a swipe leaves the screen. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }) {
	const { t } = useTranslation();
	const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
	const [isDiscarded, setIsDiscarded] = useState(false);

	usePreventRemove(hasChanges && !isDiscarded, setBlockedNavigation);

	function discardChanges() {
		setIsDiscarded(true);
		setBlockedNavigation(null);
		blockedNavigation?.repeat();
	}

	return (
		<ConfirmDialog
			isOpen={blockedNavigation !== null}
			isDestructive
			icon={PencilOff}
			title={t('common.unsavedChanges.title')}
			message={t('common.unsavedChanges.message')}
			confirmLabel={t('common.unsavedChanges.discard')}
			cancelLabel={t('common.unsavedChanges.keep')}
			onConfirm={discardChanges}
			onCancel={() => setBlockedNavigation(null)}
		/>
	);
}
