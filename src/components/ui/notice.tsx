import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';

import { useAnnouncement } from '@/src/hooks/use-announcement';
import { useColors } from '@/src/theme/theme-context';
import { type Tone, tones } from '@/src/theme/tones';

import { Icon } from './icon';
import { Text } from './text';

type NoticeProps = {
	icon: LucideIcon;
	message: string;
	title?: string;
	tone?: Tone;
	action?: { label: string; onPress: () => unknown };
	/** Makes screen readers read the message when it appears. */
	isAlert?: boolean;
};

export function Notice({
	icon,
	message,
	title,
	tone = 'neutral',
	action,
	isAlert = false,
}: NoticeProps) {
	const colors = useColors();
	const { foreground, background } = tones[tone];
	useAnnouncement(isAlert ? message : null);

	return (
		<View
			role={isAlert ? 'alert' : undefined}
			className="flex-row gap-3 rounded-button px-4 py-3"
			style={{ backgroundColor: colors[background] }}
		>
			<Icon icon={icon} color={foreground} />
			<View className="flex-1 gap-0.5">
				{title !== undefined && (
					<Text weight="semibold" color={foreground}>
						{title}
					</Text>
				)}
				<Text variant="caption" className="pt-px">
					{message}
				</Text>
				{action && (
					<Pressable
						role="button"
						onPress={() => action.onPress()}
						className="-mb-3 -mt-1 min-h-11 justify-center self-start py-2.5 active:opacity-70"
					>
						<Text weight="semibold" color={foreground}>
							{action.label}
						</Text>
					</Pressable>
				)}
			</View>
		</View>
	);
}
