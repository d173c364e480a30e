import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/src/components/ui/empty-state';

export default function NotFoundScreen() {
	const { t } = useTranslation();

	return (
		<EmptyState
			icon={Compass}
			title={t('common.notFound.title')}
			message={t('common.notFound.message')}
			action={{ label: t('common.notFound.action'), onPress: () => router.replace('/') }}
		/>
	);
}
