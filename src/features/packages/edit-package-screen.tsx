import { useLocalSearchParams } from 'expo-router';
import { FormProvider } from 'react-hook-form';
import type { Product } from '../../domain/product/product';
import { commonStrings } from '../../i18n/common';
import { packageStrings } from '../../i18n/packages';
import { packageDetailsQuery } from '../../storage/queries/package-details';
import type { Package } from '../../storage/queries/packages';
import { Button } from '../../ui/button';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Text } from '../../ui/primitives';
import { SheetScreen } from '../../ui/sheet-screen';
import { useStorageQuery } from '../data-access';
import { QuantityField } from '../forms';
import { ExpiryField } from './expiry-field';
import { PurchaseFields } from './purchase-fields';
import { useEditPackageForm } from './use-edit-package-form';

function EditPackageForm({ stock, product }: { stock: Package; product: Product }) {
  const form = useEditPackageForm(stock, product);
  return (
    <FormProvider {...form}>
      <SheetScreen
        title={packageStrings.editPackage}
        footer={<Button label={commonStrings.save} onPress={form.submitForm} />}
      >
        <Text variant="strong">{product.name}</Text>
        <QuantityField control={form.control} name="size" label={packageStrings.size} target={product} />
        <QuantityField
          control={form.control}
          name="remaining"
          label={packageStrings.remaining}
          target={product}
        />
        <ExpiryField />
        <PurchaseFields />
      </SheetScreen>
    </FormProvider>
  );
}

export function EditPackageScreen() {
  const { packageId = '' } = useLocalSearchParams<{ packageId?: string }>();
  const details = useStorageQuery(packageDetailsQuery, packageId);
  return details ? <EditPackageForm {...details} /> : <NotFoundScreen />;
}
