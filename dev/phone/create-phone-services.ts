import Constants from 'expo-constants';
import { createNativeServices } from '../../src/adapters/create-native-services';
import { createDevProductDatabase } from '../create-dev-product-database';
import type { DevServices } from '../dev-services';
import { createFakeAdBanner } from '../fakes/fake-ad-banner';
import { createFakeClock } from '../fakes/fake-clock';
import { createFakeEntitlements } from '../fakes/fake-entitlements';
import { createFakeNetworkMonitor } from '../fakes/fake-network-monitor';
import { createFakeSpeechRecognizer } from '../fakes/fake-speech-recognizer';
import { createFakeTextRecognizer } from '../fakes/fake-text-recognizer';

export function createPhoneServices(): DevServices {
  const networkMonitor = createFakeNetworkMonitor();
  const fakes = {
    adBanner: createFakeAdBanner(),
    clock: createFakeClock(),
    entitlements: createFakeEntitlements(networkMonitor),
    networkMonitor,
    speechRecognizer: createFakeSpeechRecognizer(),
    textRecognizer: createFakeTextRecognizer(),
  };
  const metroOrigin = `http://${Constants.expoConfig?.hostUri ?? 'localhost'}`;
  const productDatabase = createDevProductDatabase(metroOrigin, networkMonitor);
  return { fakes, services: { ...createNativeServices(), ...fakes, productDatabase } };
}
