import type { LucideIcon } from 'lucide-react-native';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/src/components/ui/card';
import { Icon } from '@/src/components/ui/icon';
import { type Option, OptionSheet } from '@/src/components/ui/option-sheet';
import { PressableRow } from '@/src/components/ui/row';
import { Section } from '@/src/components/ui/section';
import { usePreferencesStore } from '@/src/store/preferences-store';

type PreferenceRowProps<Value> = {
	icon: LucideIcon;
	title: string;
	options: Option<Value>[];
	value: Value;
	onChange: (value: Value) => unknown;
};

function PreferenceRow<Value extends string>({ icon, ...picker }: PreferenceRowProps<Value>) {
	const [isOpen, setIsOpen] = useState(false);

	return (
		<>
			<PressableRow
				leading={<Icon icon={icon} />}
				title={picker.title}
				subtitle={picker.options.find((option) => option.value === picker.value)?.label}
				onPress={() => setIsOpen(true)}
			/>
			<OptionSheet {...picker} isOpen={isOpen} onClose={() => setIsOpen(false)} />
		</>
	);
}

export function PreferencesSection() {
	const { t } = useTranslation();
	const preferences = usePreferencesStore();
	const systemOption = { value: 'system', label: t('profile.preferences.system') } as const;

	return (
		<Section title={t('profile.preferences.title')}>
			<RowGroup>
				<PreferenceRow
					icon={Languages}
					title={t('profile.preferences.language')}
					// Each language keeps its own name, so that its speakers can always find it.
					options={[
						systemOption,
						{ value: 'it', label: 'Italiano' },
						{ value: 'en', label: 'English' },
					]}
					value={preferences.language}
					onChange={(language) => usePreferencesStore.setState({ language })}
				/>
				<PreferenceRow
					icon={SunMoon}
					title={t('profile.preferences.theme')}
					options={[
						systemOption,
						{ value: 'light', label: t('profile.preferences.light') },
						{ value: 'dark', label: t('profile.preferences.dark') },
					]}
					value={preferences.theme}
					onChange={(theme) => usePreferencesStore.setState({ theme })}
				/>
			</RowGroup>
		</Section>
	);
}
