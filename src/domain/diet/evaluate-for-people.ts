import { collectProductEvidence } from '../ingredients/collect-product-evidence';
import type { Allergen } from '../product/allergen';
import type { Diet } from './diet';
import { DIET_STATUSES, type DietResult, isDietWarning } from './diet-result';
import { type DietProduct, evaluateAllergy, evaluateDiet } from './evaluate-diet';

export type DietPerson = { name: string | null; diets: readonly Diet[]; allergens: readonly Allergen[] };

export type Restriction = { kind: 'allergy'; allergen: Allergen } | { kind: 'diet'; diet: Diet };

export type PersonResult<Person = DietPerson> = DietResult & { person: Person; restriction: Restriction };

/** Even a trace of someone's allergen ranks before a diet conflict. */
function getRank(result: PersonResult): number {
  const statusRank = DIET_STATUSES.indexOf(result.status);
  const isAllergyWarning = result.restriction.kind === 'allergy' && isDietWarning(result);
  return isAllergyWarning ? statusRank : DIET_STATUSES.length + statusRank;
}

/** Returns one result for each restriction of each person: the most serious first, and allergies before diets. */
export function evaluateForPeople<Person extends DietPerson>(
  product: DietProduct,
  people: readonly Person[],
): PersonResult<Person>[] {
  if (people.every(({ diets, allergens }) => diets.length + allergens.length === 0)) return [];
  const evidence = collectProductEvidence(product);
  const results: PersonResult<Person>[] = [
    ...people.flatMap((person) =>
      person.allergens.map((allergen) => ({
        person,
        restriction: { kind: 'allergy', allergen } as const,
        ...evaluateAllergy(product, allergen, evidence),
      })),
    ),
    ...people.flatMap((person) =>
      person.diets.map((diet) => ({
        person,
        restriction: { kind: 'diet', diet } as const,
        ...evaluateDiet(product, diet, evidence),
      })),
    ),
  ];
  return results.sort((left, right) => getRank(left) - getRank(right));
}
