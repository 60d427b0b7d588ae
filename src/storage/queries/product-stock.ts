import type { LocalDate } from '../../domain/calendar/local-date';
import type { Product } from '../../domain/product/product';
import { forecastStock, getDailyRateMilli, type StockForecast } from '../../domain/stock/forecast-stock';
import type { ConsumptionEvent } from '../../domain/stock/predict-run-out-date';
import type { Connection } from '../connection';
import type { StockKey } from '../stock-key';
import { listActivePackages, type Package, STOCK_TABLES } from './packages';
import { findProduct, PRODUCT_TABLES } from './products';
import { getRecentStock } from './recent-stock';
import { defineQuery } from './storage-query';

export type ProductStock = {
  product: Product;
  /** The active packages in consumption order. */
  packages: Package[];
  /** Oldest first. */
  recentConsumption: ConsumptionEvent[];
  forecast: StockForecast;
  dailyRateMilli: number | null;
};

export function findProductStock(
  connection: Connection,
  scope: StockKey & { today: LocalDate },
): ProductStock | null {
  const product = findProduct(connection, scope.productId);
  if (!product) return null;
  const stock = getRecentStock(connection, scope);
  return {
    product,
    packages: listActivePackages(connection, scope),
    recentConsumption: stock.events,
    forecast: forecastStock(stock, scope.today),
    dailyRateMilli: getDailyRateMilli(stock, scope.today),
  };
}

export const productStockQuery = defineQuery(
  'productStock',
  [...PRODUCT_TABLES, ...STOCK_TABLES],
  findProductStock,
);
