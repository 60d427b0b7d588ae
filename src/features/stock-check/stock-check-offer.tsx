import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { z } from 'zod';
import { isRecentCheck } from '../../domain/stock/estimate-drift';
import { stockCheckStrings } from '../../i18n/stock-check';
import { checkCandidatesQuery } from '../../storage/queries/stock-check';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/primitives';
import { definePreference, useActiveHome, usePreference, useStorageQuery, useToday } from '../data-access';

const MIN_DOUBTFUL_COUNT = 3;

const offerClosedOnPreference = definePreference('stockCheckOfferClosedOn', z.iso.date().nullable(), null);

function OfferCard({ onClose }: { onClose: () => void }) {
  const candidates = useStorageQuery(checkCandidatesQuery, { homeId: useActiveHome().id, today: useToday() });
  const doubtfulCount = candidates.filter(({ isDoubtful }) => isDoubtful).length;
  if (doubtfulCount < MIN_DOUBTFUL_COUNT) return null;

  function startCheck() {
    onClose();
    router.navigate('/stock-check');
  }

  return (
    <Card flexDirection="row" alignItems="center" gap="xs" marginTop="s" padding="none" paddingLeft="l">
      <Text variant="caption" flex={1} paddingVertical="s">
        {stockCheckStrings.offer(doubtfulCount)}
      </Text>
      <Button variant="text" label={stockCheckStrings.start} onPress={startCheck} />
      <IconButton icon={X} variant="plain" label={stockCheckStrings.dismissOffer} onPress={onClose} />
    </Card>
  );
}

/** Offers a stock check when several amounts are doubtful. Once accepted or dismissed, it stays away for a week. */
export function StockCheckOffer() {
  const today = useToday();
  const [closedOn, setClosedOn] = usePreference(offerClosedOnPreference);
  return isRecentCheck(closedOn, today) ? null : <OfferCard onClose={() => setClosedOn(today)} />;
}
