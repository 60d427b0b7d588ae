import { formatLastPrice, formatUnitPrice, priceStrings } from '../../i18n/prices';
import { priceHistoryQuery } from '../../storage/queries/prices';
import { Card } from '../../ui/card';
import { Text } from '../../ui/primitives';
import { Section } from '../../ui/section';
import { useActiveHome, useStorageQuery, useToday } from '../data-access';
import { PriceChart } from './price-chart';

/** The last price per kilogram, litre or piece, and its history. It is absent for a product without a price. */
export function PriceSection({ productId }: { productId: string }) {
  const today = useToday();
  const prices = useStorageQuery(priceHistoryQuery, { homeId: useActiveHome().id, productId });
  const lastPrice = prices.at(-1);
  if (!lastPrice) return null;

  return (
    <Section title={priceStrings.title}>
      <Card>
        <Text variant="heading">{formatUnitPrice(lastPrice)}</Text>
        <Text variant="caption">{formatLastPrice(lastPrice, today)}</Text>
        <PriceChart prices={prices} />
      </Card>
    </Section>
  );
}
