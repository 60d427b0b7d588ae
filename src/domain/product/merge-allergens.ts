import { analyzeIngredients } from '../ingredients/analyze-ingredients';
import { type Allergen, ALLERGENS } from './allergen';

export type AllergenLists = { allergens: Allergen[]; traces: Allergen[] };

type AllergenSource = {
  allergens: Allergen[] | null;
  traces: Allergen[] | null;
  ingredientsText: string | null;
};

type AllergenCorrection = AllergenSource & {
  dismissedAllergens: Allergen[] | null;
  dismissedTraces: Allergen[] | null;
};

type OptionalList = Allergen[] | null | undefined;

export function uniteAllergens(...lists: OptionalList[]): Allergen[] {
  return ALLERGENS.filter((allergen) => lists.some((list) => list?.includes(allergen)));
}

export function subtractAllergens(list: Allergen[], removedList: OptionalList): Allergen[] {
  return list.filter((allergen) => !removedList?.includes(allergen));
}

/** With `isTextReplaced`, the record's ingredient list is out of view, so what it names counts as declared. */
export function listRecordAllergens(record: AllergenSource, isTextReplaced: boolean): AllergenLists {
  const analysis =
    isTextReplaced && record.ingredientsText ? analyzeIngredients(record.ingredientsText) : null;
  return {
    allergens: uniteAllergens(record.allergens, analysis?.allergens),
    traces: uniteAllergens(record.traces, analysis?.traces),
  };
}

/**
 * Adds the user's allergens to the record's. Only an entry that the user dismissed is left out, so whatever the
 * record declares later appears. `hiddenAllergens` are those that the result understates because of a dismissal.
 */
export function mergeAllergens(
  record: AllergenSource,
  correction: AllergenCorrection | null,
): AllergenLists & { hiddenAllergens: Allergen[] } {
  const declared = listRecordAllergens(record, (correction?.ingredientsText ?? null) !== null);
  const allergens = uniteAllergens(
    correction?.allergens,
    subtractAllergens(declared.allergens, correction?.dismissedAllergens),
  );
  const traces = uniteAllergens(
    correction?.traces,
    subtractAllergens(declared.traces, correction?.dismissedTraces),
  );
  const hiddenAllergens = subtractAllergens(
    uniteAllergens(declared.allergens, subtractAllergens(declared.traces, traces)),
    allergens,
  );
  return { allergens, traces, hiddenAllergens };
}
