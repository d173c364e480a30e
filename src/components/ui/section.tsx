import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text } from './text';

type SectionHeaderProps = { title: string; detail?: string };

export function SectionHeader({ title, detail }: SectionHeaderProps) {
	return (
		<View className="flex-row flex-wrap items-end justify-between gap-x-3 px-1 pb-2 pt-2">
			<Text role="heading" aria-level={2} variant="label" color="muted" className="shrink">
				{title}
			</Text>
			{detail !== undefined && (
				<Text variant="footnote" weight="semibold" color="muted">
					{detail}
				</Text>
			)}
		</View>
	);
}

export function Section({ children, ...header }: PropsWithChildren<SectionHeaderProps>) {
	return (
		<View>
			<SectionHeader {...header} />
			<View className="gap-3">{children}</View>
		</View>
	);
}
