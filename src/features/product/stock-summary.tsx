import type { LocalDate } from '../../domain/calendar/local-date';
import { sumRemainingMilli } from '../../domain/stock/package-order';
import { formatLongDate } from '../../i18n/format-date';
import { formatQuantity } from '../../i18n/format-quantity';
import { pantryStrings } from '../../i18n/pantry';
import { forecastStrings, productStrings } from '../../i18n/product';
import type { ProductStock } from '../../storage/queries/product-stock';
import { Box } from '../../ui/primitives';
import { StatCard } from '../../ui/stat-card';
import { useToday } from '../data-access';

function describeForecast({ forecast, dailyRateMilli, product }: ProductStock, today: LocalDate) {
  switch (forecast.kind) {
    case 'learning':
    case 'noUsableStock':
      return forecastStrings[forecast.kind];
    case 'expiresFirst': {
      const { kind, date } = forecast.expiry;
      return forecastStrings.expiresFirst(kind, formatLongDate(date, today), date < today);
    }
    case 'runsOut': {
      const roundedRateMilli = Number(dailyRateMilli?.toPrecision(2));
      return forecastStrings.runsOut(
        formatLongDate(forecast.date, today),
        formatQuantity({ amountMilli: roundedRateMilli, unit: product.unit }),
      );
    }
  }
}

export function StockSummary({ stock }: { stock: ProductStock }) {
  const { product, packages } = stock;
  const today = useToday();
  return (
    <Box flexDirection="row" flexWrap="wrap" gap="s">
      <StatCard
        label={productStrings.remaining}
        value={formatQuantity({ amountMilli: sumRemainingMilli(packages), unit: product.unit })}
        caption={pantryStrings.packageCount(packages.length)}
      />
      <StatCard {...describeForecast(stock, today)} />
    </Box>
  );
}
