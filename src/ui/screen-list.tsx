import type { ReactNode, Ref } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { FooterLayout } from './footer-layout';
import type { ListEntry } from './list-entries';
import { Box } from './primitives';
import { VirtualList, type VirtualListRef } from './virtual-list';

type ScreenListProps = {
  ref?: Ref<VirtualListRef>;
  /** `contentAbove` and `contentBelow` scroll with `entries` and stay mounted, so their fields keep text and focus. */
  contentAbove?: ReactNode;
  entries: ListEntry[];
  contentBelow?: ReactNode;
  footer?: ReactNode;
};

/** A `ScreenBody` whose content includes a virtualised list. */
export function ScreenList({ ref, contentAbove, entries, contentBelow, footer }: ScreenListProps) {
  return (
    <FooterLayout
      footer={footer}
      renderScrollView={({ bottomOffset, contentPadding }) => (
        <VirtualList
          ref={ref}
          header={
            <Box gap="m" paddingBottom={contentAbove ? 'm' : 'none'}>
              {contentAbove}
            </Box>
          }
          entries={entries}
          footer={<Box gap="m">{contentBelow}</Box>}
          contentContainerStyle={contentPadding}
          // A new component type would remount the fields, so the scroll view's props go through `overrideProps`.
          renderScrollComponent={KeyboardAwareScrollView}
          // Dragging hides the keyboard, and restoring the earlier scroll offset would then oppose the drag.
          overrideProps={{ bottomOffset, disableScrollOnKeyboardHide: true }}
        />
      )}
    />
  );
}
