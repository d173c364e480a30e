import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/src/components/layout/screens';

export default function BillsScreen() {
	const { t } = useTranslation();

	return <TabScreen title={t('common.tabs.bills')} />;
}
