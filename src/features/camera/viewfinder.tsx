import type { PropsWithChildren } from 'react';
import { Box, Text } from '../../ui/primitives';

/** A frame to aim with, above an instruction and `children`. */
export function Viewfinder({
  aspectRatio,
  instruction,
  children,
}: PropsWithChildren<{ aspectRatio: number; instruction: string }>) {
  return (
    <Box flexGrow={1} alignItems="center" justifyContent="center" gap="m">
      <Box
        width="80%"
        maxWidth={360}
        aspectRatio={aspectRatio}
        borderRadius="sheet"
        borderWidth={3}
        borderColor="primary"
      />
      <Box paddingHorizontal="l" paddingVertical="s" borderRadius="card" backgroundColor="scrim">
        <Text textAlign="center">{instruction}</Text>
      </Box>
      {children}
    </Box>
  );
}
