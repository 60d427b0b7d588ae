import type { ReactElement } from 'react';
import { Box } from './primitives';

/** One cell of a `VirtualList`. */
export type ListEntry = {
  /** Unique within the list. */
  key: string;
  /** A cell is recycled for another entry of the same type, so it keeps no state of its own. */
  type: string;
  render: () => ReactElement;
};

type CardRows<Item> = {
  type: string;
  items: Item[];
  getKey: (item: Item, index: number) => string;
  renderItem: (item: Item) => ReactElement;
};

/** Returns one entry for each of `items`. Together they look like a `RowCard`. */
export function createCardEntries<Item>({ type, items, getKey, renderItem }: CardRows<Item>): ListEntry[] {
  function renderRow(item: Item, index: number) {
    const isFirst = index === 0;
    const isLast = index === items.length - 1;
    const topRadius = isFirst ? 'card' : 'none';
    const bottomRadius = isLast ? 'card' : 'none';
    return (
      <Box
        backgroundColor="card"
        borderColor="divider"
        borderTopWidth={isFirst ? 0 : 1}
        borderTopLeftRadius={topRadius}
        borderTopRightRadius={topRadius}
        borderBottomLeftRadius={bottomRadius}
        borderBottomRightRadius={bottomRadius}
        marginBottom={isLast ? 's' : 'none'}
      >
        {renderItem(item)}
      </Box>
    );
  }

  return items.map((item, index) => ({
    key: getKey(item, index),
    type,
    render: () => renderRow(item, index),
  }));
}

/** Returns the entry for `heading`, which precedes a card's entries. */
export function createHeadingEntry(key: string, heading: ReactElement): ListEntry {
  return { key, type: 'heading', render: () => heading };
}
