import { createNameSearch } from './create-name-search';
import type { GenericFood } from './generic-food';
import { listGenericFoods } from './generic-foods';

const searchNames = createNameSearch(listGenericFoods);

/** Returns suggestions for partly typed `text`, best first. */
export function searchGenericFoods(text: string, limit: number): GenericFood[] {
  return searchNames(text, limit);
}
