import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { AdsConsent, BannerAd, MobileAds } from 'react-native-google-mobile-ads';
import { createAdBanner } from './ad-banner';

jest.mock('react-native-google-mobile-ads', () => {
  const sdk = { initialize: jest.fn(), setRequestConfiguration: jest.fn() };
  return {
    AdsConsent: { gatherConsent: jest.fn().mockResolvedValue({}), getConsentInfo: jest.fn() },
    AdsConsentPrivacyOptionsRequirementStatus: { REQUIRED: 'REQUIRED' },
    BannerAd: 'BannerAd',
    BannerAdSize: { BANNER: 'BANNER' },
    MaxAdContentRating: { PG: 'PG' },
    MobileAds: () => sdk,
  };
});

const setConsentInfo = (info: object) => (AdsConsent.getConsentInfo as jest.Mock).mockResolvedValue(info);
const renderBanner = ({ Banner } = createAdBanner('unit')) => renderAsync(<Banner />);

beforeEach(() => {
  jest.clearAllMocks();
  setConsentInfo({ canRequestAds: true });
});

test('the banner requests only non-personalised ads', async () => {
  await renderBanner();
  expect(screen.UNSAFE_getByType(BannerAd).props.requestOptions).toEqual({
    requestNonPersonalizedAdsOnly: true,
  });
});

test('without consent the SDK does not start and nothing renders', async () => {
  setConsentInfo({ canRequestAds: false });
  await renderBanner();
  expect(MobileAds().initialize).not.toHaveBeenCalled();
  expect(screen.toJSON()).toBeNull();
});

test('stored consent applies when gathering fails', async () => {
  jest.mocked(AdsConsent.gatherConsent).mockRejectedValueOnce(new Error('offline'));
  await renderBanner();
  expect(MobileAds().initialize).toHaveBeenCalled();
});

test('two banners start the SDK once', async () => {
  const adBanner = createAdBanner('unit');
  await renderBanner(adBanner);
  await renderBanner(adBanner);
  expect(MobileAds().initialize).toHaveBeenCalledTimes(1);
});

test('the banner has no height until an ad loads', async () => {
  await renderBanner();
  expect(screen.getByTestId('ad-container')).toHaveStyle({ height: 0 });
  fireEvent(screen.UNSAFE_getByType(BannerAd), 'adLoaded');
  expect(screen.getByTestId('ad-container')).not.toHaveStyle({ height: 0 });
});

test('the privacy options requirement is read without starting the SDK', async () => {
  setConsentInfo({ privacyOptionsRequirementStatus: 'REQUIRED' });
  expect(await createAdBanner('unit').isPrivacyOptionsRequired()).toBe(true);
  expect(MobileAds().initialize).not.toHaveBeenCalled();
});
