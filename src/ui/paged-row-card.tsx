import { type ReactNode, useState } from 'react';
import { pagingStrings } from '../i18n/paging';
import { Button } from './button';
import { RowCard } from './card';

const PAGE_ROW_COUNT = 50;

type PagedRowCardProps<Item> = { items: Item[]; renderItem: (item: Item, index: number) => ReactNode };

/** A card for a long list within a scrolling screen, where it cannot be virtualised. Each row needs a `key`. */
export function PagedRowCard<Item>({ items, renderItem }: PagedRowCardProps<Item>) {
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  return (
    <RowCard>
      {items.slice(0, rowCount).map(renderItem)}
      {items.length > rowCount && (
        <Button
          variant="text"
          label={pagingStrings.showMore(items.length - rowCount)}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </RowCard>
  );
}
