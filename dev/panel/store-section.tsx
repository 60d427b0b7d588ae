import type { FakeServices } from '../fakes/create-fake-services';
import { RadioGroup, Section } from './controls';

export function StoreSection({ entitlements, adBanner }: Pick<FakeServices, 'entitlements' | 'adBanner'>) {
  return (
    <Section title="Store and ads">
      <RadioGroup
        label="Subscription"
        observable={entitlements.storeStatus}
        options={['notSubscribed', 'subscribed', 'unreachable']}
      />
      <RadioGroup
        label="Purchase result"
        observable={entitlements.purchaseResult}
        options={['purchased', 'pending', 'cancelled', 'failed']}
      />
      <RadioGroup label="Ad available" observable={adBanner.hasAd} options={[true, false]} />
      <RadioGroup
        label="Privacy options required"
        observable={adBanner.requiresPrivacyOptions}
        options={[true, false]}
      />
    </Section>
  );
}
