import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { createTestApp, launchApp } from '../support/test-app';
import { pressButton, pressControl } from '../support/user-actions';

test.each([
  [true, ['Canlı eşitleme']],
  [false, ['Katkılarım', 'Canlı eşitleme']],
])(
  'when isContributionAvailable is %s, "Yakında" marks %j',
  async (isContributionAvailable, expectedTitles) => {
    const { services } = await createTestApp();
    const productDatabase = { ...services.productDatabase, isContributionAvailable };

    await launchApp({ ...services, productDatabase }, '/settings');

    expect(screen.getAllByText('Yakında')).toHaveLength(expectedTitles.length);
    for (const title of expectedTitles)
      expect(screen.getByLabelText(new RegExp(`^${title}.*Yakında$`))).toBeVisible();
  },
);

test('the privacy page discloses ML Kit metrics on Android only', async () => {
  await launchApp((await createTestApp()).services, '/privacy');

  expect(screen.queryAllByText(/ML Kit/)).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test('ad privacy options open where the region requires them', async () => {
  const { services } = await createTestApp();
  services.adBanner.requiresPrivacyOptions.set(true);
  await launchApp(services, '/privacy');

  await pressButton('Reklam gizlilik seçenekleri');

  expect(services.adBanner.privacyOptionsOpenCount).toBe(1);
});

test('the credits link to the licence of Open Food Facts', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await launchApp((await createTestApp()).services, '/about');

  await pressControl('link', /ODbL/);

  expect(openUrl).toHaveBeenCalledWith('https://opendatacommons.org/licenses/odbl/1-0/');
});

test('a link that no app handles is reported', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity handles mailto'));
  await launchApp((await createTestApp()).services, '/about');

  await pressControl('link', /^Bize yazın/);

  expect(screen.getByText('Bağlantıyı açacak bir uygulama bulunamadı.')).toBeOnTheScreen();
});
