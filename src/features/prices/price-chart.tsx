import { useMemo } from 'react';
import { getInstant } from '../../domain/calendar/local-date';
import {
  calculatePriceChange,
  calculateUnitPriceKurus,
  type PurchasePrice,
} from '../../domain/prices/purchase-price';
import { formatLongDate, formatShortDate } from '../../i18n/format-date';
import { formatWholeLira } from '../../i18n/format-rounded';
import { joinSpokenParts } from '../../i18n/join-text';
import { formatUnitPrice, priceStrings } from '../../i18n/prices';
import type { ChartOption } from '../../services/chart-surface';
import { Box, Text, useAppTheme } from '../../ui/primitives';
import type { Theme } from '../../ui/theme/create-app-theme';
import { Chart } from '../charts';
import { useToday } from '../data-access';

const AXIS_WIDTH = 52;
const SPOKEN_PRICE_COUNT = 12;

function createPriceOption(prices: PurchasePrice[], colors: Theme['colors']): ChartOption {
  return {
    grid: { left: AXIS_WIDTH, right: 8, top: 16, bottom: 10 },
    xAxis: { type: 'value', show: false, min: 'dataMin', max: 'dataMax' },
    yAxis: {
      type: 'value',
      scale: true,
      splitNumber: 2,
      // One lira, because the labels have no kuruş.
      minInterval: 100,
      axisLine: { show: false },
      axisTick: { show: false },
      axisLabel: { color: colors.muted, formatter: formatWholeLira },
      splitLine: { lineStyle: { color: colors.divider } },
    },
    series: {
      type: 'line',
      color: colors.primary,
      symbol: 'circle',
      symbolSize: 6,
      data: prices.map((price) => [getInstant(price.date).getTime(), calculateUnitPriceKurus(price)]),
    },
  };
}

/** `prices` are sorted oldest first. Fewer than two draw nothing. */
export function PriceChart({ prices }: { prices: PurchasePrice[] }) {
  const { colors } = useAppTheme();
  const today = useToday();
  const option = useMemo(() => createPriceOption(prices, colors), [prices, colors]);
  const [firstPrice, ...laterPrices] = prices;
  const lastPrice = laterPrices.at(-1);
  if (!firstPrice || !lastPrice) return null;

  const spokenPrices = prices
    .slice(-SPOKEN_PRICE_COUNT)
    .map((price) => `${formatLongDate(price.date, today)}: ${formatUnitPrice(price)}`);
  return (
    <>
      <Chart
        option={option}
        height={120}
        textAlternative={joinSpokenParts([priceStrings.chart, ...spokenPrices])}
      />
      <Box aria-hidden flexDirection="row" justifyContent="space-between" style={{ paddingLeft: AXIS_WIDTH }}>
        <Text variant="badge">{formatShortDate(firstPrice.date, today)}</Text>
        <Text variant="badge">{formatShortDate(lastPrice.date, today)}</Text>
      </Box>
      <Text variant="caption" color="text" paddingTop="s">
        {priceStrings.describeChange(calculatePriceChange(firstPrice, lastPrice), firstPrice.date, today)}
      </Text>
    </>
  );
}
