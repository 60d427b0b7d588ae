import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { Product } from '../../domain/product/product';
import { createProductDraft } from '../../domain/shopping/shopping-item';
import { shoppingListStrings } from '../../i18n/shopping-list';
import { IconButton } from '../../ui/icon-button';
import { useAddItems } from './use-add-items';

export function AddToListButton({ product }: { product: Pick<Product, 'id' | 'name' | 'category'> }) {
  const addItems = useAddItems();
  return (
    <IconButton
      icon={ShoppingBasket}
      label={shoppingListStrings.addProduct}
      onPress={() => addItems([createProductDraft(product)])}
    />
  );
}
