import { parsePublisherSettings } from './publisher-settings';

const STORE_VARIABLES = {
  APPLICATION_ID: 'test.publisher.pantry',
  SUBSCRIPTION_ID: 'premium_monthly',
  ADMOB_ANDROID_APP_ID: 'ca-app-pub-1111111111111111~1111111111',
  ADMOB_IOS_APP_ID: 'ca-app-pub-1111111111111111~2222222222',
  ADMOB_ANDROID_BANNER_ID: 'ca-app-pub-1111111111111111/3333333333',
  ADMOB_IOS_BANNER_ID: 'ca-app-pub-1111111111111111/4444444444',
  CONTACT_EMAIL: 'destek@publisher.test',
};

const parseStoreBuild = (overrides = {}) =>
  parsePublisherSettings({ STORE_BUILD: 'true', ...STORE_VARIABLES, ...overrides });

test('development accepts unset and empty variables', () => {
  expect(parsePublisherSettings({ APPLICATION_ID: '' }).APPLICATION_ID).toBe('com.example.akillikiler');
});

test('the settings hold the declared variables and no others', () => {
  expect(parseStoreBuild({ NPM_TOKEN: 'secret' })).toEqual({ ...STORE_VARIABLES, STORE_BUILD: true });
});

test.each(Object.keys(STORE_VARIABLES))('a store build without %s names it', (name) => {
  expect(() => parseStoreBuild({ [name]: '' })).toThrow(name);
});

test.each([
  ['ADMOB_IOS_BANNER_ID', 'ca-app-pub-3940256099942544/2435281174'],
  ['CONTACT_EMAIL', 'destek@example.com'],
  ['ADMOB_ANDROID_APP_ID', 'ca-app-pub-1111111111111111/1111111111'],
  ['OPEN_FOOD_FACTS_USER_ID', 'account-without-password'],
])('a store build refuses %s=%s', (name, value) => {
  expect(() => parseStoreBuild({ [name]: value })).toThrow(name);
});
