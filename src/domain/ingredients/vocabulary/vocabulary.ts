import { ANIMAL_ALLERGENS } from './animal-allergens';
import { COMMON_ENGLISH_WORDS } from './common-english-words';
import { COMMON_TURKISH_WORDS } from './common-turkish-words';
import { DIET_INGREDIENTS } from './diet-ingredients';
import { FRUITS_AND_VEGETABLES } from './fruits-and-vegetables';
import { LOOK_ALIKES } from './look-alikes';
import { PLANT_ALLERGENS } from './plant-allergens';
import { STATEMENT_WORDS } from './statement-words';
import type { VocabularyEntry } from './vocabulary-entry';

/** Evidence comes first, so that it wins when two entries list the same phrase. */
export const VOCABULARY: readonly VocabularyEntry[] = [
  ...PLANT_ALLERGENS,
  ...ANIMAL_ALLERGENS,
  ...DIET_INGREDIENTS,
  ...LOOK_ALIKES,
  ...STATEMENT_WORDS,
  FRUITS_AND_VEGETABLES,
  ...COMMON_TURKISH_WORDS,
  ...COMMON_ENGLISH_WORDS,
];
