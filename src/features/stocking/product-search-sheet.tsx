import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { DraftProductReference } from '../../domain/stocking/stocking-draft';
import { stockingStrings } from '../../i18n/stocking';
import { Button } from '../../ui/button';
import { SheetScreen } from '../../ui/sheet-screen';
import { FormTextField, nameSchema, useAppForm } from '../forms';
import { ProductSuggestions } from './product-suggestions';

export const productNameSchema = z.object({ name: nameSchema });

type ProductSearchSheetProps = { initialName: string; onChoose: (reference: DraftProductReference) => void };

/** Asks for one product: a suggested one, or a new one with the typed name. */
export function ProductSearchSheet({ initialName, onChoose }: ProductSearchSheetProps) {
  const { control, submitForm } = useAppForm({
    schema: productNameSchema,
    defaultValues: { name: initialName },
    isReusable: true,
    saveValues({ name }) {
      onChoose({ kind: 'name', name });
      return true;
    },
  });

  return (
    <SheetScreen
      title={stockingStrings.chooseProduct}
      footer={<Button label={stockingStrings.continue} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={stockingStrings.productName}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
      <ProductSuggestions text={useWatch({ control, name: 'name' })} onChoose={onChoose} />
    </SheetScreen>
  );
}
