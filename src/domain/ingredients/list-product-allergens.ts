import { type Allergen, ALLERGENS } from '../product/allergen';
import {
  collectProductEvidence,
  type EvidenceCause,
  findStrongest,
  type ProductEvidence,
  type ProductWithIngredients,
} from './collect-product-evidence';
import type { Presence } from './substance';

export type ProductAllergen = { allergen: Allergen; presence: Presence; cause: EvidenceCause };

/**
 * Returns each allergen of `product` once, the contained ones first.
 * Unless `ingredientsStatus` is `verified`, the product can have any other, and else those of `unnamedSources`.
 */
export function listProductAllergens(product: ProductWithIngredients): {
  allergens: ProductAllergen[];
  ingredientsStatus: ProductEvidence['ingredientsStatus'];
  unnamedSources: ProductEvidence['unnamedSources'];
} {
  const { findings, ingredientsStatus, unnamedSources } = collectProductEvidence(product);
  const allergens = ALLERGENS.flatMap((allergen) => {
    const finding = findStrongest(findings.filter(({ substance }) => substance === allergen));
    return finding ? [{ allergen, presence: finding.presence, cause: finding.cause }] : [];
  });
  return {
    allergens: [
      ...allergens.filter(({ presence }) => presence === 'contains'),
      ...allergens.filter(({ presence }) => presence === 'mayContain'),
    ],
    ingredientsStatus,
    unnamedSources: unnamedSources.filter(
      (source) => !allergens.some(({ allergen }) => allergen === source.allergen),
    ),
  };
}
