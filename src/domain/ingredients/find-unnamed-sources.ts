import { isWithinEditDistance } from '../ocr/edit-distance';
import type { Allergen } from '../product/allergen';
import type { Term } from './match-terms';

/** An ingredient, spelled as in the text, that is often made from `allergen` and whose source the text omits. */
export type UnnamedSource = { allergen: Allergen; words: string };

/** The patterns match folded words. */
type Derivative = { name: RegExp; sources: RegExp; allergens: readonly Allergen[] };

const STARCH_PLANTS = `misir|bugday|patates|pirinc|tap[iy]+oka|manyok|bezelye|nohut|corn|maize|wheat|potato|rice|tapioca|cassava|pea`;
const PROTEIN_SOURCES = `${STARCH_PLANTS}|soya?|soybean|bakla|mercimek|aycicek|kolza|maya|sut|peynir|peyniralti|yumurta|sunflower|rapeseed|yeast|milk|whey|egg`;

/**
 * Labelling law requires an allergenic source to be named, but a record is a volunteer's transcription.
 * Only ingredients for which an allergen is a usual source are listed; it is a rare one for flavourings and spices.
 */
const DERIVATIVES: readonly Derivative[] = [
  {
    name: /^(?:lesitin|lecithin|e322$)/,
    sources: /^(?:so[yj]|aycice|aycekir|kolza|kanola|yumurta|sunflower|rapeseed|canola|egg)/,
    allergens: ['soybeans'],
  },
  {
    name: /^(?:nisasta|starch|e14(?:0[0-5]|1[0-4]|2[0-2]|4[02]|5[01])$)/,
    sources: new RegExp(`^(?:${STARCH_PLANTS})$`),
    allergens: ['gluten'],
  },
  {
    name: /^protein/,
    sources: new RegExp(`^(?:${PROTEIN_SOURCES})$`),
    allergens: ['gluten', 'soybeans'],
  },
  {
    name: /^protein/,
    sources: new RegExp(`^(?:${PROTEIN_SOURCES}|bitkisel|vegetable|plant)$`),
    allergens: ['milk'],
  },
  {
    name: /^(?:hayvansal|animal)$/,
    sources: /^(?:sigir|dana|kuzu|koyun|tavuk|hindi|domuz|sirden|beef|calf|chicken|pork)/,
    allergens: ['milk', 'eggs'],
  },
];

const CORRECTED_SPELLINGS = ['lesitin', 'lecithin', 'nisasta', 'protein'];

/** Reads `lesitn` as `lesitin`. */
function correctSpelling(term: Term): Term {
  if (term.role !== 'unknownWord') return term;
  const text = CORRECTED_SPELLINGS.find((spelling) => isWithinEditDistance(term.text, spelling, 1));
  return text ? { ...term, text } : term;
}

/** These can stand between an ingredient and its source: "mısır bazlı nişasta", "lesitin: ayçiçek". */
const QUALIFIER_ROLES = new Set<Term['role']>(['otherWord', 'filler', 'colon', 'number']);

const MAX_SOURCE_DISTANCE = 5;

/** As in "protein (g) 3". */
const MAX_AMOUNT_DISTANCE = 4;

/** Returns whether a source of `derivative` comes before any other name or separator in `neighbors`. */
function startsWithSource(neighbors: readonly Term[], derivative: Derivative, crossesBrackets: boolean) {
  for (const { role, text } of neighbors) {
    if (derivative.sources.test(text)) return true;
    const isSkipped =
      QUALIFIER_ROLES.has(role) || derivative.name.test(text) || (crossesBrackets && role === 'openBracket');
    if (!isSkipped) return false;
  }
  return false;
}

function hasNamedSource(terms: readonly Term[], index: number, derivative: Derivative): boolean {
  const precedingTerms = terms.slice(Math.max(0, index - MAX_SOURCE_DISTANCE), index).reverse();
  const followingTerms = terms.slice(index + 1, index + 1 + MAX_SOURCE_DISTANCE);
  // "Soya lesitini (E322)" names one ingredient twice, whereas "mısır (nişasta, tuz)" opens a nested list.
  const isSynonym = precedingTerms.slice(0, 2).some(({ text }) => derivative.name.test(text));
  // In "lesitin ayçiçek yağı" a comma is lost, and the plant belongs to the next ingredient.
  const precedesIngredient = followingTerms[0]?.role !== 'openBracket' && followingTerms[1]?.role === 'form';
  return (
    startsWithSource(precedingTerms, derivative, isSynonym) ||
    (!precedesIngredient && startsWithSource(followingTerms, derivative, true))
  );
}

/** A heading word alone is no table: "enerji karışımı" and "nutritional yeast" are ingredients. */
function isNutritionRow(terms: readonly Term[], index: number, headingIndex: number): boolean {
  const neighbors = terms.slice(Math.max(0, index - MAX_AMOUNT_DISTANCE), index + 1 + MAX_AMOUNT_DISTANCE);
  return (
    headingIndex >= 0 &&
    index > headingIndex &&
    terms[index]?.text.startsWith('protein') === true &&
    neighbors.some(({ role }) => role === 'number')
  );
}

export function findUnnamedSources(text: string, textTerms: readonly Term[]): UnnamedSource[] {
  const terms = textTerms.map(correctSpelling);
  const headingIndex = terms.findIndex(({ role }) => role === 'nutritionHeading');
  return DERIVATIVES.flatMap((derivative) => {
    const term = terms.find(
      (candidate, index) =>
        derivative.name.test(candidate.text) &&
        !hasNamedSource(terms, index, derivative) &&
        !isNutritionRow(terms, index, headingIndex),
    );
    if (!term) return [];
    const words = text.slice(term.startIndex, term.endIndex);
    return derivative.allergens.map((allergen) => ({ allergen, words }));
  });
}
