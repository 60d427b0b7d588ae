import { useMemo } from 'react';
import { sumAmountsKurus } from '../../domain/expenses/split-expense';
import { expenseStrings } from '../../i18n/expenses';
import { formatMonth } from '../../i18n/format-month';
import { formatWholeLira } from '../../i18n/format-rounded';
import { joinSpokenParts } from '../../i18n/join-text';
import type { ChartOption } from '../../services/chart-surface';
import type { MonthTotal } from '../../storage/queries/month-summary';
import { Card } from '../../ui/card';
import { Text, useAppTheme } from '../../ui/primitives';
import type { Theme } from '../../ui/theme/create-app-theme';
import { Chart } from '../charts';

function createTrendOption(trend: MonthTotal[], colors: Theme['colors']): ChartOption {
  const lastIndex = trend.length - 1;
  return {
    grid: { left: 60, right: 4, top: 16, bottom: 22 },
    xAxis: {
      type: 'category',
      data: trend.map(({ month }) => formatMonth(month, 'MMM')),
      axisLine: { show: false },
      axisTick: { show: false },
      axisLabel: { color: colors.muted, interval: (index: number) => (lastIndex - index) % 2 === 0 },
    },
    yAxis: {
      type: 'value',
      splitNumber: 2,
      axisLabel: { color: colors.muted, formatter: formatWholeLira },
      splitLine: { lineStyle: { color: colors.divider } },
    },
    series: {
      type: 'bar',
      itemStyle: { color: colors.primary, borderRadius: 4 },
      data: trend.map(({ amountKurus }, index) => ({
        value: amountKurus,
        itemStyle: { opacity: index === lastIndex ? 1 : 0.6 },
      })),
    },
  };
}

/** Appears once a month before the last one of `trend` has expenses. */
export function TrendCard({ trend }: { trend: MonthTotal[] }) {
  const { colors } = useAppTheme();
  const option = useMemo(() => createTrendOption(trend, colors), [trend, colors]);
  // A month without expenses was not recorded, so it is left out of the average.
  const recordedTotals = trend.filter(({ amountKurus }) => amountKurus > 0);
  const earlierTotals = recordedTotals.filter((total) => total !== trend.at(-1));
  if (earlierTotals.length === 0) return null;

  return (
    <Card>
      <Text variant="strong" role="heading">
        {expenseStrings.trend}
      </Text>
      <Text variant="caption">
        {expenseStrings.monthlyAverage(sumAmountsKurus(earlierTotals) / earlierTotals.length)}
      </Text>
      <Chart
        option={option}
        height={120}
        textAlternative={joinSpokenParts(
          recordedTotals.map(
            ({ month, amountKurus }) => `${formatMonth(month)}: ${formatWholeLira(amountKurus)}`,
          ),
        )}
      />
    </Card>
  );
}
