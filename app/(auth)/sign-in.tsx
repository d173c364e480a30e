import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SignInForm } from '@/src/components/auth/sign-in-form';
import { ScrollingContent } from '@/src/components/layout/screens';
import { Button } from '@/src/components/ui/button';
import { Logo } from '@/src/components/ui/logo';
import { Text } from '@/src/components/ui/text';

export default function SignInScreen() {
	const { t } = useTranslation();

	return (
		<ScrollingContent>
			<View className="grow px-2">
				<View className="max-h-12 min-h-4 grow" />
				<Logo />
				<Text role="heading" variant="title" className="mt-4">
					Favilla
				</Text>
				<Text variant="heading" weight="regular" color="muted" className="mb-8 mt-1">
					{t('auth.signIn.tagline')}
				</Text>
				<SignInForm />
				<View className="grow justify-end gap-2.5 pt-6">
					<Text variant="caption" color="muted" className="text-center">
						{t('auth.signIn.firstTime')}
					</Text>
					<Button
						label={t('auth.register.title')}
						variant="secondary"
						onPress={() => router.navigate('/register')}
					/>
				</View>
			</View>
		</ScrollingContent>
	);
}
