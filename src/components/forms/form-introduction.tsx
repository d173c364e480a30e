import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { IconCircle } from '@/src/components/ui/icon';
import { Text } from '@/src/components/ui/text';

export function FormIntroduction({ icon, message }: { icon: LucideIcon; message: string }) {
	return (
		<View className="flex-row items-center gap-3 pb-1">
			<IconCircle icon={icon} size={48} />
			<Text color="muted" className="flex-1">
				{message}
			</Text>
		</View>
	);
}
