import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useColors } from '@/src/theme/theme-context';
import { type Tone, tones } from '@/src/theme/tones';

import { Icon } from './icon';
import { Text } from './text';

type BadgeProps = { label: string; icon?: LucideIcon; tone?: Tone };

export function Badge({ label, icon, tone = 'neutral' }: BadgeProps) {
	const colors = useColors();
	const { foreground, background } = tones[tone];

	return (
		<View
			className="shrink flex-row items-center gap-1 rounded-full px-2 py-[3px]"
			style={{ backgroundColor: colors[background] }}
		>
			{icon && <Icon icon={icon} color={foreground} size={13} />}
			<Text variant="footnote" color={foreground} className="shrink">
				{label}
			</Text>
		</View>
	);
}
