import { act, fireEvent, screen } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/create-fake-services';
import { getControl } from './controls';

/** React renders between the steps, so a timer that an effect starts can fire in a later step. */
const MIN_STEP_COUNT = 5;
const MAX_STEP_MS = 1000;

/** Runs the fake timers. The default is long enough for queries, validation and navigation to finish. */
export async function advanceTime(durationMs = 100): Promise<void> {
  const stepCount = Math.max(MIN_STEP_COUNT, Math.ceil(durationMs / MAX_STEP_MS));
  for (let step = 0; step < stepCount; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / stepCount));
  }
}

/** Applies an event that comes from the device, such as a clock or network change. */
export async function emitDeviceEvent(emitEvent: () => void): Promise<void> {
  act(emitEvent);
  await advanceTime();
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(getControl(role, name));
  await advanceTime();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Replaces the content of the field named `label`. */
export async function typeText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Shows `barcode` to the open camera for `frameCount` frames. */
export function showBarcode(services: FakeServices, barcode: string, frameCount = 3): Promise<void> {
  return emitDeviceEvent(() => {
    for (let frame = 0; frame < frameCount; frame += 1) services.camera.scanBarcode(barcode);
  });
}

/** Opens the camera from the pantry and shows it `barcode`. */
export async function scanBarcode(services: FakeServices, barcode: string): Promise<void> {
  await pressButton('Tara');
  await showBarcode(services, barcode);
}
