import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from './button';
import { Card } from './card';
import { IconCircle } from './icon';
import { Overlay } from './overlay';
import { Text } from './text';

type ConfirmDialogProps = PropsWithChildren<{
	isOpen: boolean;
	icon: LucideIcon;
	title: string;
	message: string;
	confirmLabel: string;
	cancelLabel?: string;
	isDestructive?: boolean;
	isBusy?: boolean;
	onConfirm: () => unknown;
	onCancel: () => void;
}>;

export function ConfirmDialog({
	isOpen,
	icon,
	title,
	message,
	confirmLabel,
	cancelLabel,
	isDestructive = false,
	isBusy = false,
	onConfirm,
	onCancel,
	children,
}: ConfirmDialogProps) {
	const { t } = useTranslation();

	return (
		<Overlay
			label={title}
			isOpen={isOpen}
			onClose={onCancel}
			className="items-center justify-center px-5 py-14"
		>
			<Card className="w-full max-w-[400px] shrink">
				<ScrollView contentContainerClassName="gap-3 p-5 pb-3">
					<IconCircle icon={icon} tone={isDestructive ? 'danger' : 'accent'} size={48} />
					<Text role="heading" variant="subtitle">
						{title}
					</Text>
					<Text color="muted">{message}</Text>
					{children}
					<View className="gap-1 pt-2">
						<Button
							label={confirmLabel}
							variant={isDestructive ? 'destructive' : 'primary'}
							isBusy={isBusy}
							onPress={onConfirm}
						/>
						<Button
							label={cancelLabel ?? t('common.cancel')}
							variant="text"
							onPress={onCancel}
						/>
					</View>
				</ScrollView>
			</Card>
		</Overlay>
	);
}
