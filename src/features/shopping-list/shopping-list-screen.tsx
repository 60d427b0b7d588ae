import { joinDetails } from '../../i18n/join-text';
import { shoppingListStrings } from '../../i18n/shopping-list';
import { Screen } from '../../ui/screen';
import { TabHeader } from '../../ui/tab-header';
import { useActiveHome } from '../data-access';
import { ItemComposer } from './item-composer';
import { ItemList } from './item-list';
import { ShareListButton } from './share-list-button';
import { useShoppingItems } from './use-shopping-items';

export function ShoppingListScreen() {
  const home = useActiveHome();
  const items = useShoppingItems();
  const openItems = items.filter((item) => !item.isChecked);
  const status =
    openItems.length > 0 ? shoppingListStrings.itemCount(openItems.length) : shoppingListStrings.allChecked;

  return (
    <Screen>
      <TabHeader
        overline={joinDetails([home.name, items.length > 0 ? status : null])}
        title={shoppingListStrings.title}
      >
        {openItems.length > 0 && <ShareListButton items={openItems} />}
      </TabHeader>
      <ItemComposer>
        <ItemList items={items} />
      </ItemComposer>
    </Screen>
  );
}
