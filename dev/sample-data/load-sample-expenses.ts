import type { CommandContext } from '../../src/commands/command';
import { addExpense, setBudget } from '../../src/commands/expenses';
import { addDays } from '../../src/domain/calendar/local-date';
import type { ExpenseCategory, ExpenseItem } from '../../src/domain/expenses/expense';
import { sumPricesKurus } from '../../src/domain/receipt/receipt';
import { getPastPriceKurus } from './past-price';

const HISTORY_DAY_COUNT = 160;
const RECEIPT_INTERVAL_DAYS = 6;
const MONTHLY_BUDGET_KURUS = 15_000_00;

const CASH_EXPENSES: [merchantName: string, ExpenseCategory, amountKurus: number, intervalDays: number][] = [
  ['Pazar', 'produce', 640_00, 7],
  ['Fırın', 'bakery', 85_00, 5],
  ['Kasap', 'meat', 920_00, 15],
  ['Lokanta', 'dining', 780_00, 19],
];

const RECEIPT_ITEMS: [name: string, ExpenseCategory, priceKurus: number][] = [
  ['T.YAGLI SUT 1L', 'dairy', 44_50],
  ['PILIC BONFILE', 'meat', 289_00],
  ['BEYAZ PEYNIR 500G', 'dairy', 164_50],
  ['YUMURTA 15LI', 'dairy', 109_90],
  ['BALDO PIRINC 1KG', 'staples', 98_00],
  ['SIYAH CAY 500G', 'beverages', 139_00],
  ['SIYAH ZEYTIN 400G', 'breakfast', 124_00],
  ['POTIBOR BISKUVI', 'snacks', 22_50],
  ['BULASIK DETERJANI', 'cleaning', 72_00],
  ['YOGURT 1500G', 'dairy', 118_00],
];

function addSampleReceipt(context: CommandContext, homeId: string, daysAgo: number): void {
  // Each trip leaves out different items.
  const items = RECEIPT_ITEMS.filter((_, index) => (index + daysAgo) % 5 !== 4).map(
    ([name, category, priceKurus]): ExpenseItem => ({
      name,
      category,
      kind: 'product',
      quantity: null,
      priceKurus: getPastPriceKurus(priceKurus, daysAgo),
    }),
  );
  addExpense(context, {
    homeId,
    source: 'receipt',
    date: addDays(context.today, -daysAgo),
    amountKurus: sumPricesKurus(items),
    category: 'groceries',
    merchantName: 'Örnek Market',
    note: null,
    items,
  });
}

/** A command that adds five months of receipts and cash expenses, and a budget. */
export function loadSampleExpenses(context: CommandContext, homeId: string): void {
  setBudget(context, { homeId, monthlyKurus: MONTHLY_BUDGET_KURUS });
  for (let daysAgo = 0; daysAgo < HISTORY_DAY_COUNT; daysAgo += RECEIPT_INTERVAL_DAYS) {
    addSampleReceipt(context, homeId, daysAgo);
  }
  for (const [index, [merchantName, category, amountKurus, intervalDays]] of CASH_EXPENSES.entries()) {
    for (let daysAgo = index; daysAgo < HISTORY_DAY_COUNT; daysAgo += intervalDays) {
      addExpense(context, {
        homeId,
        date: addDays(context.today, -daysAgo),
        amountKurus: getPastPriceKurus(amountKurus, daysAgo),
        category,
        merchantName,
        note: null,
        items: [],
      });
    }
  }
}
