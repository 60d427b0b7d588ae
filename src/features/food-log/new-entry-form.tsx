import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { createCustomFood, findBundledProduct } from '../../domain/health/create-food';
import type { FoodChoice } from '../../domain/health/food-log-entry';
import { getDefaultServing } from '../../domain/health/serving';
import { UNKNOWN_NUTRIENTS } from '../../domain/product/nutrients';
import { sumRemainingMilli } from '../../domain/stock/package-order';
import { foodLogStrings } from '../../i18n/food-log';
import { formatQuantity } from '../../i18n/format-quantity';
import type { ProductStock } from '../../storage/queries/product-stock';
import { useProductStock } from '../data-access';
import { AllergenChips, DietBanner } from '../diet';
import { EntryForm } from './entry-form';
import { useLogFoods } from './use-log-foods';
import { useMealSlotParams } from './use-meal-slot-params';

function createStockOption({ product: { unit }, packages }: ProductStock) {
  if (packages.length === 0) return null;
  const remaining = formatQuantity({ amountMilli: sumRemainingMilli(packages), unit });
  return { unit, title: foodLogStrings.form.takeStock, subtitle: foodLogStrings.picker.remaining(remaining) };
}

export function NewEntryForm({ choice, notice }: { choice: FoodChoice; notice?: ReactNode }) {
  const [initialValues] = useState({ ...choice, slot: useMealSlotParams() });
  const stock = useProductStock(choice.food.productId ?? '');
  const product = stock?.product ?? findBundledProduct(choice.food.foodKey);
  const logFoods = useLogFoods();
  return (
    <EntryForm
      initialValues={initialValues}
      stockOption={stock && createStockOption(stock)}
      notice={
        <>
          {notice}
          {product && <DietBanner productId={product.id} />}
          {product && <AllergenChips product={product} />}
        </>
      }
      submitLabel={foodLogStrings.form.submit}
      saveValues={({ slot, ...enteredChoice }) => logFoods(slot, [enteredChoice])}
      onSaved={() => router.dismissAll()}
    />
  );
}

export function CustomEntryForm({ name, notice }: { name: string; notice?: ReactNode }) {
  const food = createCustomFood(name, UNKNOWN_NUTRIENTS);
  return (
    <NewEntryForm choice={{ food, serving: getDefaultServing(food), changesStock: false }} notice={notice} />
  );
}
