import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useLayoutEffect, useRef } from 'react';
import { EntryCountContext, ListCell } from './list-cell';
import type { ListEntry } from './list-entries';

export type VirtualListRef = FlashListRef<ListEntry>;

type VirtualListProps = Pick<
  FlashListProps<ListEntry>,
  'contentContainerStyle' | 'ItemSeparatorComponent' | 'renderScrollComponent' | 'overrideProps'
> & {
  ref?: Ref<VirtualListRef>;
  entries: ListEntry[];
  /** The header and the footer are never recycled, so text fields belong there. */
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
};

/** Mounts only the entries near the viewport. It fills its parent. */
export function VirtualList({ entries, header, footer, emptyState, ...listProps }: VirtualListProps) {
  const entryCountRef = useRef(entries.length);
  useLayoutEffect(() => {
    entryCountRef.current = entries.length;
  }, [entries.length]);

  return (
    <EntryCountContext value={entryCountRef}>
      <FlashList
        data={entries}
        CellRendererComponent={ListCell}
        renderItem={({ item: entry }) => entry.render()}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListEmptyComponent={emptyState}
        // The default keeps the visible rows in position, which hides a row added at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        // A pooled cell can keep an index beyond a list that has shrunk, and rendering it throws:
        // https://github.com/Shopify/flash-list/issues/2440
        maxItemsInRecyclePool={0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        {...listProps}
      />
    </EntryCountContext>
  );
}

/** Centres the entry with `key` in the viewport, whether or not it is mounted. */
export function scrollToEntry(list: VirtualListRef, key: string): void {
  const item = list.props.data?.find((entry) => entry.key === key);
  if (item) list.scrollToItem({ item, viewPosition: 0.5, animated: false });
}
