import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import { createNativeServices } from './create-native-services';
import { parsePublisherSettings } from './publisher-settings';

function mockLazyModule(): never {
  throw new Error('A lazily loaded module was evaluated');
}

jest.mock('echarts/core', () => mockLazyModule());
jest.mock('expo-iap', () => mockLazyModule());
jest.mock('expo-image-manipulator', () => mockLazyModule());
jest.mock('expo-mlkit-ocr', () => mockLazyModule());
jest.mock('expo-speech-recognition', () => mockLazyModule());
jest.mock('react-native-google-mobile-ads', () => mockLazyModule());
jest.mock('expo-constants', () => ({ expoConfig: { name: 'AkilliKiler', version: '1.2.3' } }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({}),
}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('react-native-mmkv', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));

beforeEach(() => {
  Constants.expoConfig!.extra = { publisherSettings: parsePublisherSettings({}) };
});

test('startup evaluates no chart, OCR, speech, billing or ad module', () => {
  expect(createNativeServices).not.toThrow();
});

test('startup deletes a photo that a crash left behind', () => {
  const photo = new File(Paths.cache, 'Camera', 'receipt.jpg');
  photo.create({ intermediates: true });
  createNativeServices();
  expect(photo.exists).toBe(false);
});

test.each([
  [{}, false],
  [{ OPEN_FOOD_FACTS_USER_ID: 'publisher', OPEN_FOOD_FACTS_PASSWORD: 'password' }, true],
])('with the settings %j, isContributionAvailable is %s', (environment, expected) => {
  Constants.expoConfig!.extra = { publisherSettings: parsePublisherSettings(environment) };
  expect(createNativeServices().productDatabase.isContributionAvailable).toBe(expected);
});
