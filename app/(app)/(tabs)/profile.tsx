import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { ResourceView } from '@/src/components/layout/resource-view';
import { TabScreen } from '@/src/components/layout/screens';
import { NotificationSettings } from '@/src/components/notifications/notification-settings';
import { AccountSection } from '@/src/components/profile/account-section';
import { DeletionSection } from '@/src/components/profile/deletion-section';
import { PreferencesSection } from '@/src/components/profile/preferences-section';
import { ProfileSummary, ProfileSummarySkeleton } from '@/src/components/profile/profile-summary';
import { SuppliesSection } from '@/src/components/profile/supplies-section';
import { Text } from '@/src/components/ui/text';
import { combineResources, useProfile, useSupplies } from '@/src/hooks/use-account-data';

export default function ProfileScreen() {
	const { t } = useTranslation();
	const resource = combineResources({ profile: useProfile(), supplies: useSupplies() });

	return (
		<TabScreen title={t('common.tabs.profile')}>
			<ResourceView resource={resource} skeleton={<ProfileSummarySkeleton />}>
				{({ profile, supplies }) => (
					<>
						<ProfileSummary profile={profile} />
						{supplies.length > 0 && <SuppliesSection supplies={supplies} />}
					</>
				)}
			</ResourceView>
			<NotificationSettings />
			<PreferencesSection />
			<AccountSection signInEmail={resource.data?.profile.signInEmail} />
			{resource.data && (
				<DeletionSection requestedAt={resource.data.profile.deletionRequestedAt} />
			)}
			<Text variant="caption" color="muted" className="pt-2 text-center">
				{t('profile.version', { version: Constants.expoConfig?.version })}
			</Text>
		</TabScreen>
	);
}
