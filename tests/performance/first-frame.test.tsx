import { screen } from '@testing-library/react-native';
import { createAdBanner } from '../../src/adapters/ad-banner';
import { chartSurface } from '../../src/adapters/chart/chart-surface';
import { createEntitlements } from '../../src/adapters/entitlements/entitlements';
import { textRecognizer } from '../../src/adapters/text-recognizer';
import { createTestApp, launchApp } from '../support/test-app';

// An eager import of a library would use this before it is initialized, and fail the whole file.
const earlyModuleNames: string[] = [];

/** Records a library that is evaluated before the pantry is on the screen. Its functions never settle. */
function mockLibrary(moduleName: string) {
  if (!screen.queryByRole('heading', { name: 'Kiler' })) earlyModuleNames.push(moduleName);
  return new Proxy({}, { get: () => () => new Promise(() => {}) });
}

jest.mock('echarts/core', () => mockLibrary('echarts'));
jest.mock('expo-iap', () => mockLibrary('expo-iap'));
jest.mock('expo-mlkit-ocr', () => mockLibrary('expo-mlkit-ocr'));
jest.mock('react-native-google-mobile-ads', () => mockLibrary('react-native-google-mobile-ads'));

test('the pantry renders before any chart, OCR, billing or ad library is evaluated', async () => {
  const { services } = await createTestApp();
  const storeIds = { applicationId: 'com.example.pantry', subscriptionId: 'premium' };

  await launchApp({
    ...services,
    adBanner: createAdBanner('banner'),
    chartSurface,
    entitlements: createEntitlements(storeIds, services.networkMonitor),
    textRecognizer,
  });

  expect(screen.getByRole('heading', { name: 'Kiler' })).toBeVisible();
  expect(earlyModuleNames).toEqual([]);
});
