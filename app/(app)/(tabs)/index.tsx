import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/src/components/layout/screens';
import { SiteSwitcher } from '@/src/components/supplies/site-switcher';

export default function HomeScreen() {
	const { t } = useTranslation();

	return <TabScreen title={t('common.tabs.home')} action={<SiteSwitcher />} />;
}
