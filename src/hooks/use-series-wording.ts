import { useTranslation } from 'react-i18next';

import type { SeriesUnit } from '@/src/domain/consumption-series';
import type { Figure } from '@/src/domain/consumption-statistics';

import { useFormatters } from './use-language';

/** Returns the formatters and labels for the values of a series in `unit`. */
export function useSeriesWording(unit: SeriesUnit) {
	const { t } = useTranslation();
	const { formatMoney, formatQuantity } = useFormatters();
	const measure = unit === 'EUR' ? 'cost' : 'usage';

	/** "199 kWh" or "€65.70" */
	function formatValue(value: number): string {
		return unit === 'EUR' ? formatMoney(value) : `${formatQuantity(value)} ${unit}`;
	}

	/** Appends " · est." to a `text` that rests on an estimate. */
	function markEstimate(text: string, isEstimated: boolean): string {
		return isEstimated ? `${text} · ${t('common.estimated')}` : text;
	}

	return {
		formatValue,
		markEstimate,
		formatFigure: (figure: Figure): string =>
			markEstimate(formatValue(figure.value), figure.isEstimated),
		missingLabel: t(`consumption.missing.${measure}`),
		partialLabel: t(`consumption.partial.${measure}`),
	};
}
