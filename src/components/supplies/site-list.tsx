import { clsx } from 'clsx';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Supply } from '@/src/api/generated';
import { Badge } from '@/src/components/ui/badge';
import { Icon } from '@/src/components/ui/icon';
import { Text } from '@/src/components/ui/text';
import { TextField } from '@/src/components/ui/text-field';
import {
	formatPointCode,
	getLocality,
	getStreet,
	searchSites,
	type Site,
} from '@/src/domain/sites';

import { CommodityIcon } from './commodity-icon';

const MIN_SEARCHABLE_SITE_COUNT = 6;

function SupplyPoint({ supply }: { supply: Supply }) {
	const { t } = useTranslation();

	return (
		<View className="flex-row flex-wrap items-center gap-2">
			<CommodityIcon commodity={supply.commodity} size={28} />
			<Text variant="caption" className="shrink">
				{formatPointCode(supply)}
			</Text>
			{supply.status === 'closed' && <Badge label={t('common.supplyStatus.closed')} />}
		</View>
	);
}

type SiteOptionProps = { site: Site; isSelected: boolean; onPress: () => void };

function SiteOption({ site, isSelected, onPress }: SiteOptionProps) {
	const locality = getLocality(site.address);

	return (
		<Pressable
			role="radio"
			aria-checked={isSelected}
			onPress={onPress}
			className={clsx(
				'gap-2 rounded-card border bg-surface p-4 active:opacity-70',
				isSelected ? 'border-accent' : 'border-border'
			)}
		>
			<View className="flex-row gap-3 pb-1">
				<View className="flex-1">
					<Text variant="heading">{getStreet(site.address)}</Text>
					{locality !== undefined && (
						<Text variant="caption" color="muted">
							{locality}
						</Text>
					)}
				</View>
				<Icon
					icon={isSelected ? CircleCheck : Circle}
					color={isSelected ? 'accent' : 'outline'}
					size={22}
				/>
			</View>
			{site.supplies.map((supply) => (
				<SupplyPoint key={supply.id} supply={supply} />
			))}
		</Pressable>
	);
}

type SiteListProps = { sites: Site[]; selectedSiteId: string; onSelect: (site: Site) => void };

export function SiteList({ sites, selectedSiteId, onSelect }: SiteListProps) {
	const { t } = useTranslation();
	const [query, setQuery] = useState('');
	const matchingSites = searchSites(sites, query);

	return (
		<>
			{sites.length >= MIN_SEARCHABLE_SITE_COUNT && (
				<TextField
					label={t('supplies.switcher.search')}
					placeholder={t('supplies.switcher.searchPlaceholder')}
					value={query}
					onChangeText={setQuery}
					autoCorrect={false}
					autoCapitalize="none"
					enterKeyHint="search"
				/>
			)}
			{matchingSites.map((site) => (
				<SiteOption
					key={site.id}
					site={site}
					isSelected={site.id === selectedSiteId}
					onPress={() => onSelect(site)}
				/>
			))}
			{matchingSites.length === 0 && (
				<Text role="status" color="muted" className="py-8 text-center">
					{t('supplies.switcher.noMatch', { query: query.trim() })}
				</Text>
			)}
		</>
	);
}
