import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { NutrientTotal } from '../../domain/health/nutrient-totals';
import { formatNumber } from '../../i18n/format-number';
import { healthStrings } from '../../i18n/health';
import { formatNutrient } from '../../i18n/vocabulary';
import type { ChartOption } from '../../services/chart-surface';
import { Box, Text, useAppTheme } from '../../ui/primitives';
import { Chart } from '../charts';

const DIAMETER = 132;

type CalorieRingProps = { energy: NutrientTotal; targetKcal: number | null; textAlternative: string };

export function CalorieRing({ energy, targetKcal, textAlternative }: CalorieRingProps) {
  const { colors } = useAppTheme();
  const { value: kcal, unknownEntryCount } = energy;
  const fraction = kcal === null || targetKcal === null ? 0 : Math.min(kcal / targetKcal, 1);
  const option = useMemo(
    (): ChartOption => ({
      series: {
        type: 'pie',
        radius: ['82%', '100%'],
        label: { show: false },
        data: [
          { value: fraction, itemStyle: { color: colors.primary } },
          { value: 1 - fraction, itemStyle: { color: colors.subtle } },
        ],
      },
    }),
    [colors, fraction],
  );

  return (
    <Box width={DIAMETER}>
      <Chart option={option} height={DIAMETER} textAlternative={textAlternative} />
      <Box aria-hidden style={StyleSheet.absoluteFill} alignItems="center" justifyContent="center">
        {kcal !== null && unknownEntryCount > 0 && (
          <Text variant="badge" maxFontSizeMultiplier={1.2}>
            {healthStrings.atLeast}
          </Text>
        )}
        <Text variant="heading" maxFontSizeMultiplier={1.2}>
          {kcal === null ? '–' : formatNumber(kcal)}
        </Text>
        <Text variant="badge" maxFontSizeMultiplier={1.2}>
          {targetKcal === null ? 'kcal' : `/ ${formatNutrient('kcal', targetKcal)}`}
        </Text>
      </Box>
    </Box>
  );
}
