import { estimateItemCostKurus } from '../../domain/prices/estimate-item-cost';
import { sumKnownCosts } from '../../domain/prices/purchase-price';
import { joinDetails } from '../../i18n/join-text';
import { priceStrings } from '../../i18n/prices';
import { shoppingListStrings } from '../../i18n/shopping-list';
import { lastPricesQuery } from '../../storage/queries/prices';
import { Text } from '../../ui/primitives';
import { Screen } from '../../ui/screen';
import { TabHeader } from '../../ui/tab-header';
import { useActiveHome, useStorageQuery } from '../data-access';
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
  const lastPrices = useStorageQuery(lastPricesQuery, home.id);
  const { knownKurus, unknownCount } = sumKnownCosts(
    openItems.map((item) => estimateItemCostKurus(item.amount, lastPrices[item.id])),
  );
  const estimate = knownKurus > 0 ? priceStrings.estimatedTotal(knownKurus) : null;

  return (
    <Screen>
      <TabHeader
        overline={joinDetails([home.name, items.length > 0 ? status : null, estimate])}
        title={shoppingListStrings.title}
      >
        {openItems.length > 0 && <ShareListButton items={openItems} />}
      </TabHeader>
      <ItemComposer>
        <ItemList items={items} lastPrices={lastPrices} />
        {/* Below the list, so that no row moves when checking an item hides this note. */}
        {estimate !== null && unknownCount > 0 && (
          <Text variant="caption" paddingHorizontal="l" paddingTop="xs">
            {priceStrings.unpricedItems(unknownCount)}
          </Text>
        )}
      </ItemComposer>
    </Screen>
  );
}
