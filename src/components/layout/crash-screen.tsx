import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/src/components/ui/empty-state';

import { AppFrame } from './app-frame';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
	const { t } = useTranslation();

	useEffect(() => hideSplashScreen(), []);

	return (
		<AppFrame>
			<EmptyState
				icon={ZapOff}
				title={t('common.crash.title')}
				message={t('common.crash.message')}
				action={{ label: t('common.tryAgain'), onPress: retry }}
			/>
		</AppFrame>
	);
}
