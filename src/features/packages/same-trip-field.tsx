import { useController } from 'react-hook-form';
import type { TripMatch } from '../../domain/stocking/match-trip-packages';
import { formatQuantity } from '../../i18n/format-quantity';
import { packageStrings } from '../../i18n/packages';
import { RowCard } from '../../ui/card';
import { SwitchRow } from '../../ui/switch-row';

/** Lets the user say that `tripMatches` are another purchase. */
export function SameTripField({ tripMatches: [match] }: { tripMatches: TripMatch[] }) {
  const { field } = useController<{ isSeparatePurchase: boolean }>({ name: 'isSeparatePurchase' });
  return (
    <RowCard>
      <SwitchRow
        title={packageStrings.sameTrip}
        subtitle={
          match && packageStrings.sameTripHint(match.stock.product.name, formatQuantity(match.stock.size))
        }
        isOn={!field.value}
        onChange={(isSameTrip) => field.onChange(!isSameTrip)}
      />
    </RowCard>
  );
}
