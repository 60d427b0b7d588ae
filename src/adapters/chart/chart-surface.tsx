import type { ChartProps, ChartSurface } from '../../services/chart-surface';
import { loadChartModule } from '../lazy-modules';

function Chart(props: ChartProps) {
  const { NativeChart } = loadChartModule();
  return <NativeChart {...props} />;
}

export const chartSurface: ChartSurface = { Chart };
