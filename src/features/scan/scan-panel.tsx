import type { PropsWithChildren } from 'react';
import type { DimensionValue } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '../../ui/primitives';

/** A card at the bottom edge of the camera. */
export function ScanPanel({ height, children }: PropsWithChildren<{ height?: DimensionValue }>) {
  return (
    <Box
      height={height}
      overflow="hidden"
      backgroundColor="card"
      borderTopLeftRadius="sheet"
      borderTopRightRadius="sheet"
      style={{ paddingBottom: useSafeAreaInsets().bottom }}
    >
      {children}
    </Box>
  );
}
