import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useLayoutEffect, useRef } from 'react';
import type { TextAction } from './button';
import { FLOATING_BUTTON_CLEARANCE } from './floating-button';
import { EntryCountContext, ListCell } from './list-cell';
import { Box, useAppTheme } from './primitives';
import { SectionHeader } from './section-header';

/** `title` is unique within a list. */
export type ListGroup<Item> = { title: string; action?: TextAction; items: Item[] };

type ListEntry<Item> =
  | { type: 'header'; key: string; title: string; action?: TextAction }
  | { type: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

type GroupedListProps<Item> = {
  groups: ListGroup<Item>[];
  getItemKey: (item: Item) => string;
  /** Rows are recycled, so a row keeps no state of its own. */
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
};

function flattenGroup<Item>(
  { title, action, items }: ListGroup<Item>,
  getItemKey: (item: Item) => string,
): ListEntry<Item>[] {
  if (items.length === 0) return [];
  const itemEntries = items.map((item, index): ListEntry<Item> => ({
    type: 'item',
    key: `${title}/${getItemKey(item)}`,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return [{ type: 'header', key: title, title, action }, ...itemEntries];
}

/** A virtualised list that draws each non-empty group as a titled card. */
export function GroupedList<Item>({
  groups,
  getItemKey,
  renderItem,
  header,
  footer,
  emptyState,
}: GroupedListProps<Item>) {
  const { spacing } = useAppTheme();
  const entries = groups.flatMap((group) => flattenGroup(group, getItemKey));
  const entryCountRef = useRef(entries.length);
  useLayoutEffect(() => {
    entryCountRef.current = entries.length;
  }, [entries.length]);

  function renderEntry({ item: entry }: { item: ListEntry<Item> }) {
    if (entry.type === 'header') return <SectionHeader title={entry.title} action={entry.action} />;
    const topRadius = entry.isFirst ? 'card' : 'none';
    const bottomRadius = entry.isLast ? 'card' : 'none';
    return (
      <Box
        backgroundColor="card"
        borderColor="divider"
        borderTopWidth={entry.isFirst ? 0 : 1}
        borderTopLeftRadius={topRadius}
        borderTopRightRadius={topRadius}
        borderBottomLeftRadius={bottomRadius}
        borderBottomRightRadius={bottomRadius}
        marginBottom={entry.isLast ? 's' : 'none'}
      >
        {renderItem(entry.item)}
      </Box>
    );
  }

  return (
    <EntryCountContext value={entryCountRef}>
      <FlashList
        data={entries}
        CellRendererComponent={ListCell}
        renderItem={renderEntry}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListEmptyComponent={emptyState}
        // The default keeps the visible rows in position, which hides a row added at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: spacing.l, paddingBottom: FLOATING_BUTTON_CLEARANCE }}
      />
    </EntryCountContext>
  );
}
