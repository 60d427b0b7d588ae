import { useController, useFormContext, useWatch } from 'react-hook-form';
import { parseDateInput } from '../../domain/calendar/parse-date';
import { packageExpenseStrings } from '../../i18n/expenses';
import { RowCard } from '../../ui/card';
import { SwitchRow } from '../../ui/switch-row';
import { useToday } from '../data-access';
import type { PackageInput } from './package-schema';
import { useExpenseOffer } from './use-expense-offer';

/** Appears once a price is typed. */
export function ExpenseOfferField() {
  const { control } = useFormContext<PackageInput & { expenseChoice: boolean | null }>();
  const { field } = useController({ control, name: 'expenseChoice' });
  const [priceText, dateText] = useWatch({ control, name: ['priceKurus', 'purchasedOn'] });
  const { resolveOffer } = useExpenseOffer();
  const today = useToday();
  if (priceText.trim() === '') return null;

  const dateResult = parseDateInput(dateText, today, 'past');
  const { isAccepted, isTripRecorded } = resolveOffer(
    field.value,
    dateResult.isValid ? dateResult.value.date : today,
  );
  return (
    <RowCard>
      <SwitchRow
        title={packageExpenseStrings.offer}
        subtitle={isTripRecorded ? packageExpenseStrings.tripRecorded : undefined}
        isOn={isAccepted}
        onChange={field.onChange}
      />
    </RowCard>
  );
}
