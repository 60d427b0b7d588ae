import { lazy, Suspense } from 'react';
import { View } from 'react-native';
import type { ChartProps, ChartSurface } from '../../src/services/chart-surface';

const BrowserChart = lazy(() => import('./browser-chart'));

function Chart(props: ChartProps) {
  return (
    <View testID="chart" style={{ width: props.width, height: props.height, pointerEvents: 'none' }}>
      <Suspense>
        <BrowserChart {...props} />
      </Suspense>
    </View>
  );
}

export const browserChartSurface: ChartSurface = { Chart };
