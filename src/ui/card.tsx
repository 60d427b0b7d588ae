import { Children, type ComponentProps, type PropsWithChildren } from 'react';
import { Box } from './primitives';

export function Card(props: ComponentProps<typeof Box>) {
  return <Box backgroundColor="card" borderRadius="card" padding="l" {...props} />;
}

/** A card of a few rows with dividers between them. Use `GroupedList` or `ScreenList` for rows that the user can add to. */
export function RowCard({ children }: PropsWithChildren) {
  return (
    <Card padding="none" overflow="hidden">
      {/* The negative margin moves the first row's divider out of view. */}
      <Box style={{ marginTop: -1 }}>
        {Children.map(children, (child) =>
          child ? (
            <Box borderTopWidth={1} borderColor="divider">
              {child}
            </Box>
          ) : null,
        )}
      </Box>
    </Card>
  );
}
