import { useMemo, useState } from 'react';
import type { ChartOption } from '../../services/chart-surface';
import { useServices } from '../../services/services-context';
import { Box, useAppTheme } from '../../ui/primitives';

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

  return (
    <Box
      accessible
      role="img"
      aria-label={textAlternative}
      height={height}
      onLayout={(event) => setWidth(Math.floor(event.nativeEvent.layout.width))}
    >
      {width > 0 && <chartSurface.Chart option={themedOption} width={width} height={height} />}
    </Box>
  );
}
