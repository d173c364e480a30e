import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

type EmptyStateProps = {
	icon: LucideIcon;
	title: string;
	message: string;
	action?: { label: string; onPress: () => unknown; isBusy?: boolean };
};

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
	return (
		<View className="grow items-center justify-center gap-2 px-6 pb-16 pt-8">
			<View className="mb-3 rounded-full bg-subtle p-5">
				<View className="rounded-full bg-surface p-6">
					<Icon icon={icon} color="accent" size={38} />
				</View>
			</View>
			<Text role="heading" aria-level={2} variant="subtitle" className="text-center">
				{title}
			</Text>
			<Text color="muted" className="text-center">
				{message}
			</Text>
			{action && <Button {...action} variant="secondary" className="mt-4" />}
		</View>
	);
}
