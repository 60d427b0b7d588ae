import { useController } from 'react-hook-form';
import { toggleItem } from '../../domain/collections/toggle-item';
import { formatAllergen } from '../../i18n/diet';
import { productFormStrings } from '../../i18n/product-form';
import { AllergenPicker } from '../../ui/allergen-picker';
import { Box, Text } from '../../ui/primitives';
import type { ProductFormInput } from './product-schema';

const LIST_PRESENCES = { allergens: 'contains', traces: 'mayContain' } as const;

type ListName = keyof typeof LIST_PRESENCES;

export function AllergenField({ listName }: { listName: ListName }) {
  const {
    field: { value, onChange },
  } = useController<ProductFormInput, `product.${ListName}`>({ name: `product.${listName}` });
  return (
    <Box>
      <Text variant="label">{productFormStrings.allergenLists[listName]}</Text>
      <AllergenPicker
        selectedAllergens={value}
        onToggle={(allergen) => onChange(toggleItem(value, allergen))}
        getScreenReaderLabel={(allergen) => formatAllergen(allergen, LIST_PRESENCES[listName])}
      />
    </Box>
  );
}
