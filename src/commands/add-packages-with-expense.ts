import { getProduct } from '../storage/queries/products';
import { addPackages, type AddPackagesInput } from './add-packages';
import type { CommandContext } from './command';
import { addExpense } from './expenses';

/** Runs `addPackages` and records the price of all the packages as one expense, which a receipt can replace. */
export function addPackagesWithExpense(
  context: CommandContext,
  input: AddPackagesInput,
): ReturnType<typeof addPackages> {
  const result = addPackages(context, input);
  if (!input.priceKurus) return result;

  const product = getProduct(context.transaction, result.productId);
  addExpense(context, {
    homeId: input.homeId,
    source: 'package',
    date: input.purchasedOn,
    amountKurus: input.priceKurus * input.packageCount,
    category: product.category,
    merchantName: null,
    note: product.name,
    items: [],
  });
  return result;
}
