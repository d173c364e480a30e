import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/button';
import { Icon } from '@/src/components/ui/icon';
import { Text } from '@/src/components/ui/text';
import { useIsTextLarge } from '@/src/hooks/use-is-text-large';
import { useNotificationPermission } from '@/src/hooks/use-notification-permission';
import { usePreferencesStore } from '@/src/store/preferences-store';

function dismissPrompt(): void {
	usePreferencesStore.setState({ hasAnsweredNotificationPrompt: true });
}

/** Says why Favilla sends notifications, before the system dialog. It shows until it is answered. */
export function PermissionPrompt() {
	const { t } = useTranslation();
	const { permission, requestPermission } = useNotificationPermission();
	const hasAnswered = usePreferencesStore((state) => state.hasAnsweredNotificationPrompt);
	const isTextLarge = useIsTextLarge();

	async function acceptPrompt() {
		dismissPrompt();
		await requestPermission();
	}

	if (hasAnswered || permission !== 'undetermined') return null;

	return (
		<View className="border-t border-border bg-accent-soft px-4 pt-3">
			<View className="flex-row gap-3">
				<Icon icon={BellRing} color="accent" size={22} />
				<View className="flex-1">
					<Text weight="semibold">{t('notifications.prompt.title')}</Text>
					{/* The prompt does not scroll, so with large text it would hide the screen. */}
					{!isTextLarge && (
						<Text variant="caption" color="muted">
							{t('notifications.prompt.message')}
						</Text>
					)}
				</View>
			</View>
			<View className="flex-row flex-wrap justify-end gap-x-4">
				<Button
					variant="text"
					label={t('notifications.prompt.dismiss')}
					onPress={dismissPrompt}
				/>
				<Button
					variant="text"
					label={t('notifications.permission.turnOn')}
					onPress={acceptPrompt}
				/>
			</View>
		</View>
	);
}
