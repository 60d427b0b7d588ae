import { render, screen } from '@testing-library/react-native';
import type { ChartOption } from '../../services/chart-surface';
import { chartSurface } from './chart-surface';

jest.useFakeTimers();

function buildChart(type: 'pie' | 'bar' | 'line', color: string, width = 300) {
  const axes: ChartOption = { xAxis: { type: 'category', data: ['a', 'b'] }, yAxis: { type: 'value' } };
  return (
    <chartSurface.Chart
      option={{ ...axes, color, series: { type, data: [1, 2] } }}
      width={width}
      height={200}
    />
  );
}

const countShapes = (props: object) => screen.UNSAFE_queryAllByProps(props).length;

test.each([
  ['pie', 'fill'],
  ['bar', 'fill'],
  ['line', 'stroke'],
] as const)('a %s series is drawn as SVG', (type, colorAttribute) => {
  render(buildChart(type, '#123456'));
  expect(countShapes({ [colorAttribute]: '#123456' })).toBeGreaterThan(0);
});

test('a new option replaces the drawing', () => {
  render(buildChart('bar', '#123456'));
  screen.rerender(buildChart('bar', '#654321'));
  expect(countShapes({ fill: '#123456' })).toBe(0);
  expect(countShapes({ fill: '#654321' })).toBeGreaterThan(0);
});

test('a new width resizes the drawing', () => {
  render(buildChart('bar', '#123456'));
  screen.rerender(buildChart('bar', '#123456', 350));
  expect(countShapes({ bbWidth: 350 })).toBeGreaterThan(0);
});

test('labels are drawn in the font of `textStyle`', () => {
  const option: ChartOption = {
    textStyle: { fontFamily: 'Inter_400Regular' },
    xAxis: { type: 'category', data: ['Şub'] },
    yAxis: { type: 'value' },
  };
  render(<chartSurface.Chart option={option} width={300} height={200} />);
  expect(countShapes({ fontFamily: 'Inter_400Regular' })).toBeGreaterThan(0);
});
