import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { editShoppingItem } from '../../commands/edit-shopping-item';
import { removeShoppingItems } from '../../commands/remove-shopping-items';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { CATEGORIES } from '../../domain/product/category';
import { formatShoppingAmount } from '../../domain/shopping/format-shopping-list-text';
import { parseShoppingAmount } from '../../domain/shopping/parse-shopping-amount';
import { commonStrings } from '../../i18n/common';
import { formStrings } from '../../i18n/forms';
import { formatLastPrice } from '../../i18n/prices';
import { shoppingListStrings } from '../../i18n/shopping-list';
import { categoryNames } from '../../i18n/vocabulary';
import { lastPricesQuery } from '../../storage/queries/prices';
import type { ShoppingItem } from '../../storage/queries/shopping-items';
import { Button } from '../../ui/button';
import { closeScreen } from '../../ui/close-screen';
import { Disclosure } from '../../ui/disclosure';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Text } from '../../ui/primitives';
import { SheetScreen } from '../../ui/sheet-screen';
import { useActiveHome, useExecuteCommand, useStorageQuery, useToday } from '../data-access';
import { allowBlank, ChoiceField, FormTextField, nameSchema, useSheetForm } from '../forms';
import { useShoppingItems } from './use-shopping-items';

const itemSchema = z.object({
  name: nameSchema,
  amount: allowBlank(
    z
      .string()
      .transform((text) => parseShoppingAmount(text))
      .refine((amount) => amount !== null, shoppingListStrings.amountInvalid),
  ),
  note: allowBlank(z.string().trim().max(MAX_NAME_LENGTH, formStrings.tooLong(MAX_NAME_LENGTH))),
  category: z.enum(CATEGORIES),
});

function EditItemForm({ item: { id: itemId, name, amount, note, category } }: { item: ShoppingItem }) {
  const executeCommand = useExecuteCommand();
  const today = useToday();
  const lastPrice = useStorageQuery(lastPricesQuery, useActiveHome().id)[itemId];
  const {
    control,
    formState: { isDirty },
    reset,
    submitForm,
  } = useSheetForm({
    schema: itemSchema,
    defaultValues: { name, amount: amount ? formatShoppingAmount(amount) : '', note: note ?? '', category },
    saveValues: (values): boolean =>
      !isDirty ||
      executeCommand(editShoppingItem, { itemId, ...values }, () => shoppingListStrings.updated(values.name))
        .isSaved,
  });
  const selectedCategory = useWatch({ control, name: 'category' });

  function removeItem(): void {
    if (
      !executeCommand(removeShoppingItems, { itemIds: [itemId] }, () => shoppingListStrings.removed(name))
        .isSaved
    )
      return;
    reset();
    closeScreen();
  }

  return (
    <SheetScreen
      title={shoppingListStrings.editTitle}
      footer={<Button label={commonStrings.save} onPress={submitForm} />}
    >
      <FormTextField control={control} name="name" label={shoppingListStrings.name} />
      <FormTextField
        control={control}
        name="amount"
        label={shoppingListStrings.amount}
        placeholder={shoppingListStrings.amountPlaceholder}
        autoCapitalize="none"
      />
      <FormTextField
        control={control}
        name="note"
        label={shoppingListStrings.note}
        placeholder={shoppingListStrings.notePlaceholder}
      />
      {lastPrice && <Text variant="caption">{formatLastPrice(lastPrice, today)}</Text>}
      <Disclosure title={shoppingListStrings.selectedCategory(categoryNames[selectedCategory])}>
        <ChoiceField
          control={control}
          name="category"
          label={shoppingListStrings.category}
          options={CATEGORIES}
          getOptionLabel={(option) => categoryNames[option]}
        />
      </Disclosure>
      <Button variant="danger" icon={Trash} label={shoppingListStrings.remove} onPress={removeItem} />
    </SheetScreen>
  );
}

export function EditItemScreen() {
  const { itemId } = useLocalSearchParams<{ itemId?: string }>();
  const items = useShoppingItems();
  // Renaming or deleting removes the row while the sheet is still closing.
  const [item] = useState(() => items.find(({ id }) => id === itemId));
  return item ? <EditItemForm item={item} /> : <NotFoundScreen />;
}
