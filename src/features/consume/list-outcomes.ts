import { type Category, isFoodCategory } from '../../domain/product/category';
import { CONSUMPTION_OUTCOMES, type ConsumptionOutcome } from '../../domain/stock/consumption';

export function listOutcomes(category: Category): ConsumptionOutcome[] {
  return CONSUMPTION_OUTCOMES.filter((outcome) => outcome !== 'eaten' || isFoodCategory(category));
}
