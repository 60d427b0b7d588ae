import { useController, useWatch } from 'react-hook-form';
import type { LocalDate } from '../../domain/calendar/local-date';
import { getStorageProfile } from '../../domain/stock/storage-profile';
import type { EstimatedProduct } from '../../domain/stocking/estimate-expiry';
import { formatProposedEstimate } from '../../i18n/format-expiry';
import { packageStrings } from '../../i18n/packages';
import { RowCard } from '../../ui/card';
import { SwitchRow } from '../../ui/switch-row';
import { useToday } from '../data-access';
import type { PackageInput } from './package-schema';
import { useExpiryEstimate } from './use-expiry-estimate';

/** Offers the estimated date while no date is entered. It stays out of the date field, where it would look printed. */
export function EstimateField({
  product,
  purchasedOn,
}: {
  product: EstimatedProduct;
  purchasedOn: LocalDate;
}) {
  const { field } = useController<{ usesEstimate: boolean }>({ name: 'usesEstimate' });
  const dateText = useWatch<PackageInput, 'expiry.dateText'>({ name: 'expiry.dateText' });
  const estimate = useExpiryEstimate(product)(purchasedOn);
  const today = useToday();
  if (!estimate || dateText.trim() !== '') return null;

  return (
    <RowCard>
      <SwitchRow
        title={formatProposedEstimate(estimate.date, getStorageProfile(product).storageLocation, today)}
        subtitle={packageStrings.estimateHint}
        isOn={field.value}
        onChange={field.onChange}
      />
    </RowCard>
  );
}
