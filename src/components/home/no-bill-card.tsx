import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/card';
import { Text } from '@/src/components/ui/text';
import { BRAND_GRADIENT } from '@/src/theme/brand';

/** Takes the position of the latest bill when the phone holds none for the site. */
export function NoBillCard({ isFirstBillExpected }: { isFirstBillExpected: boolean }) {
	const { t } = useTranslation();
	const wording = isFirstBillExpected ? 'firstBill' : 'noRecentBill';

	return (
		<Card accessible>
			<LinearGradient colors={BRAND_GRADIENT} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }}>
				<View className="gap-1 px-[18px] py-5">
					<Text variant="label" color="onBrandMuted" className="pb-3">
						{t('bills.latest')}
					</Text>
					<Text variant="title" color="onBrand">
						{t(`home.${wording}.title`)}
					</Text>
					<Text color="onBrandMuted">{t(`home.${wording}.message`)}</Text>
				</View>
			</LinearGradient>
		</Card>
	);
}
