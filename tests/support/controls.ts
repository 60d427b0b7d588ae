import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

export type HostElement = ReturnType<typeof screen.getByRole>;

// On iOS a tab, a radio button and a checkbox are buttons with a state: see `getVoiceOverProps`.

export function queryControls(role: string, name?: string | RegExp): HostElement[] {
  if (Platform.OS !== 'ios') return screen.queryAllByRole(role, { name });
  if (role === 'checkbox') return screen.queryAllByRole('button', { name, value: { text: /^işaretli/ } });
  if (role !== 'radio' && role !== 'tab') return screen.queryAllByRole(role, { name });
  return screen
    .queryAllByRole('button', { name })
    .filter(({ props }) => props.accessibilityState?.selected !== undefined);
}

export function getControl(role: string, name: string | RegExp): HostElement {
  const controls = queryControls(role, name);
  // Without exactly one match, the library's query throws an error that prints the screen.
  return controls.length === 1 ? controls[0] : screen.getByRole(role, { name });
}

export function isControlChecked(role: 'radio' | 'checkbox', name: string | RegExp): boolean {
  const { accessibilityState, accessibilityValue } = getControl(role, name).props;
  if (Platform.OS !== 'ios') return accessibilityState.checked;
  return role === 'radio' ? accessibilityState.selected : accessibilityValue.text === 'işaretli';
}
