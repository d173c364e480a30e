import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/src/components/ui/text';
import { BRAND_GRADIENT } from '@/src/theme/brand';

/** The gradient at the top of Home. Its children use the `onBrand` colours. */
export function LatestBillHeader({ badge, children }: PropsWithChildren<{ badge?: ReactNode }>) {
	const { t } = useTranslation();

	return (
		<LinearGradient colors={BRAND_GRADIENT} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }}>
			<View className="px-[18px] py-4">
				<View className="mb-2 min-h-[22px] flex-row flex-wrap items-center justify-between gap-2">
					<Text variant="label" color="onBrandMuted">
						{t('bills.latest')}
					</Text>
					{badge}
				</View>
				{children}
			</View>
		</LinearGradient>
	);
}
