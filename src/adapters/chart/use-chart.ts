import { type ECharts, init } from 'echarts/core';
// Metro does not tree-shake, so the `echarts/charts` and `echarts/components` barrels would bundle every module.
import 'echarts/lib/chart/bar';
import 'echarts/lib/chart/line';
import 'echarts/lib/chart/pie';
import 'echarts/lib/component/gridSimple';
import 'echarts/lib/component/markLine';
import { useEffect, useRef } from 'react';
import type { ChartProps } from '../../services/chart-surface';

/** Draws into the element that gets the returned ref. The caller registers an SVG renderer. */
export function useChart({ option, width, height }: ChartProps) {
  const elementRef = useRef(null);
  const chartRef = useRef<ECharts>(null);

  useEffect(() => {
    const chart = init(elementRef.current, null, { renderer: 'svg', width, height });
    chartRef.current = chart;
    return () => chart.dispose();
  }, [width, height]);

  useEffect(() => {
    // An animation would render the whole SVG on the JavaScript thread for every frame.
    chartRef.current?.setOption({ animation: false, ...option }, { notMerge: true });
  }, [option, width, height]);

  return elementRef;
}
