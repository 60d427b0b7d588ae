import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { MILLI_PER_UNIT } from '../../domain/quantity/quantity';
import { formatExpiry } from '../../i18n/format-expiry';
import { formatQuantity } from '../../i18n/format-quantity';
import { joinDetails, joinSpokenParts } from '../../i18n/join-text';
import { leftoverStrings } from '../../i18n/leftovers';
import { pantryStrings } from '../../i18n/pantry';
import { leftoversQuery, type ProductLeftover } from '../../storage/queries/leftovers';
import { settingsQuery } from '../../storage/queries/settings';
import { Badge, BadgeRow } from '../../ui/badge';
import { EmptyState } from '../../ui/empty-state';
import { ExpiryBadge } from '../../ui/expiry-badge';
import { GroupedList } from '../../ui/grouped-list';
import { ListRow } from '../../ui/list-row';
import { ProductAvatar } from '../../ui/product-avatar';
import { Screen } from '../../ui/screen';
import { StackHeader } from '../../ui/stack-header';
import { useActiveHome, useStorageQuery, useToday } from '../data-access';
import { useDietMark } from '../diet';

/** A prediction is shown in whole pieces, or with two significant digits. */
function formatLeftover({
  product: { unit },
  remainingMilli,
  leftoverMilli,
}: ProductLeftover): string | null {
  if (leftoverMilli === null) return null;
  const isCounted = unit === 'pcs' && remainingMilli > MILLI_PER_UNIT;
  const amountMilli = isCounted
    ? Math.ceil(leftoverMilli / MILLI_PER_UNIT) * MILLI_PER_UNIT
    : Number(leftoverMilli.toPrecision(2));
  return amountMilli >= remainingMilli || leftoverMilli === remainingMilli
    ? leftoverStrings.allLeftOver
    : leftoverStrings.leftoverAmount(formatQuantity({ amountMilli, unit }));
}

function LeftoverRow({ leftover }: { leftover: ProductLeftover }) {
  const { product, expiry, packageCount, remainingMilli } = leftover;
  const today = useToday();
  const { reminderDays } = useStorageQuery(settingsQuery);
  const dietMark = useDietMark(product.id);
  const details = [
    formatQuantity({ amountMilli: remainingMilli, unit: product.unit }),
    packageCount > 1 && pantryStrings.packageCount(packageCount),
    formatLeftover(leftover),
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
        formatExpiry(expiry, today),
      ])}
      onPress={() => router.navigate({ pathname: '/product', params: { productId: product.id } })}
    >
      <BadgeRow>
        {dietMark && <Badge {...dietMark} />}
        <ExpiryBadge expiry={expiry} today={today} reminderDays={reminderDays} />
      </BadgeRow>
    </ListRow>
  );
}

export function LeftoversScreen() {
  const leftovers = useStorageQuery(leftoversQuery, { homeId: useActiveHome().id, today: useToday() });
  return (
    <Screen>
      <StackHeader title={leftoverStrings.title} />
      <GroupedList
        groups={[
          {
            title: leftoverStrings.predictedGroup,
            items: leftovers.filter(({ leftoverMilli }) => leftoverMilli !== null),
          },
          {
            title: leftoverStrings.unknownRateGroup,
            items: leftovers.filter(({ leftoverMilli }) => leftoverMilli === null),
          },
        ]}
        getItemKey={({ product, expiry }) => product.id + JSON.stringify(expiry)}
        renderItem={(leftover) => <LeftoverRow leftover={leftover} />}
        emptyState={<EmptyState icon={CalendarCheck} {...leftoverStrings.emptyState} />}
      />
    </Screen>
  );
}
