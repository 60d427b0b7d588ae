import { useMemo } from 'react';
import type { DayTotals, TrackedNutrient } from '../../domain/health/nutrient-totals';
import { formatDate } from '../../i18n/format-date';
import { formatCompactTotal, formatTotal } from '../../i18n/format-intake';
import { formatReference, healthStrings, trackedNutrientNames } from '../../i18n/health';
import { joinSpokenParts } from '../../i18n/join-text';
import type { ChartOption } from '../../services/chart-surface';
import { Box, Text, useAppTheme } from '../../ui/primitives';
import type { Theme } from '../../ui/theme/create-app-theme';
import { Chart } from '../charts';
import { getNutrientColor } from './nutrient-color';

type DailyChartProps = {
  period: 'week' | 'month';
  days: DayTotals[];
  nutrient: TrackedNutrient;
  reference: number | null;
};

function formatWeekdayLabel({ date, totals }: DayTotals, nutrient: TrackedNutrient): string {
  return `${formatDate(date, 'EEE')}\n${formatCompactTotal(totals[nutrient])}`;
}

function createOption({ period, days, nutrient, reference }: DailyChartProps, theme: Theme): ChartOption {
  const { colors } = theme;
  const isWeek = period === 'week';
  const values = days.map(({ totals }) => totals[nutrient].value);
  return {
    grid: { left: 0, right: 0, top: 4, bottom: isWeek ? 40 : 24 },
    xAxis: {
      type: 'category',
      data: days.map((day) => (isWeek ? formatWeekdayLabel(day, nutrient) : formatDate(day.date, 'd'))),
      axisLine: { lineStyle: { color: colors.divider } },
      axisTick: { show: false },
      axisLabel: { color: colors.muted, fontSize: 11, lineHeight: 15, interval: isWeek ? 0 : 4 },
    },
    yAxis: {
      type: 'value',
      show: false,
      max: Math.max(1, ...[reference, ...values].filter((value) => value !== null)),
    },
    series: {
      type: 'bar',
      barWidth: '62%',
      itemStyle: { color: getNutrientColor(theme, nutrient), borderRadius: isWeek ? 6 : 2 },
      // A `null` value draws no bar.
      data: values.map((value, index) => ({
        value,
        itemStyle: { opacity: isWeek && index < values.length - 1 ? 0.65 : 1 },
      })),
      markLine: {
        symbol: 'none',
        label: { show: false },
        lineStyle: { color: colors.muted, type: 'dashed' },
        data: reference === null ? [] : [{ yAxis: reference }],
      },
    },
  };
}

/** One bar for each day, under a dashed line at `reference`. */
export function DailyChart({ period, days, nutrient, reference }: DailyChartProps) {
  const theme = useAppTheme();
  const option = useMemo(
    () => createOption({ period, days, nutrient, reference }, theme),
    [period, days, nutrient, reference, theme],
  );
  const referenceText = formatReference(nutrient, reference);
  const dayDescriptions = days
    .filter(({ entryCount }) => period === 'week' || entryCount > 0)
    .map(({ date, entryCount, totals }) => {
      const total = entryCount === 0 ? healthStrings.noEntries : formatTotal(nutrient, totals[nutrient]);
      return `${formatDate(date, period === 'week' ? 'EEEE' : 'd MMMM')}: ${total}`;
    });

  return (
    <Box>
      {referenceText ? (
        <Text aria-hidden variant="badge" textAlign="right">
          - - {referenceText}
        </Text>
      ) : null}
      <Chart
        option={option}
        height={124}
        textAlternative={joinSpokenParts([trackedNutrientNames[nutrient], referenceText, ...dayDescriptions])}
      />
    </Box>
  );
}
