import type { ReactElement } from 'react';
import type { TextAction } from './button';
import { FLOATING_BUTTON_CLEARANCE } from './floating-button';
import { createCardEntries, createHeadingEntry, type ListEntry } from './list-entries';
import { useAppTheme } from './primitives';
import { SectionHeader } from './section-header';
import { VirtualList } from './virtual-list';

/** `title` is unique within a list. */
export type ListGroup<Item> = { title: string; action?: TextAction; items: Item[] };

type GroupedListProps<Item> = {
  groups: ListGroup<Item>[];
  getItemKey: (item: Item) => string;
  /** Rows are recycled, so a row keeps no state of its own. */
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
};

/** A virtualised list that draws each non-empty group as a titled card. */
export function GroupedList<Item>({ groups, getItemKey, renderItem, ...listProps }: GroupedListProps<Item>) {
  const { spacing } = useAppTheme();

  function createGroupEntries({ title, action, items }: ListGroup<Item>): ListEntry[] {
    if (items.length === 0) return [];
    return [
      createHeadingEntry(title, <SectionHeader title={title} action={action} />),
      ...createCardEntries({
        type: 'item',
        items,
        getKey: (item) => `${title}/${getItemKey(item)}`,
        renderItem,
      }),
    ];
  }

  return (
    <VirtualList
      entries={groups.flatMap(createGroupEntries)}
      contentContainerStyle={{ paddingHorizontal: spacing.l, paddingBottom: FLOATING_BUTTON_CLEARANCE }}
      {...listProps}
    />
  );
}
