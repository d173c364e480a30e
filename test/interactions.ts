import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceTime } from './render-app';

/** Presses the last button with this name, which is that of the dialog when one is open. */
export async function pressButton(name: string | RegExp) {
	const [button] = screen.getAllByRole('button', { name }).slice(-1);
	await userEvent.press(button);
	await advanceTime();
}

/** Types each value into the field with that label. */
export async function fillFields(valuesByLabel: Record<string, string>) {
	for (const [label, value] of Object.entries(valuesByLabel)) {
		await fireEvent.changeText(screen.getByLabelText(label), value);
	}
	await advanceTime();
}

export async function selectTab(name: string | RegExp) {
	await userEvent.press(screen.getByRole('tab', { name }));
	await advanceTime();
}

export async function selectRadio(name: string | RegExp) {
	await userEvent.press(screen.getByRole('radio', { name }));
	await advanceTime();
}

export async function setSwitch(label: string, isOn: boolean) {
	await fireEvent(screen.getByLabelText(label), 'valueChange', isOn);
	await advanceTime();
}

/** Reads the native props, because `toBeChecked` does not recognize Android's switch. */
export function getSwitchState(label: string) {
	const { props } = screen.getByLabelText(label);

	return Platform.OS === 'android'
		? { isOn: props.on, isEnabled: props.enabled }
		: { isOn: props.value, isEnabled: !props.disabled };
}
