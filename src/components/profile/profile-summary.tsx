import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import IdCard from 'lucide-react-native/icons/id-card';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Profile } from '@/src/api/generated';
import { RowGroup } from '@/src/components/ui/card';
import { Icon } from '@/src/components/ui/icon';
import { PressableRow } from '@/src/components/ui/row';
import { SkeletonBlock, SkeletonRows } from '@/src/components/ui/skeleton';
import { Text } from '@/src/components/ui/text';
import { getDisplayName, getInitials } from '@/src/domain/profile';

/** The customer's name and code, and the links to the forms of their details. */
export function ProfileSummary({ profile }: { profile: Profile }) {
	const { t } = useTranslation();
	const displayName = getDisplayName(profile);

	return (
		<>
			<View className="flex-row items-center gap-3">
				<View
					aria-hidden
					className="h-14 w-14 items-center justify-center rounded-full bg-accent-soft"
				>
					<Text variant="subtitle" color="accent" allowFontScaling={false}>
						{getInitials(displayName)}
					</Text>
				</View>
				<View className="flex-1">
					<Text variant="heading">{displayName}</Text>
					<Text selectable variant="caption" color="muted">
						{t('profile.customerCode', { code: profile.customerCode })}
					</Text>
				</View>
			</View>
			<RowGroup>
				<PressableRow
					leading={<Icon icon={IdCard} />}
					title={t('profile.personal.title')}
					subtitle={profile.taxCode}
					onPress={() => router.navigate('/profile/personal')}
				/>
				{profile.type === 'business' && (
					<PressableRow
						leading={<Icon icon={Building} />}
						title={t('profile.company.title')}
						subtitle={`${t('profile.company.vatNumber')} ${profile.vatNumber}`}
						onPress={() => router.navigate('/profile/company')}
					/>
				)}
				<PressableRow
					leading={<Icon icon={Phone} />}
					title={t('profile.contact.title')}
					subtitle={profile.phone}
					onPress={() => router.navigate('/profile/contact')}
				/>
			</RowGroup>
		</>
	);
}

export function ProfileSummarySkeleton() {
	return (
		<>
			<View className="flex-row items-center gap-3">
				<SkeletonBlock className="h-14 w-14 rounded-full" />
				<View className="flex-1 gap-2">
					<SkeletonBlock className="h-4 w-1/2 rounded-full" />
					<SkeletonBlock className="h-3 w-3/5 rounded-full" />
				</View>
			</View>
			<SkeletonRows rowCount={2} />
			<SkeletonBlock className="ml-1 h-3 w-24 rounded-full" />
			<SkeletonRows rowCount={2} />
		</>
	);
}
