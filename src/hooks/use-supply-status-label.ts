import { useTranslation } from 'react-i18next';

import type { Supply } from '@/src/api/generated';

import { useFormatters } from './use-language';

/** Returns a function that words a supply's status: "Active", or "Closed on 12 Dec 2026". */
export function useSupplyStatusLabel(): (supply: Supply) => string {
	const { t } = useTranslation();
	const { formatDate } = useFormatters();

	return ({ status, endDate }) =>
		status === 'closed' && endDate !== null
			? t('consumption.closedOn', { date: formatDate(endDate) })
			: t(`common.supplyStatus.${status}`);
}
