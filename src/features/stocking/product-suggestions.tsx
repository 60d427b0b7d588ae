import { useMemo } from 'react';
import { createProductSuggester } from '../../domain/product/suggest-products';
import type { DraftProductReference } from '../../domain/stocking/stocking-draft';
import { joinDetails } from '../../i18n/join-text';
import { categoryNames } from '../../i18n/vocabulary';
import { householdProductsQuery } from '../../storage/queries/household-products';
import { RowCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { ProductAvatar } from '../../ui/product-avatar';
import { useActiveHome, useStorageQuery } from '../data-access';

const SUGGESTION_COUNT = 8;

type ProductSuggestionsProps = { text: string; onChoose: (reference: DraftProductReference) => void };

/** The household's products and the catalogue's foods that match `text`. */
export function ProductSuggestions({ text, onChoose }: ProductSuggestionsProps) {
  const householdProducts = useStorageQuery(householdProductsQuery, useActiveHome().id);
  const suggestProducts = useMemo(() => createProductSuggester(householdProducts), [householdProducts]);
  return (
    <RowCard>
      {suggestProducts(text, SUGGESTION_COUNT).map(({ productId, ...product }) => (
        <ListRow
          key={productId ?? product.name}
          leading={<ProductAvatar product={product} />}
          title={product.name}
          subtitle={joinDetails([product.brand, categoryNames[product.category]])}
          onPress={() =>
            onChoose(productId ? { kind: 'stored', productId } : { kind: 'name', name: product.name })
          }
        />
      ))}
    </RowCard>
  );
}
