import { router } from 'expo-router';
import Minus from 'lucide-react-native/icons/minus';
import { memo } from 'react';
import type { LocalDate } from '../../domain/calendar/local-date';
import { formatExpiry } from '../../i18n/format-expiry';
import { formatQuantity } from '../../i18n/format-quantity';
import { joinDetails, joinSpokenParts } from '../../i18n/join-text';
import { pantryStrings } from '../../i18n/pantry';
import { formatGrade } from '../../i18n/scores';
import type { PantryItem } from '../../storage/queries/pantry';
import { Badge, BadgeRow } from '../../ui/badge';
import { ExpiryBadge } from '../../ui/expiry-badge';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { ProductAvatar } from '../../ui/product-avatar';
import { useDietMark } from '../diet';

type PantryRowProps = {
  item: PantryItem;
  today: LocalDate;
  reminderDays: number;
  onConsume: (productId: string) => void;
};

export const PantryRow = memo(function PantryRow({ item, today, reminderDays, onConsume }: PantryRowProps) {
  const { product, remainingMilli, packageCount, expiry, forecast } = item;
  const dietMark = useDietMark(product.id);
  const details = [
    formatQuantity({ amountMilli: remainingMilli, unit: product.unit }),
    packageCount > 1 && pantryStrings.packageCount(packageCount),
    pantryStrings.forecast(forecast, today, expiry?.date),
  ];

  return (
    <ListRow
      leading={<ProductAvatar product={product} />}
      title={product.name}
      subtitle={joinDetails(details)}
      screenReaderLabel={joinSpokenParts([
        product.name,
        dietMark?.label,
        ...details,
        expiry && formatExpiry(expiry, today),
        product.nutriScore && formatGrade(product.nutriScore, product.isNutriScoreCalculated),
      ])}
      onPress={() => router.navigate({ pathname: '/product', params: { productId: product.id } })}
      accessibilityActions={[{ name: 'consume', label: pantryStrings.consume(product.name) }]}
      onAccessibilityAction={() => onConsume(product.id)}
      accessory={
        <IconButton
          variant="secondary"
          icon={Minus}
          label={pantryStrings.consume(product.name)}
          onPress={() => onConsume(product.id)}
        />
      }
    >
      {(dietMark ?? expiry) && (
        <BadgeRow>
          {dietMark && <Badge {...dietMark} />}
          {expiry && <ExpiryBadge expiry={expiry} today={today} reminderDays={reminderDays} />}
        </BadgeRow>
      )}
    </ListRow>
  );
});
