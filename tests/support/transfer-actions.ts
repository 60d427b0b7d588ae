import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/create-fake-services';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../src/ui/double-tap-timeout';
import { advanceTime, pressButton, typeText } from './user-actions';

const MAX_WAIT_STEP_COUNT = 200;

/** Web Crypto runs on real time, so the result of a transfer needs an unknown number of fake timer steps. */
export async function waitForRole(role: string, name: string | RegExp) {
  for (let step = 0; step < MAX_WAIT_STEP_COUNT && !screen.queryByRole(role, { name }); step += 1)
    await advanceTime(10);
  return screen.getByRole(role, { name });
}

export async function pressWhenShown(name: string | RegExp): Promise<void> {
  await waitForRole('button', name);
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
  await pressButton(name);
}

export function pickFile({ fileStorage }: FakeServices, buttonName: string | RegExp, bytes: Uint8Array) {
  fileStorage.setPickedFile({ name: 'a.kiler', bytes });
  return pressWhenShown(buttonName);
}

export async function enterCode(label: string, code: string): Promise<void> {
  await waitForRole('button', 'Devam');
  await typeText(label, code);
  await pressButton('Devam');
}
