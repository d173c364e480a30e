import { clsx } from 'clsx';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/src/components/ui/button';
import { Text } from '@/src/components/ui/text';
import { useIsTextLarge } from '@/src/hooks/use-is-text-large';

export type HeaderProps = { title: string; action?: ReactNode };

/** Goes back, or to Home when a deep link opened the screen with no history. */
export function navigateBack(): void {
	if (router.canGoBack()) {
		router.back();
	} else {
		router.replace('/');
	}
}

/** The large left-aligned title of a tab. */
export function TabHeader({ title, action }: HeaderProps) {
	const isTextLarge = useIsTextLarge();

	return (
		<View
			className={clsx(
				'min-h-[60px] flex-row items-center justify-between gap-x-3 px-4 py-2',
				isTextLarge && 'flex-wrap'
			)}
		>
			<Text role="heading" variant="title">
				{title}
			</Text>
			{action}
		</View>
	);
}

/** The back button and centred title of a pushed screen. */
export function StackHeader({ title, action }: HeaderProps) {
	const { t } = useTranslation();

	return (
		<View className="min-h-[56px] flex-row items-center gap-1 px-1.5">
			<IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigateBack} />
			<Text
				role="heading"
				variant="heading"
				numberOfLines={2}
				className="min-w-0 flex-1 text-center"
			>
				{title}
			</Text>
			<View className="min-w-11">{action}</View>
		</View>
	);
}
