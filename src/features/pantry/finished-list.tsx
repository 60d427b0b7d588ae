import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { joinDetails } from '../../i18n/join-text';
import { pantryStrings } from '../../i18n/pantry';
import { finishedProductsQuery } from '../../storage/queries/pantry';
import type { ProductSummary } from '../../storage/queries/products';
import { GroupedList } from '../../ui/grouped-list';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { ProductAvatar } from '../../ui/product-avatar';
import { useActiveHome, useStorageQuery } from '../data-access';
import { groupPantryItems } from './group-pantry-items';
import { PantryEmptyState } from './pantry-empty-state';

function FinishedRow({ product }: { product: ProductSummary }) {
  const params = { productId: product.id };
  return (
    <ListRow
      leading={<ProductAvatar product={product} />}
      title={product.name}
      subtitle={joinDetails([product.brand, pantryStrings.finished])}
      onPress={() => router.navigate({ pathname: '/product', params })}
      accessory={
        <IconButton
          variant="secondary"
          icon={Plus}
          label={pantryStrings.restock(product.name)}
          onPress={() => router.navigate({ pathname: '/add-package', params })}
        />
      }
    />
  );
}

export function FinishedList({ searchText }: { searchText: string }) {
  const products = useStorageQuery(finishedProductsQuery, useActiveHome().id);
  return (
    <GroupedList
      groups={groupPantryItems(
        products.map((product) => ({ product })),
        searchText,
      )}
      getItemKey={({ product }) => product.id}
      renderItem={({ product }) => <FinishedRow product={product} />}
      emptyState={<PantryEmptyState filter="finished" searchText={searchText} />}
    />
  );
}
