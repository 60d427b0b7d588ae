import { createContext, type Ref, type RefObject, useContext } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

/** The list's current entry count. It is a ref, so that the handler of an unmounted cell reads it too. */
export const EntryCountContext = createContext<RefObject<number>>({ current: 0 });

type ListCellProps = ViewProps & { index: number; ref: Ref<View> };

/**
 * FlashList throws "index out of bounds" for a layout event that arrives after the list has shrunk below the
 * cell's `index`, which is fatal on a phone: https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({ index, onLayout, ...viewProps }: ListCellProps) {
  const entryCountRef = useContext(EntryCountContext);

  function forwardLayout(event: LayoutChangeEvent): void {
    if (index < entryCountRef.current) onLayout?.(event);
  }

  return <View {...viewProps} onLayout={forwardLayout} />;
}
