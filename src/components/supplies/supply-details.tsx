import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';

import type { SelfReading, Supply } from '@/src/api/generated';
import { RowGroup } from '@/src/components/ui/card';
import { CopyRow } from '@/src/components/ui/copy-row';
import { IconCircle } from '@/src/components/ui/icon';
import { Notice } from '@/src/components/ui/notice';
import { PressableRow, ValueRow } from '@/src/components/ui/row';
import { getPriceTerms } from '@/src/domain/price-terms';
import { findCurrentSelfReading, getSelfReadingWindow } from '@/src/domain/self-reading';
import { POINT_CODE_NAMES } from '@/src/domain/sites';
import { useFormatters } from '@/src/hooks/use-language';
import { useToday } from '@/src/hooks/use-today';

import { FaultSection } from './fault-section';

type SupplyDetailsProps = { supply: Supply; selfReadings: SelfReading[] };

function SupplyLinks({ supply, selfReadings }: SupplyDetailsProps) {
	const { t } = useTranslation();
	const { formatDay } = useFormatters();
	const today = useToday();
	const readingWindow = getSelfReadingWindow(supply, today);
	const isSent = findCurrentSelfReading(supply, selfReadings) !== undefined;
	const selfReadingStatus = readingWindow
		? t(`supplies.selfReading.status.${isSent ? 'sent' : readingWindow.state}`, {
				from: formatDay(readingWindow.from, today),
				to: formatDay(readingWindow.to, today),
			})
		: undefined;

	return (
		<RowGroup>
			{(readingWindow !== null || selfReadings.length > 0) && (
				<PressableRow
					leading={<IconCircle icon={Gauge} />}
					title={t('supplies.selfReading.title')}
					subtitle={selfReadingStatus}
					onPress={() => router.navigate(`/supplies/${supply.id}/self-reading`)}
				/>
			)}
			<PressableRow
				leading={<IconCircle icon={ChartColumn} />}
				title={t('supplies.detail.seeConsumption')}
				onPress={() => router.dismissTo(`/consumption?supplyId=${supply.id}`)}
			/>
		</RowGroup>
	);
}

export function SupplyDetails({ supply, selfReadings }: SupplyDetailsProps) {
	const { t } = useTranslation();
	const { formatDate } = useFormatters();
	const priceTerms = getPriceTerms(supply, useToday());

	return (
		<>
			{priceTerms?.state === 'ending' && (
				<Notice
					icon={CalendarClock}
					tone="warning"
					title={t('supplies.detail.priceEnding.title', {
						date: formatDate(priceTerms.endDate),
					})}
					message={t('supplies.detail.priceEnding.message')}
				/>
			)}
			<RowGroup>
				<CopyRow label={POINT_CODE_NAMES[supply.commodity]} value={supply.pointCode} />
				<ValueRow
					label={t('supplies.detail.status')}
					value={t(`common.supplyStatus.${supply.status}`)}
				/>
				<ValueRow label={t('supplies.detail.tariff')} value={supply.tariffName} />
				{priceTerms && (
					<ValueRow
						label={t(
							priceTerms.state === 'ended'
								? 'supplies.detail.priceEnded'
								: 'supplies.detail.priceEnds'
						)}
						value={formatDate(priceTerms.endDate)}
					/>
				)}
				<ValueRow
					label={t('supplies.detail.startDate')}
					value={formatDate(supply.startDate)}
				/>
				{supply.endDate !== null && (
					<ValueRow
						label={t('supplies.detail.endDate')}
						value={formatDate(supply.endDate)}
					/>
				)}
			</RowGroup>
			<SupplyLinks supply={supply} selfReadings={selfReadings} />
			{supply.faultPhone !== null && (
				<FaultSection commodity={supply.commodity} phone={supply.faultPhone} />
			)}
		</>
	);
}
