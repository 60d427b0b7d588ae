import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { CategoryAmount } from '../../domain/expenses/split-expense';
import { groupSmallestCategories } from '../../domain/expenses/summarize-month';
import { expenseCategoryNames, expenseStrings } from '../../i18n/expenses';
import { formatMoney } from '../../i18n/format-number';
import { formatPercent, formatWholeLira } from '../../i18n/format-rounded';
import { joinSpokenParts } from '../../i18n/join-text';
import type { ChartOption } from '../../services/chart-surface';
import { Box, Text, useAppTheme } from '../../ui/primitives';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { Chart } from '../charts';

const DONUT_HEIGHT = 180;
const TOTAL_MAX_WIDTH = 116;

type Slice = CategoryAmount & { color: string | undefined };

function createDonutOption(slices: Slice[], gapColor: string): ChartOption {
  return {
    series: {
      type: 'pie',
      radius: ['72%', '98%'],
      label: { show: false },
      itemStyle: { borderColor: gapColor, borderWidth: slices.length > 1 ? 2 : 0 },
      data: slices.map(({ amountKurus, color }) => ({ value: amountKurus, itemStyle: { color } })),
    },
  };
}

function LegendRow({
  slice: { category, amountKurus, color },
  totalKurus,
}: {
  slice: Slice;
  totalKurus: number;
}) {
  const isLargeText = useIsLargeText();
  const name = expenseCategoryNames[category];
  const percent = formatPercent(amountKurus / totalKurus);
  return (
    <Box
      accessible
      role="group"
      aria-label={joinSpokenParts([name, percent, formatMoney(amountKurus)])}
      flexDirection="row"
      flexWrap={isLargeText ? 'wrap' : 'nowrap'}
      alignItems="center"
      columnGap="s"
    >
      <Box width={12} height={12} borderRadius="full" style={{ backgroundColor: color }} />
      <Text variant="caption" color="text" flex={1} minWidth={isLargeText ? '85%' : 0}>
        {name}
      </Text>
      <Text variant="caption">{percent}</Text>
      <Text variant="label" color="text" minWidth={60} textAlign="right">
        {formatWholeLira(amountKurus)}
      </Text>
    </Box>
  );
}

type CategoryBreakdownProps = { categoryAmounts: CategoryAmount[]; totalKurus: number };

/** A donut around the total, and a legend that states each slice in text. */
export function CategoryBreakdown({ categoryAmounts, totalKurus }: CategoryBreakdownProps) {
  const { chartColors, colors } = useAppTheme();
  const slices = useMemo(
    () =>
      groupSmallestCategories(categoryAmounts, chartColors.length).map((amount, index) => ({
        ...amount,
        color: chartColors[index],
      })),
    [categoryAmounts, chartColors],
  );
  const option = useMemo(() => createDonutOption(slices, colors.card), [slices, colors.card]);

  return (
    <>
      <Box>
        <Chart
          option={option}
          height={DONUT_HEIGHT}
          textAlternative={expenseStrings.categoryChart(totalKurus)}
        />
        <Box aria-hidden style={StyleSheet.absoluteFill} alignItems="center" justifyContent="center">
          <Text variant="caption" maxFontSizeMultiplier={1.4}>
            {expenseStrings.total}
          </Text>
          <Text variant="heading" maxWidth={TOTAL_MAX_WIDTH} numberOfLines={1} adjustsFontSizeToFit>
            {formatWholeLira(totalKurus)}
          </Text>
        </Box>
      </Box>
      <Box gap="s">
        {slices.map((slice) => (
          <LegendRow key={slice.category} slice={slice} totalKurus={totalKurus} />
        ))}
      </Box>
    </>
  );
}
