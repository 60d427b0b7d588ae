import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import { use as registerModules } from 'echarts/core';
import { View } from 'react-native';
import type { ChartProps } from '../../services/chart-surface';
import { useChart } from './use-chart';

registerModules(SVGRenderer);

export function NativeChart(props: ChartProps) {
  const elementRef = useChart(props);
  return (
    <View style={{ width: props.width, height: props.height, pointerEvents: 'none' }}>
      <SvgChart ref={elementRef} handleGesture={false} />
    </View>
  );
}
