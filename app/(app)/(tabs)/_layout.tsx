import { Tabs } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import Mail from 'lucide-react-native/icons/mail';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import type { ColorValue } from 'react-native';

import { TabBar } from '@/src/components/layout/tab-bar';
import { PermissionPrompt } from '@/src/components/notifications/permission-prompt';
import { useUnreadMessages } from '@/src/hooks/use-messages';

const MAX_BADGE_COUNT = 99;

function createTabOptions(title: string, TabIcon: LucideIcon) {
	return {
		title,
		tabBarIcon: ({ color, size }: { color: ColorValue; size: number }) => (
			<TabIcon color={color} size={size} />
		),
	};
}

export default function TabsLayout() {
	const { t } = useTranslation();
	const unreadCount = useUnreadMessages().length;
	const badge = unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount;

	return (
		<Tabs
			screenOptions={{ headerShown: false }}
			tabBar={(props) => (
				<>
					<PermissionPrompt />
					<TabBar {...props} />
				</>
			)}
		>
			<Tabs.Screen name="index" options={createTabOptions(t('common.tabs.home'), House)} />
			<Tabs.Screen
				name="bills"
				options={createTabOptions(t('common.tabs.bills'), ReceiptText)}
			/>
			<Tabs.Screen
				name="consumption"
				options={createTabOptions(t('common.tabs.consumption'), ChartColumn)}
			/>
			<Tabs.Screen
				name="messages"
				options={{
					...createTabOptions(t('common.tabs.messages'), Mail),
					...(unreadCount > 0 && {
						tabBarBadge: badge,
						tabBarAccessibilityLabel: t('messages.tabLabel', { badge }),
					}),
				}}
			/>
			<Tabs.Screen
				name="profile"
				options={createTabOptions(t('common.tabs.profile'), UserRound)}
			/>
		</Tabs>
	);
}
