import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Commodity } from '@/src/api/generated';
import { COMMODITY_ICONS } from '@/src/components/supplies/commodity-icon';
import { PickerChip } from '@/src/components/ui/chip';
import { type Option, OptionSheet } from '@/src/components/ui/option-sheet';
import { type Segment, SegmentedControl } from '@/src/components/ui/segmented-control';
import { ACTIVE_SUPPLIES, type BillFilters, STATUS_FILTERS } from '@/src/domain/bill-filters';
import { COMMODITIES, getLocality, getStreet, type Site } from '@/src/domain/sites';

type FilterPickerProps<Value> = {
	name: string;
	/** The label of the null value. */
	anyLabel: string;
	options: Option<Value>[];
	value: Value | null;
	onChange: (value: Value | null) => void;
};

function FilterPicker<Value extends string | number>({
	name,
	anyLabel,
	options,
	value,
	onChange,
}: FilterPickerProps<Value>) {
	const [isOpen, setIsOpen] = useState(false);

	return (
		<>
			<PickerChip
				name={name}
				label={options.find((option) => option.value === value)?.label ?? anyLabel}
				isHighlighted={value !== null}
				onPress={() => setIsOpen(true)}
			/>
			<OptionSheet
				title={name}
				isOpen={isOpen}
				options={[{ value: null, label: anyLabel }, ...options]}
				value={value}
				onChange={onChange}
				onClose={() => setIsOpen(false)}
			/>
		</>
	);
}

type BillFilterBarProps = {
	filters: BillFilters;
	years: number[];
	sites: Site[];
	onChange: (filters: BillFilters) => void;
};

export function BillFilterBar({ filters, years, sites, onChange }: BillFilterBarProps) {
	const { t } = useTranslation();

	const segments: Segment<Commodity | 'all'>[] = [
		{ value: 'all', label: t('bills.filters.allCommodities') },
		...COMMODITIES.map((commodity) => ({
			value: commodity,
			label: t(`common.commodity.${commodity}`),
			icon: COMMODITY_ICONS[commodity],
			selectedIconColor: commodity,
		})),
	];
	const statusOptions = STATUS_FILTERS.map((status) => ({
		value: status,
		label: t(`common.billStatus.${status}`),
		description: status === 'unpaid' ? t('bills.filters.unpaidHint') : undefined,
	}));
	const siteOptions = [
		{ value: ACTIVE_SUPPLIES, label: t('bills.filters.activeSupplies') },
		...sites.map((site) => ({
			value: site.id,
			label: getStreet(site.address),
			description: site.isActive ? getLocality(site.address) : t('bills.closedSupply'),
		})),
	];

	return (
		<View className="gap-3 pb-1">
			<View className="px-4">
				<SegmentedControl
					label={t('bills.filters.commodity')}
					segments={segments}
					value={filters.commodity ?? 'all'}
					onChange={(value) =>
						onChange({ ...filters, commodity: value === 'all' ? null : value })
					}
				/>
			</View>
			<ScrollView
				horizontal
				showsHorizontalScrollIndicator={false}
				contentContainerStyle={{ gap: 8, paddingHorizontal: 16 }}
			>
				<FilterPicker
					name={t('bills.filters.status')}
					anyLabel={t('bills.filters.anyStatus')}
					options={statusOptions}
					value={filters.status}
					onChange={(status) => onChange({ ...filters, status })}
				/>
				<FilterPicker
					name={t('bills.filters.year')}
					anyLabel={t('bills.filters.anyYear')}
					options={years.map((year) => ({ value: year, label: String(year) }))}
					value={filters.year}
					onChange={(year) => onChange({ ...filters, year })}
				/>
				<FilterPicker
					name={t('bills.filters.supply')}
					anyLabel={t('bills.filters.allSupplies')}
					options={siteOptions}
					value={filters.site}
					onChange={(site) => onChange({ ...filters, site })}
				/>
			</ScrollView>
		</View>
	);
}
