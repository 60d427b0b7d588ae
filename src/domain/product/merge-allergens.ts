import { listProductAllergens } from '../ingredients/list-product-allergens';
import type { Presence } from '../ingredients/substance';
import { type Allergen, ALLERGENS } from './allergen';
import type { Category } from './category';

type AllergenLists = { allergens: Allergen[]; traces: Allergen[] };

type AllergenSource = {
  name: string | null;
  allergens: Allergen[] | null;
  traces: Allergen[] | null;
  ingredientsText: string | null;
};

type StoredRecord = AllergenSource & { barcode: string | null; category: Category | null };

type AllergenCorrection = AllergenSource & {
  dismissedAllergens: Allergen[] | null;
  dismissedTraces: Allergen[] | null;
};

type OptionalList = Allergen[] | null | undefined;

export function getAllergenUnion(...lists: OptionalList[]): Allergen[] {
  return ALLERGENS.filter((allergen) => lists.some((list) => list?.includes(allergen)));
}

export function subtractAllergens(list: Allergen[], removedList: OptionalList): Allergen[] {
  return list.filter((allergen) => !removedList?.includes(allergen));
}

function listDeclaredAllergens({ allergens, traces }: StoredRecord): AllergenLists {
  return { allergens: allergens ?? [], traces: traces ?? [] };
}

/** Without a barcode, the stored name is only what the user typed first. */
function getRecordName({ barcode, name }: StoredRecord): string | null {
  return barcode === null ? null : name;
}

export function listReplacedTexts(record: StoredRecord, correction: AllergenSource | null): string[] {
  if (!correction) return [];
  return [
    correction.ingredientsText === null ? null : record.ingredientsText,
    correction.name === null ? null : getRecordName(record),
  ].filter((text) => text !== null);
}

/** Returns what the record declares, together with what its ingredient list and name show. */
export function listRecordAllergens(record: StoredRecord): AllergenLists {
  const declared = listDeclaredAllergens(record);
  const entries = listProductAllergens({ ...record, ...declared, name: getRecordName(record) }).allergens;
  const listByPresence = (presence: Presence) =>
    entries.filter((entry) => entry.presence === presence).map(({ allergen }) => allergen);
  return {
    allergens: listByPresence('contains'),
    traces: getAllergenUnion(declared.traces, listByPresence('mayContain')),
  };
}

/**
 * Adds the user's allergens to the record's. Only an entry that the user dismissed is left out, so whatever the
 * record declares later appears. `hiddenAllergens` are those that the result understates because of a dismissal.
 */
export function mergeAllergens(
  record: StoredRecord,
  correction: AllergenCorrection | null,
): AllergenLists & { hiddenAllergens: Allergen[] } {
  // A replaced name or ingredient list is no longer analysed with the product, so its allergens count as declared.
  const isTextReplaced = (correction?.name ?? correction?.ingredientsText ?? null) !== null;
  const declared = isTextReplaced ? listRecordAllergens(record) : listDeclaredAllergens(record);
  const allergens = getAllergenUnion(
    correction?.allergens,
    subtractAllergens(declared.allergens, correction?.dismissedAllergens),
  );
  const traces = getAllergenUnion(
    correction?.traces,
    subtractAllergens(declared.traces, correction?.dismissedTraces),
  );
  const hiddenAllergens = subtractAllergens(
    getAllergenUnion(declared.allergens, subtractAllergens(declared.traces, traces)),
    allergens,
  );
  return { allergens, traces, hiddenAllergens };
}
