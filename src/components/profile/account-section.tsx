import { router } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { signOut } from '@/src/api/session';
import { RowGroup } from '@/src/components/ui/card';
import { ConfirmDialog } from '@/src/components/ui/dialog';
import { Icon } from '@/src/components/ui/icon';
import { PressableRow } from '@/src/components/ui/row';
import { Section } from '@/src/components/ui/section';
import { useServices } from '@/src/services/services-context';

export function AccountSection({ signInEmail }: { signInEmail: string | undefined }) {
	const { t } = useTranslation();
	const services = useServices();
	const [isSignOutOpen, setIsSignOutOpen] = useState(false);

	return (
		<Section title={t('profile.account')}>
			<RowGroup>
				<PressableRow
					leading={<Icon icon={AtSign} />}
					title={t('profile.signInEmail.title')}
					subtitle={signInEmail}
					onPress={() => router.navigate('/profile/email')}
				/>
				<PressableRow
					leading={<Icon icon={KeyRound} />}
					title={t('profile.password.title')}
					onPress={() => router.navigate('/profile/password')}
				/>
				<PressableRow
					leading={<Icon icon={LogOut} />}
					title={t('profile.signOut.action')}
					trailing={null}
					onPress={() => setIsSignOutOpen(true)}
				/>
			</RowGroup>
			<ConfirmDialog
				isOpen={isSignOutOpen}
				icon={LogOut}
				title={t('profile.signOut.title')}
				message={t('profile.signOut.message')}
				confirmLabel={t('profile.signOut.action')}
				onConfirm={() => signOut(services)}
				onCancel={() => setIsSignOutOpen(false)}
			/>
		</Section>
	);
}
