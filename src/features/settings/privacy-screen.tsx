import { useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { privacyStrings } from '../../i18n/privacy';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { RowCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { ScreenBody } from '../../ui/screen-body';
import { Section } from '../../ui/section';
import { StackHeader } from '../../ui/stack-header';
import { showToast } from '../../ui/toast/show-toast';
import { queryKeys } from '../data-access';

const { local, outgoing } = privacyStrings;

function AdPrivacyOptionsButton() {
  const { adBanner } = useServices();
  const { data: isRequired } = useQuery({
    queryKey: queryKeys.serviceState('adPrivacyOptionsRequired'),
    queryFn: () => adBanner.isPrivacyOptionsRequired(),
    staleTime: 0,
  });

  function showOptions(): void {
    adBanner.showPrivacyOptions().catch(() => showToast(privacyStrings.adOptionsFailed));
  }

  return isRequired ? (
    <Button variant="secondary" label={privacyStrings.adOptions} onPress={showOptions} />
  ) : null;
}

export function PrivacyScreen() {
  return (
    <Screen>
      <StackHeader title={privacyStrings.title} />
      <ScreenBody>
        <Section title={privacyStrings.localTitle}>
          <RowCard>
            <ListRow {...local.records} />
            <ListRow {...local.photosAndVoice} />
            <ListRow {...local.premiumState} />
          </RowCard>
        </Section>
        <Section title={privacyStrings.outgoingTitle}>
          <RowCard>
            <ListRow {...outgoing.lookups} />
            <ListRow {...outgoing.contributions} />
            {/* iOS recognises barcodes and text with Apple's frameworks. */}
            {Platform.OS !== 'ios' && <ListRow {...outgoing.mlKitMetrics} />}
            <ListRow {...outgoing.billing} />
            <ListRow {...outgoing.exports} />
            <ListRow {...outgoing.ads} />
          </RowCard>
        </Section>
        <AdPrivacyOptionsButton />
      </ScreenBody>
    </Screen>
  );
}
