import { useEffect } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { AdBanner } from '../../src/services/ad-banner';
import { createObservable, type Observable } from './observable';
import { useObservable } from './use-observable';

export type FakeAdBanner = AdBanner & {
  /** While it is `true`, the banner renders a view with the test id `ad-banner`. */
  hasAd: Observable<boolean>;
  /** Becomes `true` when a banner mounts. */
  hasStartedSdk: Observable<boolean>;
  requiresPrivacyOptions: Observable<boolean>;
  readonly privacyOptionsOpenCount: number;
};

const styles = StyleSheet.create({
  banner: {
    width: 320,
    height: 50,
    marginVertical: 6,
    alignSelf: 'center',
    justifyContent: 'center',
    backgroundColor: '#D9DBD6',
  },
  label: { textAlign: 'center', color: '#333333' },
});

export function createFakeAdBanner(): FakeAdBanner {
  const hasAd = createObservable(true);
  const hasStartedSdk = createObservable(false);
  const requiresPrivacyOptions = createObservable(false);
  let privacyOptionsOpenCount = 0;

  function Banner() {
    useEffect(() => hasStartedSdk.set(true), []);
    if (!useObservable(hasAd)) return null;
    return (
      <View testID="ad-banner" style={styles.banner}>
        <Text style={styles.label}>Test reklamı</Text>
      </View>
    );
  }

  return {
    Banner,
    hasAd,
    hasStartedSdk,
    requiresPrivacyOptions,
    get privacyOptionsOpenCount() {
      return privacyOptionsOpenCount;
    },
    isPrivacyOptionsRequired: async () => requiresPrivacyOptions.get(),
    async showPrivacyOptions() {
      privacyOptionsOpenCount += 1;
    },
  };
}
