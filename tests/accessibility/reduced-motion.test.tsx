import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated, ScrollView } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { addScan } from '../../src/commands/scan-batch';
import { showToast } from '../../src/ui/toast/show-toast';
import { createTestApp, launchApp } from '../support/test-app';
import { emitDeviceEvent, pressControl } from '../support/user-actions';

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

test.each([false, true])(
  'the scan list slides to a new scan unless motion is reduced (%s)',
  async (isMotionReduced) => {
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isMotionReduced);
    const { services, home } = await createTestApp();
    home.run(addScan, { homeId: home.homeId, barcode: '8690000000024' });

    await launchApp(services, '/scan');
    await pressControl('radio', 'Seri');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
      expect.objectContaining({ animated: !isMotionReduced }),
    );
  },
);
