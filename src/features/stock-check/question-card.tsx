import { getMostUrgentExpiry } from '../../domain/stock/expiry';
import { sumRemainingMilli } from '../../domain/stock/package-order';
import { sumInitialMilli } from '../../domain/stock/stock-check';
import { formatExpiry } from '../../i18n/format-expiry';
import { formatQuantity } from '../../i18n/format-quantity';
import { joinDetails, joinSpokenParts } from '../../i18n/join-text';
import { stockCheckStrings } from '../../i18n/stock-check';
import { settingsQuery } from '../../storage/queries/settings';
import type { StockCheckQuestion } from '../../storage/queries/stock-check';
import { BadgeRow } from '../../ui/badge';
import { Card } from '../../ui/card';
import { ExpiryBadge } from '../../ui/expiry-badge';
import { Text } from '../../ui/primitives';
import { ProductAvatar } from '../../ui/product-avatar';
import { useAnnouncement } from '../../ui/use-announcement';
import { useStorageQuery, useToday } from '../data-access';

export function QuestionCard({ question: { product, packages } }: { question: StockCheckQuestion }) {
  const today = useToday();
  const { reminderDays } = useStorageQuery(settingsQuery);
  const expiry = getMostUrgentExpiry(
    packages.map((stock) => stock.expiry),
    today,
  );
  const amountText = stockCheckStrings.recordedAmount(
    formatQuantity({ amountMilli: sumRemainingMilli(packages), unit: product.unit }),
    formatQuantity({ amountMilli: sumInitialMilli(packages), unit: product.unit }),
  );
  const questionText = stockCheckStrings.question(packages.length);
  const label = joinSpokenParts([
    product.name,
    product.brand,
    amountText,
    expiry && formatExpiry(expiry, today),
    questionText,
  ]);
  // The screen reader's focus stays on the answer buttons while the product changes.
  useAnnouncement(label);

  return (
    <Card accessible role="group" aria-label={label} alignItems="center" gap="s" paddingVertical="xl">
      <ProductAvatar product={product} isLarge />
      <Text variant="heading" textAlign="center" numberOfLines={3}>
        {product.name}
      </Text>
      <Text variant="caption" textAlign="center">
        {joinDetails([product.brand, amountText])}
      </Text>
      {expiry && (
        <BadgeRow>
          <ExpiryBadge expiry={expiry} today={today} reminderDays={reminderDays} />
        </BadgeRow>
      )}
      <Text variant="strong" textAlign="center" marginTop="s">
        {questionText}
      </Text>
    </Card>
  );
}
