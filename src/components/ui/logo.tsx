import { LinearGradient } from 'expo-linear-gradient';
import Svg, { Path } from 'react-native-svg';

import { BRAND_GRADIENT, BRAND_SPARK_COLOR, SPARK_PATH } from '@/src/theme/brand';

export function Logo() {
	return (
		<LinearGradient
			aria-hidden
			colors={BRAND_GRADIENT}
			start={{ x: 0, y: 0 }}
			end={{ x: 1, y: 1 }}
			style={{
				width: 68,
				height: 68,
				borderRadius: 20,
				alignItems: 'center',
				justifyContent: 'center',
			}}
		>
			<Svg width={42} height={42} viewBox="-50 -50 100 100">
				<Path d={SPARK_PATH} fill={BRAND_SPARK_COLOR} />
			</Svg>
		</LinearGradient>
	);
}
