import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { showToast } from '../../src/ui/toast/show-toast';
import { createTestApp, launchApp } from '../support/test-app';
import { emitDeviceEvent } from '../support/user-actions';

async function launchWithSetting(isMotionReduced: boolean): Promise<void> {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isMotionReduced);
  await launchApp((await createTestApp()).services, '/about');
}

const getTransition = () => screen.UNSAFE_getAllByType(ScreenStackItem).at(-1)!.props.stackAnimation;

test.each([
  { isMotionReduced: false, expected: 'default' },
  { isMotionReduced: true, expected: 'fade' },
])(
  'the screen transition is $expected when reduced motion is $isMotionReduced',
  async ({ isMotionReduced, expected }) => {
    await launchWithSetting(isMotionReduced);

    expect(getTransition()).toBe(expected);
  },
);

test('a change of the setting applies without a restart', async () => {
  await launchWithSetting(false);
  const subscriptions = jest.mocked(AccessibilityInfo.addEventListener).mock.calls;

  await emitDeviceEvent(() => {
    for (const [eventName, listener] of subscriptions)
      if (eventName === 'reduceMotionChanged') listener(true);
  });

  expect(getTransition()).toBe('fade');
});

test.each([false, true])('a toast slides in unless motion is reduced (%s)', async (isMotionReduced) => {
  await launchWithSetting(isMotionReduced);
  const startSpring = jest.spyOn(Animated, 'spring').mockClear();

  await emitDeviceEvent(() => showToast('Kaydedildi'));

  expect(startSpring.mock.calls.length > 0).toBe(!isMotionReduced);
});
