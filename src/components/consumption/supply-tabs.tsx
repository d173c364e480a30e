import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Supply } from '@/src/api/generated';
import { COMMODITY_ICONS, CommodityIcon } from '@/src/components/supplies/commodity-icon';
import { Badge } from '@/src/components/ui/badge';
import { PickerChip } from '@/src/components/ui/chip';
import { OptionSheet } from '@/src/components/ui/option-sheet';
import { SegmentedControl } from '@/src/components/ui/segmented-control';
import { Text } from '@/src/components/ui/text';
import { COMMODITIES, formatPointCode, UNITS } from '@/src/domain/sites';
import { useSupplyStatusLabel } from '@/src/hooks/use-supply-status-label';

type SupplyTabsProps = {
	/** The supplies of one site, active first. */
	supplies: readonly Supply[];
	selectedSupply: Supply;
	onSelect: (supplyId: string) => void;
};

/** Selects a commodity, then one of its supplies when the site has several. */
export function SupplyTabs({ supplies, selectedSupply, onSelect }: SupplyTabsProps) {
	const { t } = useTranslation();
	const describeStatus = useSupplyStatusLabel();
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	const { commodity: selectedCommodity } = selectedSupply;
	const siblings = supplies.filter((supply) => supply.commodity === selectedCommodity);
	const isClosed = selectedSupply.status === 'closed';
	const segments = COMMODITIES.flatMap((commodity) => {
		const supply =
			commodity === selectedCommodity
				? selectedSupply
				: supplies.find((candidate) => candidate.commodity === commodity);
		if (supply === undefined) return [];

		return {
			value: supply.id,
			label: `${t(`common.commodity.${commodity}`)} · ${UNITS[commodity]}`,
			icon: COMMODITY_ICONS[commodity],
			selectedIconColor: commodity,
		};
	});

	return (
		<>
			{segments.length > 1 ? (
				<SegmentedControl
					label={t('consumption.commodityTabs')}
					segments={segments}
					value={selectedSupply.id}
					onChange={onSelect}
				/>
			) : (
				<View className="flex-row items-center gap-2">
					<CommodityIcon commodity={selectedCommodity} size={32} />
					<Text role="heading" aria-level={2} variant="heading" className="shrink">
						{segments[0]?.label}
					</Text>
				</View>
			)}
			{(siblings.length > 1 || isClosed) && (
				<View className="flex-row flex-wrap items-center gap-2">
					{siblings.length > 1 && (
						<PickerChip
							name={t('consumption.supplyPicker.name')}
							label={t('consumption.supplyPicker.label', {
								pointCode: formatPointCode(selectedSupply),
								position: siblings.indexOf(selectedSupply) + 1,
								total: siblings.length,
							})}
							onPress={() => setIsPickerOpen(true)}
						/>
					)}
					{isClosed && <Badge label={describeStatus(selectedSupply)} />}
				</View>
			)}
			<OptionSheet
				title={t('consumption.supplyPicker.name')}
				isOpen={isPickerOpen}
				options={siblings.map((supply) => ({
					value: supply.id,
					label: formatPointCode(supply),
					description: `${supply.tariffName} · ${describeStatus(supply)}`,
				}))}
				value={selectedSupply.id}
				onChange={onSelect}
				onClose={() => setIsPickerOpen(false)}
			/>
		</>
	);
}
