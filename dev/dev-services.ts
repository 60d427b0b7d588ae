import type { Services } from '../src/services/services';
import type { FakeServices } from './fakes/create-fake-services';

type AlwaysFakeService =
  'adBanner' | 'clock' | 'entitlements' | 'networkMonitor' | 'speechRecognizer' | 'textRecognizer';

export type DevServices = {
  services: Services;
  /** The stand-ins among `services`. The optional ones are real adapters on a phone. */
  fakes: Pick<FakeServices, AlwaysFakeService> & Partial<FakeServices>;
};
