import { router } from 'expo-router';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { checkShoppingItem } from '../../commands/check-shopping-item';
import { removeShoppingItems } from '../../commands/remove-shopping-items';
import type { PurchasePrice } from '../../domain/prices/purchase-price';
import { CATEGORIES } from '../../domain/product/category';
import { shoppingListStrings } from '../../i18n/shopping-list';
import { stockingStrings } from '../../i18n/stocking';
import { categoryNames } from '../../i18n/vocabulary';
import { useServices } from '../../services/services-context';
import type { ShoppingItem } from '../../storage/queries/shopping-items';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { GroupedList } from '../../ui/grouped-list';
import { useExecuteCommand, useToday } from '../data-access';
import { ItemRow } from './item-row';
import { RunningOutStrip } from './running-out-strip';

type ItemListProps = {
  items: ShoppingItem[];
  /** By item id. */
  lastPrices: Record<string, PurchasePrice>;
};

/** The open items in aisle order, then the checked ones. */
export function ItemList({ items, lastPrices }: ItemListProps) {
  const { haptics } = useServices();
  const executeCommand = useExecuteCommand();
  const today = useToday();
  const checkedItems = items.filter((item) => item.isChecked);

  function toggleItem({ id: itemId, name, isChecked: wasChecked }: ShoppingItem): void {
    haptics.playFeedback('selection');
    const message = wasChecked ? shoppingListStrings.unchecked(name) : shoppingListStrings.checked(name);
    executeCommand(checkShoppingItem, { itemId, isChecked: !wasChecked }, () => message);
  }

  function clearCheckedItems(): void {
    const itemIds = checkedItems.map((item) => item.id);
    executeCommand(removeShoppingItems, { itemIds }, () => shoppingListStrings.cleared(itemIds.length));
  }

  const aisleGroups = CATEGORIES.map((category) => ({
    title: categoryNames[category],
    items: items.filter((item) => !item.isChecked && item.category === category),
  }));
  const checkedGroup = {
    title: shoppingListStrings.checkedGroup(checkedItems.length),
    action: { label: stockingStrings.moveToPantry, onPress: () => router.navigate('/stock-list') },
    items: checkedItems,
  };

  return (
    <GroupedList
      groups={[...aisleGroups, checkedGroup]}
      getItemKey={(item) => item.id}
      renderItem={(item) => (
        <ItemRow item={item} lastPrice={lastPrices[item.id]} today={today} onToggle={toggleItem} />
      )}
      header={<RunningOutStrip items={items} />}
      footer={
        checkedItems.length > 0 ? (
          <Button variant="text" label={shoppingListStrings.clearChecked} onPress={clearCheckedItems} />
        ) : undefined
      }
      emptyState={
        <EmptyState
          icon={ShoppingBasket}
          title={shoppingListStrings.emptyTitle}
          message={shoppingListStrings.emptyMessage}
        />
      }
    />
  );
}
