import { useWindowDimensions } from 'react-native';

/** The window's width divided by the font scale, below which text no longer fits beside other content. */
const MIN_ROW_WIDTH = 270;

/** Whether a layout should stack what it otherwise puts in a row. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH;
}
