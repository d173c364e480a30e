import { View } from 'react-native';

import type { ColorName } from '@/src/theme/colors';
import { useColors } from '@/src/theme/theme-context';

type ProportionBarProps = { segments: readonly { weight: number; color: ColorName }[] };

/** A decorative bar divided by weight. The adjacent text must give the values. */
export function ProportionBar({ segments }: ProportionBarProps) {
	const colors = useColors();

	return (
		<View aria-hidden className="h-4 flex-row gap-0.5 overflow-hidden rounded-full">
			{segments
				.filter(({ weight }) => weight > 0)
				.map(({ weight, color }, index) => (
					<View
						key={index}
						className="min-w-[3px]"
						style={{ flex: weight, backgroundColor: colors[color] }}
					/>
				))}
		</View>
	);
}
