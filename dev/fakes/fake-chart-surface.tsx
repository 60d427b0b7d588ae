import { useEffect, useId } from 'react';
import { View } from 'react-native';
import type { ChartOption, ChartProps, ChartSurface } from '../../src/services/chart-surface';

export type FakeChartSurface = ChartSurface & {
  /** Returns the `option` of each mounted chart. */
  listOptions(): ChartOption[];
};

export function createFakeChartSurface(): FakeChartSurface {
  const optionsByChartId = new Map<string, ChartOption>();

  function Chart({ option, width, height }: ChartProps) {
    const chartId = useId();
    useEffect(() => void optionsByChartId.set(chartId, option), [chartId, option]);
    useEffect(() => () => void optionsByChartId.delete(chartId), [chartId]);
    return <View testID="chart" style={{ width, height }} />;
  }

  return { Chart, listOptions: () => [...optionsByChartId.values()] };
}
