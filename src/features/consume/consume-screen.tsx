import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { groupBy } from '../../domain/collections/group-by';
import { getDefaultOutcome } from '../../domain/product/product';
import type { ConsumptionOutcome } from '../../domain/stock/consumption';
import { listConsumptionPresets } from '../../domain/stock/consumption-presets';
import { sumRemainingMilli } from '../../domain/stock/package-order';
import { consumeStrings } from '../../i18n/consume';
import { formatExpiry } from '../../i18n/format-expiry';
import { formatQuantity } from '../../i18n/format-quantity';
import { joinDetails } from '../../i18n/join-text';
import type { ProductStock } from '../../storage/queries/product-stock';
import { Button } from '../../ui/button';
import { Chip, ChipRow } from '../../ui/chip';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { SheetScreen } from '../../ui/sheet-screen';
import { useProductStock, useToday } from '../data-access';
import { ChoiceField, createQuantityInput, QuantityField } from '../forms';
import { listOutcomes } from './list-outcomes';
import { AUTOMATIC_PACKAGE, filterPackages, useConsumeForm } from './use-consume-form';

function ConsumeForm({
  stock,
  ...initialValues
}: {
  stock: ProductStock;
  packageId: string;
  outcome: ConsumptionOutcome;
}) {
  const { product, packages } = stock;
  const { unit } = product;
  const today = useToday();
  const { control, setValue, submitForm } = useConsumeForm(stock, initialValues);
  const [packageId, outcome] = useWatch({ control, name: ['packageId', 'outcome'] });
  const chosenPackages = filterPackages(packages, packageId);

  function getPackageLabel(optionId: string): string {
    const option = packages.find(({ id }) => id === optionId);
    if (!option) return consumeStrings.automaticPackage;
    return joinDetails([
      formatQuantity({ amountMilli: option.remainingMilli, unit }),
      option.expiry && formatExpiry(option.expiry, today),
    ]);
  }

  // Packages with the same amount and date share one option.
  const distinctPackageIds = [
    ...groupBy(
      packages.map(({ id }) => id),
      getPackageLabel,
    ).values(),
  ].flatMap((ids) => (ids.includes(packageId) ? [packageId] : ids.slice(0, 1)));

  return (
    <SheetScreen
      title={product.name}
      footer={<Button label={consumeStrings.submit(outcome)} onPress={submitForm} />}
    >
      <ChipRow isScrollable>
        {listConsumptionPresets(product, chosenPackages, null).map(({ kind, amountMilli }) => (
          <Chip
            key={kind}
            label={consumeStrings.presets[kind]}
            onPress={() =>
              setValue('amount', createQuantityInput({ amountMilli, unit }), { shouldValidate: true })
            }
          />
        ))}
      </ChipRow>
      <QuantityField
        control={control}
        name="amount"
        label={consumeStrings.amount}
        placeholder={consumeStrings.remaining(
          formatQuantity({ amountMilli: sumRemainingMilli(chosenPackages), unit }),
        )}
        target={product}
        keyboardType="decimal-pad"
        autoFocus
        onSubmitEditing={submitForm}
      />
      <ChoiceField
        control={control}
        name="outcome"
        label={consumeStrings.outcome}
        hint={consumeStrings.outcomes[outcome].description}
        options={listOutcomes(product.category)}
        getOptionLabel={(option) => consumeStrings.outcomes[option].label}
      />
      {packages.length > 1 && (
        <ChoiceField
          control={control}
          name="packageId"
          label={consumeStrings.package}
          options={[AUTOMATIC_PACKAGE, ...distinctPackageIds]}
          getOptionLabel={getPackageLabel}
        />
      )}
    </SheetScreen>
  );
}

export function ConsumeScreen() {
  const params = useLocalSearchParams<{ productId?: string; packageId?: string; outcome?: string }>();
  const stock = useProductStock(params.productId ?? '');
  // The form stays in view while the sheet closes after the last amount was consumed.
  const [wasInStock] = useState(Boolean(stock?.packages.length));
  if (!stock || !wasInStock) return <NotFoundScreen />;

  return (
    <ConsumeForm
      stock={stock}
      packageId={stock.packages.find(({ id }) => id === params.packageId)?.id ?? AUTOMATIC_PACKAGE}
      outcome={
        listOutcomes(stock.product.category).find((outcome) => outcome === params.outcome) ??
        getDefaultOutcome(stock.product)
      }
    />
  );
}
