import type { BarSeriesOption, LineSeriesOption, PieSeriesOption } from 'echarts/charts';
import type { GridComponentOption } from 'echarts/components';
import type { ComposeOption } from 'echarts/core';
import type { ComponentType } from 'react';

/** Pie, bar and line series, with `grid`, axes and `markLine`. No other ECharts component is bundled. */
export type ChartOption = ComposeOption<
  PieSeriesOption | BarSeriesOption | LineSeriesOption | GridComponentOption
>;

export type ChartProps = { option: ChartOption; width: number; height: number };

export interface ChartSurface {
  /** Redraws when the identity of `option` changes. It ignores touches; the caller supplies the text alternative. */
  Chart: ComponentType<ChartProps>;
}
