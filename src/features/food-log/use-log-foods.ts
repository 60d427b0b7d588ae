import { type FoodLogItem, logFoods } from '../../commands/food-log';
import type { FoodChoice, MealSlot } from '../../domain/health/food-log-entry';
import { convertServing } from '../../domain/health/serving';
import { foodLogStrings } from '../../i18n/food-log';
import { formatServing } from '../../i18n/format-intake';
import { listActivePackages } from '../../storage/queries/packages';
import { getProduct } from '../../storage/queries/products';
import { useExpiryQuestion } from '../consume';
import { useActiveHome, useConnection, useExecuteCommand } from '../data-access';

function describeLoggedFoods([firstChoice, secondChoice]: FoodChoice[], entryCount: number): string {
  if (entryCount === 0) return foodLogStrings.discarded;
  if (!firstChoice || secondChoice) return foodLogStrings.loggedSeveral(entryCount);
  return foodLogStrings.logged(firstChoice.food.name, formatServing(firstChoice.serving));
}

/** Returns a function that logs foods as one undoable action and resolves to whether it was saved. */
export function useLogFoods() {
  const connection = useConnection();
  const homeId = useActiveHome().id;
  const executeCommand = useExecuteCommand();
  const askExpiryQuestion = useExpiryQuestion();

  /** Resolves to `null` when the user cancels the use-by question. */
  async function createItem({ food, serving, changesStock }: FoodChoice): Promise<FoodLogItem | null> {
    const { productId } = food;
    if (!changesStock || productId === null) return { food, serving };
    const product = getProduct(connection, productId);
    const amountMilli = convertServing(food, serving, product.unit);
    if (amountMilli === null) return { food, serving };

    const packages = listActivePackages(connection, { homeId, productId });
    const consumption = await askExpiryQuestion({ product, packages }, { amountMilli, outcome: 'eaten' });
    return consumption && { food, serving, withdrawal: { homeId, productId, ...consumption } };
  }

  return async (slot: MealSlot, choices: FoodChoice[]): Promise<boolean> => {
    const items: FoodLogItem[] = [];
    for (const choice of choices) {
      const item = await createItem(choice);
      if (!item) return false;
      items.push(item);
    }
    const getMessage = (entryIds: string[]) => describeLoggedFoods(choices, entryIds.length);
    return executeCommand(logFoods, { slot, items }, getMessage).isSaved;
  };
}
