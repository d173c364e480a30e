import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import type { Supply } from '@/src/api/generated';
import { Text } from '@/src/components/ui/text';
import { formatPointCode, UNITS } from '@/src/domain/sites';
import { METER_WHEEL_GRADIENT } from '@/src/theme/brand';

/** The wheel count of a meter whose digits the back office has not published. */
const DEFAULT_WHEEL_COUNT = 5;
const MAX_LARGE_WHEEL_COUNT = 6;

type MeterRegisterProps = {
	supply: Supply;
	digits: string;
	state?: 'idle' | 'focused' | 'invalid';
};

const BORDER_CLASS_NAMES = {
	idle: 'border-outline',
	focused: 'border-accent',
	invalid: 'border-danger',
};

/** Draws `digits` right-aligned after dimmed zeros, so that typing the leading zeros is optional. */
export function MeterRegister({ supply, digits, state = 'idle' }: MeterRegisterProps) {
	const wheelCount = Math.max(supply.meterDigits ?? DEFAULT_WHEEL_COUNT, digits.length);
	const paddingCount = wheelCount - digits.length;

	return (
		<View
			aria-hidden
			pointerEvents="none"
			className={clsx(
				'gap-2.5 rounded-card border-2 bg-subtle p-3',
				BORDER_CLASS_NAMES[state]
			)}
		>
			<View className="flex-row items-end justify-center gap-[3px]">
				{Array.from(digits.padStart(wheelCount, '0'), (digit, index) => (
					<LinearGradient
						key={index}
						colors={METER_WHEEL_GRADIENT}
						style={{
							flex: 1,
							maxWidth: 52,
							height: 68,
							borderRadius: 6,
							alignItems: 'center',
							justifyContent: 'center',
						}}
					>
						<Text
							variant={wheelCount > MAX_LARGE_WHEEL_COUNT ? 'subtitle' : 'title'}
							color="onBrand"
							maxFontSizeMultiplier={1.2}
							style={{ opacity: index < paddingCount ? 0.5 : 1 }}
						>
							{digit}
						</Text>
					</LinearGradient>
				))}
				<Text variant="title" color="muted" maxFontSizeMultiplier={1}>
					,
				</Text>
				<View className="h-[68px] w-7 rounded-md border border-dashed border-outline" />
			</View>
			<View className="flex-row flex-wrap justify-between gap-x-3 px-1">
				<Text variant="footnote" color="muted">
					{formatPointCode(supply)}
				</Text>
				<Text variant="footnote" color="muted">
					{UNITS[supply.commodity]}
				</Text>
			</View>
		</View>
	);
}
