import { use, useMemo, useState } from 'react';
import type { ChartOption } from '../../services/chart-surface';
import { useServices } from '../../services/services-context';
import { Box, useAppTheme } from '../../ui/primitives';
import { ScreenFocusContext } from '../../ui/screen-focus-context';

type ChartProps = {
  /** Memoize it: the chart redraws when its identity changes. */
  option: ChartOption;
  height: number;
  /** What the screen reader announces in place of the drawing. */
  textAlternative: string;
};

/** Fills its parent's width, and draws once that width is measured. */
export function Chart({ option, height, textAlternative }: ChartProps) {
  const { chartSurface } = useServices();
  const { chartColors, colors, textVariants } = useAppTheme();
  const [width, setWidth] = useState(0);
  const themedOption = useMemo(
    () => ({
      color: chartColors,
      textStyle: { fontFamily: textVariants.caption.fontFamily, color: colors.muted },
      ...option,
    }),
    [chartColors, colors, textVariants, option],
  );
  // A drawing takes most of a frame, so a hidden tab keeps its last one until it is shown again.
  const isScreenFocused = use(ScreenFocusContext);
  const [drawnOption, setDrawnOption] = useState(themedOption);
  if (isScreenFocused && drawnOption !== themedOption) setDrawnOption(themedOption);

  return (
    <Box
      accessible
      role="img"
      aria-label={textAlternative}
      height={height}
      onLayout={(event) => setWidth(Math.floor(event.nativeEvent.layout.width))}
    >
      {width > 0 && <chartSurface.Chart option={drawnOption} width={width} height={height} />}
    </Box>
  );
}
