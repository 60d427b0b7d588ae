import type { EvidenceCause } from '../ingredients/collect-product-evidence';
import type { Substance } from '../ingredients/substance';

/** From the most serious to the least. No status means that a food is safe. */
export const DIET_STATUSES = ['conflict', 'mayContain', 'notVerified', 'noConflictListed'] as const;

type DietStatus = (typeof DIET_STATUSES)[number];

export type DietReason =
  | (EvidenceCause & { substance: Substance })
  /** One of the product's `dietTags`. It speaks for the diet when the status is `noConflictListed`, else against it. */
  | { kind: 'tag'; tag: string }
  /** Both figures are per 100 of `unit`. */
  | { kind: 'sugar'; sugarGrams: number; limitGrams: number; unit: 'g' | 'ml' }
  /** The ingredient list was read and has no conflict. */
  | { kind: 'notListed' }
  /** The list does not say what the ingredient `words` is made from. */
  | { kind: 'unnamedSource'; words: string }
  | { kind: 'missingIngredients' | 'unreadableIngredients' | 'missingHalalLabel' | 'missingSugar' };

export type DietResult = { status: DietStatus; reason: DietReason };

export type DietWarning = { status: 'conflict' | 'mayContain' };

export function isDietWarning<Result extends DietResult>(result: Result): result is Result & DietWarning {
  return result.status === 'conflict' || result.status === 'mayContain';
}
