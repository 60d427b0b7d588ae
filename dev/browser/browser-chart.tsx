import { use as registerModules } from 'echarts/core';
import { SVGRenderer } from 'echarts/renderers';
import { useChart } from '../../src/adapters/chart/use-chart';
import type { ChartProps } from '../../src/services/chart-surface';

registerModules(SVGRenderer);

export default function BrowserChart(props: ChartProps) {
  return <div ref={useChart(props)} />;
}
