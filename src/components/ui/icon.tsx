import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorName } from '@/src/theme/colors';
import { useColors } from '@/src/theme/theme-context';
import { type Tone, tones } from '@/src/theme/tones';

type IconProps = { icon: LucideIcon; color?: ColorName; size?: number };

/** A decorative icon: screen readers skip it, so the adjacent text must carry the meaning. */
export function Icon({ icon: Glyph, color = 'muted', size = 20 }: IconProps) {
	const colors = useColors();

	return (
		<View aria-hidden>
			<Glyph color={colors[color]} size={size} />
		</View>
	);
}

type IconCircleProps = { icon: LucideIcon; tone?: Tone; size?: number };

export function IconCircle({ icon, tone = 'accent', size = 40 }: IconCircleProps) {
	const colors = useColors();
	const { foreground, background } = tones[tone];

	return (
		<View
			className="items-center justify-center rounded-full"
			style={{ width: size, height: size, backgroundColor: colors[background] }}
		>
			<Icon icon={icon} color={foreground} size={size / 2} />
		</View>
	);
}
