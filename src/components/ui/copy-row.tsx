import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showToast } from '@/src/store/toast-store';

import { IconButton } from './button';
import { Text } from './text';

const CHECK_MARK_DURATION_MS = 2000;

type CopyRowProps = {
	label: string;
	value: string;
	/** The clipboard text, when `value` is formatted for reading. */
	clipboardText?: string;
};

export function CopyRow({ label, value, clipboardText = value }: CopyRowProps) {
	const { t } = useTranslation();
	// A sheet covers the toast, so the button confirms as well.
	const [isCopied, setIsCopied] = useState(false);

	useEffect(() => {
		if (!isCopied) return;
		const timer = setTimeout(() => setIsCopied(false), CHECK_MARK_DURATION_MS);
		return () => clearTimeout(timer);
	}, [isCopied]);

	async function copyValue() {
		await setStringAsync(clipboardText);
		setIsCopied(true);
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
				icon={isCopied ? Check : Copy}
				color={isCopied ? 'success' : 'accent'}
				label={t('common.copy', { label })}
				onPress={copyValue}
			/>
		</View>
	);
}
