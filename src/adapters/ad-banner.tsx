import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AdBanner } from '../services/ad-banner';
import { loadAdsModule } from './lazy-modules';

const REQUEST_OPTIONS = { requestNonPersonalizedAdsOnly: true };

const styles = StyleSheet.create({
  // The padding keeps a tap that just misses a neighbouring control off the ad.
  expanded: { alignItems: 'center', paddingVertical: 6 },
  collapsed: { height: 0, overflow: 'hidden' },
});

/** Returns `false` without starting the SDK when the consent state forbids ad requests. */
async function startSdk(): Promise<boolean> {
  const { AdsConsent, MaxAdContentRating, MobileAds } = loadAdsModule();
  // Offline, gathering rejects and the consent of an earlier launch applies.
  await AdsConsent.gatherConsent().catch(() => undefined);
  const { canRequestAds } = await AdsConsent.getConsentInfo();
  if (!canRequestAds) return false;

  await MobileAds().setRequestConfiguration({ maxAdContentRating: MaxAdContentRating.PG });
  await MobileAds().initialize();
  return true;
}

function CollapsibleBanner({ unitId }: { unitId: string }) {
  const { BannerAd, BannerAdSize } = loadAdsModule();
  const [hasAd, setHasAd] = useState(false);
  return (
    <View testID="ad-container" style={hasAd ? styles.expanded : styles.collapsed}>
      <BannerAd
        unitId={unitId}
        size={BannerAdSize.BANNER}
        requestOptions={REQUEST_OPTIONS}
        onAdLoaded={() => setHasAd(true)}
        onAdFailedToLoad={() => setHasAd(false)}
      />
    </View>
  );
}

export function createAdBanner(unitId: string): AdBanner {
  let startPromise: Promise<boolean> | undefined;

  /** Banners share one attempt. After a failed one, the next mount retries. */
  async function ensureSdkStarted(): Promise<boolean> {
    startPromise ??= startSdk().catch(() => false);
    const isStarted = await startPromise;
    if (!isStarted) startPromise = undefined;
    return isStarted;
  }

  function Banner() {
    const [isSdkStarted, setIsSdkStarted] = useState(false);
    useEffect(() => void ensureSdkStarted().then(setIsSdkStarted), []);
    return isSdkStarted ? <CollapsibleBanner unitId={unitId} /> : null;
  }

  return {
    Banner,
    async isPrivacyOptionsRequired() {
      const { AdsConsent, AdsConsentPrivacyOptionsRequirementStatus } = loadAdsModule();
      const { privacyOptionsRequirementStatus } = await AdsConsent.getConsentInfo();
      return privacyOptionsRequirementStatus === AdsConsentPrivacyOptionsRequirementStatus.REQUIRED;
    },
    async showPrivacyOptions() {
      await loadAdsModule().AdsConsent.showPrivacyOptionsForm();
      // The next banner reads the consent state again.
      startPromise = undefined;
    },
  };
}
