import { analyzeIngredients } from '../ingredients/analyze-ingredients';
import { MAX_INGREDIENTS_LENGTH } from '../limits';
import { type Allergen, ALLERGENS } from '../product/allergen';
import { ALLERGEN_TAGS } from './allergen-tags';
import type { ProductFields } from './product-fields';
import { cleanRecordText } from './record-text';

type AllergenLists = { allergens: Allergen[]; traces: Allergen[] };

/** A term that one chunk cuts in two is whole in the next. */
const CHUNK_OVERLAP_LENGTH = 200;

/** Faulty imports repeat the prefix and join several tags: `en:en-milk-en-nuts`. */
const LANGUAGE_PREFIX_PATTERN = /(?<=^|[\s:-])(?:[a-z]{2}:|en-)/gi;

/** Stands for text that is too long to read without stalling the app, and so could name any allergen. */
const UNREAD_TEXT: AllergenLists = { allergens: [], traces: [...ALLERGENS] };

/** `analyzeIngredients` stops at the length limit, and trace statements come last, so the end is a second chunk. */
function analyzeText(text: string): AllergenLists[] {
  const analyses: AllergenLists[] = [analyzeIngredients(text)];
  if (text.length > MAX_INGREDIENTS_LENGTH)
    analyses.push(analyzeIngredients(text.slice(-MAX_INGREDIENTS_LENGTH)));
  if (text.length > 2 * MAX_INGREDIENTS_LENGTH - CHUNK_OVERLAP_LENGTH) analyses.push(UNREAD_TEXT);
  return analyses;
}

/** The service's taxonomy has no Turkish, so a tag that is not canonical (`tr:Süt`) is read as ingredient text. */
function analyzeTags(tags: string[]): AllergenLists[] {
  let textLength = 0;
  return tags.flatMap((tag) => {
    const allergen = ALLERGENS.find((candidate) => ALLERGEN_TAGS[candidate] === tag);
    if (allergen) return { allergens: [allergen], traces: [] };
    textLength += tag.length;
    if (textLength > MAX_INGREDIENTS_LENGTH) return UNREAD_TEXT;
    return analyzeText(tag.replace(LANGUAGE_PREFIX_PATTERN, ', ').replaceAll('-', ' '));
  });
}

function convertToTraces({ allergens, traces }: AllergenLists): AllergenLists {
  return { allergens: [], traces: [...allergens, ...traces] };
}

/** Combines the tags and the ingredient text in both languages. `traces` omits whatever is in `allergens`. */
export function parseAllergens(fields: ProductFields): AllergenLists {
  const ingredientTexts = new Set([fields.ingredients_text_tr, fields.ingredients_text].filter(Boolean));
  const analyses = [
    ...analyzeTags(fields.allergens_tags),
    ...analyzeTags(fields.traces_tags).map(convertToTraces),
    ...[...ingredientTexts].map(cleanRecordText).flatMap(analyzeText),
  ];
  const contained = new Set(analyses.flatMap(({ allergens }) => allergens));
  const possible = new Set(analyses.flatMap(({ traces }) => traces));
  return {
    allergens: ALLERGENS.filter((allergen) => contained.has(allergen)),
    traces: ALLERGENS.filter((allergen) => possible.has(allergen) && !contained.has(allergen)),
  };
}
