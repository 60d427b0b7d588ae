import { screen } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';
import { getControl, isControlChecked, queryControls } from '../support/controls';
import { eraseAllData } from '../support/settings-actions';
import { createTestApp, launchApp, restartApp } from '../support/test-app';
import { advanceTime, emitDeviceEvent, pressButton, pressControl } from '../support/user-actions';

const START_TRIAL = '7 gün ücretsiz dene';
const LOCKED_THEME = 'Nar, Premium';

async function startTrialOffline() {
  const { services } = await createTestApp();
  services.networkMonitor.setOnline(false);
  await launchApp(services, '/appearance');
  await pressControl('radio', LOCKED_THEME);
  await pressButton(START_TRIAL);
  return services;
}

test('the trial unlocks Premium without a card or a network', async () => {
  await startTrialOffline();

  await pressControl('radio', 'Nar');

  expect(isControlChecked('radio', 'Nar')).toBe(true);
});

test('the trial continues after a restart', async () => {
  const services = await startTrialOffline();
  await emitDeviceEvent(() => services.clock.advanceTime(2 * millisecondsInDay));

  await restartApp(services, '/settings');

  expect(screen.getByRole('button', { name: 'Premium denemeniz sürüyor, 5 gün kaldı' })).toBeVisible();
});

test('the trial ends after 7 days while the app stays open', async () => {
  const services = await startTrialOffline();
  await emitDeviceEvent(() => services.clock.advanceTime(millisecondsInWeek - 10_000));
  expect(queryControls('radio', LOCKED_THEME)).toHaveLength(0);

  await advanceTime(millisecondsInMinute);

  expect(getControl('radio', LOCKED_THEME)).toBeVisible();
});

test('a second trial is refused', async () => {
  const services = await startTrialOffline();
  await emitDeviceEvent(() => services.clock.advanceTime(millisecondsInWeek));

  await pressControl('radio', LOCKED_THEME);

  expect(screen.getByText(/deneme yalnızca bir kez/)).toBeVisible();
  expect(screen.queryByRole('button', { name: START_TRIAL })).toBeNull();
});

test('deleting all data gives no second trial', async () => {
  const services = await startTrialOffline();
  await emitDeviceEvent(() => services.clock.advanceTime(millisecondsInWeek));
  await restartApp(services, '/settings');
  await eraseAllData();
  await pressButton('Başla');

  await restartApp(services, '/paywall');

  expect(screen.getByText('Premium süreniz doldu')).toBeVisible();
});

test('setting the clock back does not revive the trial', async () => {
  const services = await startTrialOffline();
  await emitDeviceEvent(() => services.clock.advanceTime(millisecondsInWeek));
  screen.unmount();
  services.clock.advanceTime(-millisecondsInWeek);

  await launchApp(services, '/paywall');

  expect(screen.getByText('Premium süreniz doldu')).toBeVisible();
});
