import { useTranslation } from 'react-i18next';

import type { MessageCategory } from '@/src/api/generated';
import { CATEGORY_STYLES } from '@/src/components/messages/category-styles';
import { RowGroup } from '@/src/components/ui/card';
import { Icon } from '@/src/components/ui/icon';
import { Section } from '@/src/components/ui/section';
import { SwitchRow } from '@/src/components/ui/switch-row';
import { useIsOnline } from '@/src/hooks/use-is-online';
import {
	type PreferenceName,
	useNotificationPreference,
} from '@/src/hooks/use-notification-preference';

import { PermissionHint } from './permission-hint';

function PreferenceRow({ name, category }: { name: PreferenceName; category: MessageCategory }) {
	const { t } = useTranslation();
	const isOnline = useIsOnline();
	const { isEnabled, setIsEnabled } = useNotificationPreference(name);

	return (
		<SwitchRow
			title={t(`notifications.categories.${category}`)}
			leading={<Icon icon={CATEGORY_STYLES[category].icon} />}
			value={isEnabled ?? false}
			isDisabled={!isOnline || isEnabled === undefined}
			onChange={setIsEnabled}
		/>
	);
}

export function NotificationSettings() {
	const { t } = useTranslation();

	return (
		<Section title={t('notifications.title')}>
			<PermissionHint message={t('notifications.permission.settingsHint')} />
			<RowGroup>
				<PreferenceRow name="newBill" category="new_bill" />
				<PreferenceRow name="consumption" category="consumption" />
				<PreferenceRow name="communication" category="communication" />
			</RowGroup>
		</Section>
	);
}
