import { useState } from 'react';

import { logIn } from '@/src/api/generated';
import { startSession } from '@/src/api/session';
import { ScrollingContent } from '@/src/components/layout/screens';
import { Button } from '@/src/components/ui/button';
import { Logo } from '@/src/components/ui/logo';
import { TextField } from '@/src/components/ui/text-field';
import { useServices } from '@/src/services/services-context';

export default function SignInScreen() {
	const services = useServices();
	const [email, setEmail] = useState('');
	const [password, setPassword] = useState('');

	async function signIn() {
		const { data } = await logIn({ body: { email, password } });
		await startSession(services, data);
	}

	return (
		<ScrollingContent>
			<Logo />
			<TextField label="E-mail" value={email} onChangeText={setEmail} />
			<TextField label="Password" isPassword value={password} onChangeText={setPassword} />
			<Button label="Sign in" onPress={signIn} />
		</ScrollingContent>
	);
}
