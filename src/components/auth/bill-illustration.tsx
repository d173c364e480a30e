import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/src/components/ui/text';
import { SPARK_PATH } from '@/src/theme/brand';
import { useColors } from '@/src/theme/theme-context';

/** The head of a paper bill with its customer code marked. As a picture, its text does not scale. */
export function BillIllustration() {
	const { t } = useTranslation();
	const colors = useColors();

	return (
		<View
			accessible
			role="img"
			aria-label={t('auth.register.billHint')}
			className="items-center overflow-hidden rounded-card bg-subtle px-4 pt-4"
		>
			<View className="w-full max-w-[300px] gap-3 rounded-t-xl border border-b-0 border-border bg-surface p-3">
				<View className="flex-row justify-between gap-3">
					<View className="flex-1 gap-1.5">
						<View className="flex-row items-center gap-1 pb-1">
							<Svg width={16} height={16} viewBox="-50 -50 100 100">
								<Path d={SPARK_PATH} fill={colors.accent} />
							</Svg>
							<Text weight="bold" allowFontScaling={false}>
								Favilla
							</Text>
						</View>
						<View className="h-1.5 w-4/5 rounded-full bg-border" />
						<View className="h-1.5 w-3/5 rounded-full bg-border" />
					</View>
					<View className="justify-center rounded-[10px] border-2 border-accent bg-accent-soft px-2.5 py-1">
						<Text variant="footnote" color="accent" allowFontScaling={false}>
							{t('auth.register.customerCode')}
						</Text>
						<Text weight="bold" allowFontScaling={false}>
							12345678
						</Text>
					</View>
				</View>
				<View className="-mb-5 flex-row gap-2">
					<View className="h-11 flex-1 gap-1.5 rounded-lg bg-electricity-soft p-2.5">
						<View className="h-1.5 w-2/5 rounded-full bg-electricity-fill opacity-50" />
						<View className="h-1.5 w-3/4 rounded-full bg-electricity-fill opacity-25" />
					</View>
					<View className="h-11 flex-1 gap-1.5 rounded-lg bg-gas-soft p-2.5">
						<View className="h-1.5 w-2/5 rounded-full bg-gas-fill opacity-50" />
						<View className="h-1.5 w-3/4 rounded-full bg-gas-fill opacity-25" />
					</View>
				</View>
			</View>
		</View>
	);
}
