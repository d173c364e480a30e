import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/src/components/ui/text';
import type { ColorName } from '@/src/theme/colors';

type ReceiptRowProps = {
	title: string;
	description: string;
	amount: string;
	amountColor: ColorName;
	marker?: ReactNode;
};

/** A named amount, with its description at full width below. */
export function ReceiptRow({ title, description, amount, amountColor, marker }: ReceiptRowProps) {
	return (
		<View accessible className="gap-0.5 px-4 py-3">
			<View className="flex-row flex-wrap items-center justify-between gap-x-3">
				<View className="shrink flex-row items-center gap-2">
					{marker}
					<Text weight="medium" className="shrink">
						{title}
					</Text>
				</View>
				<Text weight="semibold" color={amountColor}>
					{amount}
				</Text>
			</View>
			<Text variant="caption" color="muted">
				{description}
			</Text>
		</View>
	);
}
