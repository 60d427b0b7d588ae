import Share2 from 'lucide-react-native/icons/share-2';
import { formatShoppingListText } from '../../domain/shopping/format-shopping-list-text';
import type { ShoppingItemText } from '../../domain/shopping/shopping-item-text';
import { shoppingListStrings } from '../../i18n/shopping-list';
import { useServices } from '../../services/services-context';
import type { ShoppingItem } from '../../storage/queries/shopping-items';
import { IconButton } from '../../ui/icon-button';
import { showToast } from '../../ui/toast/show-toast';
import { formatBrandedName } from './format-branded-name';

function getItemText(item: ShoppingItem): ShoppingItemText {
  const { category, note, amount } = item;
  return { name: formatBrandedName(item), category, note, quantity: null, unitLabel: null, ...amount };
}

export function ShareListButton({ items }: { items: ShoppingItem[] }) {
  const { sharing } = useServices();

  function shareList(): void {
    sharing
      .shareText(formatShoppingListText(items.map(getItemText)))
      .catch(() => showToast(shoppingListStrings.shareFailed));
  }

  return <IconButton icon={Share2} label={shoppingListStrings.share} onPress={shareList} />;
}
