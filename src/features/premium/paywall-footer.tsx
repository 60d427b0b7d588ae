import { useQuery } from '@tanstack/react-query';
import { commonStrings } from '../../i18n/common';
import { joinDetails } from '../../i18n/join-text';
import { premiumStrings } from '../../i18n/premium';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Box, Text } from '../../ui/primitives';
import { queryKeys } from '../data-access';
import { usePremiumStatus } from './premium-context';
import type { PaywallActions, PaywallNotice } from './use-paywall-actions';

const FAILURE_NOTICES: PaywallNotice[] = ['failed', 'unreachable', 'trialFailed'];

type SubscribeButtonProps = { variant: 'primary' | 'secondary'; isBusy: boolean; onPress: () => void };

/** Offers the subscription only together with the store's price. */
function SubscribeButton({ isBusy, ...buttonProps }: SubscribeButtonProps) {
  const { entitlements } = useServices();
  const {
    data: offer,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: queryKeys.serviceState('subscriptionOffer'),
    queryFn: () => entitlements.getOffer(),
    staleTime: 0,
  });

  if (isBusy) return <Button {...buttonProps} label={premiumStrings.waiting} isDisabled />;
  if (offer) {
    const price = premiumStrings.price(offer.displayPrice, offer.billingPeriod);
    return <Button {...buttonProps} label={joinDetails([premiumStrings.subscribe, price])} />;
  }
  if (isFetching) return <Button {...buttonProps} label={premiumStrings.priceLoading} isDisabled />;
  return (
    <Box flexDirection="row" alignItems="center" gap="m">
      <Text variant="caption" flex={1}>
        {premiumStrings.priceUnavailable}
      </Text>
      <Button variant="text" label={commonStrings.retry} onPress={() => void refetch()} />
    </Box>
  );
}

export function PaywallFooter({ actions }: { actions: PaywallActions }) {
  const status = usePremiumStatus();
  const { notice, isBusy } = actions;
  if (status === 'active')
    return <Button label={premiumStrings.manage} onPress={actions.manageSubscription} />;

  const isTrialAvailable = status === 'none';
  return (
    <>
      {notice && (
        <Banner
          {...premiumStrings.notices[notice]}
          tone={FAILURE_NOTICES.includes(notice) ? 'danger' : 'warning'}
        />
      )}
      {isTrialAvailable && (
        <Button label={premiumStrings.startTrial} onPress={actions.startTrial} isDisabled={isBusy} />
      )}
      <SubscribeButton
        variant={isTrialAvailable ? 'secondary' : 'primary'}
        isBusy={isBusy}
        onPress={actions.purchaseSubscription}
      />
    </>
  );
}
