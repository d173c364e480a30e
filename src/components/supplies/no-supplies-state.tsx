import PlugZap from 'lucide-react-native/icons/plug-zap';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/src/components/ui/empty-state';

export function NoSuppliesState() {
	const { t } = useTranslation();

	return (
		<EmptyState
			icon={PlugZap}
			title={t('home.noSupplies.title')}
			message={t('home.noSupplies.message')}
		/>
	);
}
