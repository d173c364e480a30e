import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PullToRefresh } from '@/src/components/layout/pull-to-refresh';
import { GroupedCell } from '@/src/components/ui/card';
import { SectionHeader } from '@/src/components/ui/section';
import type { BillFilters, BillWithSupply } from '@/src/domain/bill-filters';
import type { BillSection } from '@/src/domain/bill-sections';
import { useFormatters } from '@/src/hooks/use-language';

import { BillRow } from './bill-row';

/** Half of the default: a filter change renders every row within this distance of the viewport. */
const DRAW_DISTANCE = 125;

type ListItem =
	| { type: 'header'; key: string; section: BillSection }
	| { type: 'bill'; key: string; entry: BillWithSupply; isFirst: boolean; isLast: boolean };

function flattenSection(section: BillSection): ListItem[] {
	const rows = section.entries.map((entry, index): ListItem => ({
		type: 'bill',
		key: entry.bill.id,
		entry,
		isFirst: index === 0,
		isLast: index === section.entries.length - 1,
	}));
	return [{ type: 'header', key: `section-${section.year}`, section }, ...rows];
}

function BillSectionHeader({ section: { year, totalCents } }: { section: BillSection }) {
	const { t } = useTranslation();
	const { formatMoney } = useFormatters();

	return (
		<View className="pt-2">
			<SectionHeader
				title={year === null ? t('bills.toPay') : String(year)}
				detail={totalCents === null ? undefined : formatMoney(totalCents)}
			/>
		</View>
	);
}

type BillListProps = {
	sections: BillSection[];
	/** A change scrolls the list to its top. */
	filters: BillFilters;
	isStreetShown: boolean;
	header: ReactElement;
	emptyState: ReactElement | null;
	footer: ReactElement;
};

export function BillList({
	sections,
	filters,
	isStreetShown,
	header,
	emptyState,
	footer,
}: BillListProps) {
	const listRef = useRef<FlashListRef<ListItem>>(null);

	useScrollToTop(listRef);
	useEffect(() => listRef.current?.scrollToTop(), [filters]);

	function renderItem({ item }: { item: ListItem }) {
		return item.type === 'header' ? (
			<BillSectionHeader section={item.section} />
		) : (
			<GroupedCell isFirst={item.isFirst} isLast={item.isLast}>
				<BillRow {...item.entry} isStreetShown={isStreetShown} />
			</GroupedCell>
		);
	}

	return (
		<FlashList
			ref={listRef}
			data={sections.flatMap(flattenSection)}
			renderItem={renderItem}
			keyExtractor={(item) => item.key}
			drawDistance={DRAW_DISTANCE}
			getItemType={(item) => item.type}
			maintainVisibleContentPosition={{ disabled: true }}
			refreshControl={<PullToRefresh />}
			contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
			ListHeaderComponent={header}
			ListEmptyComponent={emptyState}
			ListFooterComponent={footer}
		/>
	);
}
