import type { PropsWithChildren } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { formStrings } from '../../i18n/forms';
import { packageStrings } from '../../i18n/packages';
import { Disclosure } from '../../ui/disclosure';
import { DateField, FormTextField } from '../forms';
import type { PackageInput } from './package-schema';

/** `children` appear under the price. */
export function PurchaseFields({ children }: PropsWithChildren) {
  const { control } = useFormContext<PackageInput>();
  const { errors, defaultValues } = useFormState({ control });
  return (
    <Disclosure
      title={packageStrings.purchaseDetails}
      mustExpand={Boolean(errors.priceKurus ?? errors.purchasedOn ?? defaultValues?.priceKurus)}
    >
      <FormTextField
        control={control}
        name="priceKurus"
        label={packageStrings.price}
        placeholder={formStrings.optional}
        keyboardType="decimal-pad"
      />
      {children}
      <DateField control={control} name="purchasedOn" direction="past" label={packageStrings.purchaseDate} />
    </Disclosure>
  );
}
