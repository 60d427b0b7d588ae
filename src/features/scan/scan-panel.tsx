import type { PropsWithChildren } from 'react';
import type { DimensionValue } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '../../ui/primitives';
import { useToastClearance } from '../../ui/toast/toast-offset';

/** A card at the bottom edge of the camera. */
export function ScanPanel({ height, children }: PropsWithChildren<{ height?: DimensionValue }>) {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const measurePanel = useToastClearance(-bottomInset);
  return (
    <Box
      onLayout={measurePanel}
      height={height}
      overflow="hidden"
      backgroundColor="card"
      borderTopLeftRadius="sheet"
      borderTopRightRadius="sheet"
      style={{ paddingBottom: bottomInset }}
    >
      {children}
    </Box>
  );
}
