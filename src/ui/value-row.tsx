import type { PropsWithChildren } from 'react';
import { joinSpokenParts } from '../i18n/join-text';
import { Box, Text } from './primitives';

type ValueRowProps = PropsWithChildren<{ label: string; value: string; note?: string }>;

/** A label with its figure, which screen readers announce together. `children`, such as a bar, appear under them. */
export function ValueRow({ label, value, note, children }: ValueRowProps) {
  return (
    <Box accessible role="group" aria-label={joinSpokenParts([label, value, note])} gap="xs">
      <Box flexDirection="row" flexWrap="wrap" justifyContent="space-between" columnGap="s">
        <Text variant="caption" color="text">
          {label}
        </Text>
        <Text variant="label" color="text">
          {value}
          {note ? <Text variant="caption"> {note}</Text> : null}
        </Text>
      </Box>
      {children}
    </Box>
  );
}
