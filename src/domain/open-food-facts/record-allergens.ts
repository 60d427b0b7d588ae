import { type Allergen, ALLERGENS } from '../product/allergen';
import { ALLERGEN_TAGS } from './allergen-tags';
import type { ProductFields } from './product-fields';

/** `traces` omits what the product is known to contain. */
export function parseAllergens(fields: ProductFields): { allergens: Allergen[]; traces: Allergen[] } {
  const allergens = ALLERGENS.filter((allergen) => fields.allergens_tags.includes(ALLERGEN_TAGS[allergen]));
  const traces = ALLERGENS.filter((allergen) => fields.traces_tags.includes(ALLERGEN_TAGS[allergen]));
  return { allergens, traces: traces.filter((allergen) => !allergens.includes(allergen)) };
}
