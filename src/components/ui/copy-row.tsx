import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showToast } from '@/src/store/toast-store';

import { IconButton } from './button';
import { Text } from './text';

type CopyRowProps = {
	label: string;
	value: string;
	/** The clipboard text, when `value` is formatted for reading. */
	clipboardText?: string;
};

export function CopyRow({ label, value, clipboardText = value }: CopyRowProps) {
	const { t } = useTranslation();

	async function copyValue() {
		await setStringAsync(clipboardText);
		showToast(t('common.copied'));
	}

	return (
		<View className="flex-row items-center gap-2 py-2.5 pl-4 pr-2">
			<View accessible className="flex-1">
				<Text variant="caption" color="muted">
					{label}
				</Text>
				<Text weight="medium">{value}</Text>
			</View>
			<IconButton
				icon={Copy}
				color="accent"
				label={t('common.copy', { label })}
				onPress={copyValue}
			/>
		</View>
	);
}
