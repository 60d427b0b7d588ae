import { addPackages } from '../../src/commands/add-packages';
import { consumeProduct } from '../../src/commands/consume-product';
import { createHome } from '../../src/commands/create-home';
import { runCommand } from '../../src/commands/run-command';
import { addDays, getInstant, getLocalDate } from '../../src/domain/calendar/local-date';
import { parseQuantity } from '../../src/domain/quantity/parse-quantity';
import type { Connection } from '../../src/storage/connection';
import { findActiveHome } from '../../src/storage/queries/homes';
import { listActivePackages } from '../../src/storage/queries/packages';
import { loadSampleExpenses } from './load-sample-expenses';
import { loadSampleMeals } from './load-sample-meals';
import { getPastPriceKurus } from './past-price';
import { SAMPLE_HOUSEHOLD, type SampleProduct } from './sample-household';
import { SAMPLE_RECORDS } from './sample-records';

const LAST_RESTOCK_DAYS_AGO = 2;

function replayProductHistory(
  connection: Connection,
  homeId: string,
  now: Date,
  sample: SampleProduct,
): void {
  const [name, [firstPurchaseDaysAgo, packageCount, sizeText, priceKurus], shelfLife, usage] = sample;
  const record = SAMPLE_RECORDS.find((candidate) => candidate.name === name);
  const getPastTime = (daysAgo: number) => getInstant(addDays(getLocalDate(now), -daysAgo));

  function stockProduct(daysAgo: number): string {
    const size = parseQuantity(sizeText);
    if (!size) throw new Error(`The size "${sizeText}" of "${name}" does not parse`);
    const purchasedOn = getLocalDate(getPastTime(daysAgo));
    return runCommand(connection, getPastTime(daysAgo), addPackages, {
      homeId,
      product: record ? { kind: 'record', record } : { kind: 'name', name },
      size,
      packageCount,
      expiry: shelfLife && { date: addDays(purchasedOn, shelfLife[0]), kind: shelfLife[1] },
      priceKurus: getPastPriceKurus(priceKurus, daysAgo),
      purchasedOn,
    }).result.productId;
  }

  const stockKey = { homeId, productId: stockProduct(firstPurchaseDaysAgo) };
  if (!usage) return;
  const [amount, intervalDays, outcome] = usage;
  for (let daysAgo = firstPurchaseDaysAgo - intervalDays; daysAgo >= 0; daysAgo -= intervalDays) {
    runCommand(connection, getPastTime(daysAgo), consumeProduct, {
      ...stockKey,
      amountMilli: amount * 1000,
      outcome,
    });
    if (listActivePackages(connection, stockKey).length > 0) continue;
    if (daysAgo < LAST_RESTOCK_DAYS_AGO) return;
    stockProduct(daysAgo);
  }
}

/** Adds purchases, consumption and expenses to the active home, which it creates when there is none. */
export function loadSampleHousehold(connection: Connection, now: Date): void {
  const homeId =
    findActiveHome(connection)?.id ?? runCommand(connection, now, createHome, { name: 'Evim' }).result;
  for (const sample of SAMPLE_HOUSEHOLD) replayProductHistory(connection, homeId, now, sample);
  runCommand(connection, now, loadSampleExpenses, homeId);
  runCommand(connection, now, loadSampleMeals, undefined);
}
