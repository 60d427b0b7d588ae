import type { PhraseLists } from '../create-phrase-matcher';
import type { Substance } from '../substance';

export type WordRole =
  /** A food that an allergen statement can name. */
  | 'ingredient'
  /** Any other food or additive. */
  | 'plainFood'
  /** Completes the name before it: süt "tozu". */
  | 'form'
  /** Occurs in a statement without naming anything: "diğer", "ürünlerimizde". */
  | 'filler'
  | 'conjunction'
  | 'otherWord'
  | 'ingredientsHeading'
  | 'nutritionHeading'
  | 'containsVerb'
  | 'traceBeforeList'
  | 'traceAfterList'
  /** Its list can be on either side: "aynı hatta". */
  | 'traceBesideList'
  | 'negationBeforeWord'
  | 'negationAfterWord'
  | 'negationBeforeList'
  | 'negationAfterList'
  /** Cancels the negation beside it: glutensiz "değildir", "not" nut free. */
  | 'denial'
  /** Opens a maker's statement that it uses no pork or alcohol: "hiçbir", "none of". */
  | 'disclaimer';

export type VocabularyEntry = PhraseLists & {
  /** The default is `ingredient`. */
  role?: WordRole;
  substances?: readonly Substance[];
  /** Substances of the usual recipe, which a qualifier rules out: "glutensiz makarna", "laktozsuz süt". */
  usualSubstances?: readonly Substance[];
  /** Substances that depend on an origin that the phrase does not state. */
  possibleSubstances?: readonly Substance[];
  /** The phrase counts only when no other name is beside it. */
  isStandaloneOnly?: boolean;
  /** Comma-separated strings that count inside an unknown word: "Vollmilchpulver", "yağsızsüttozu". */
  fragments?: string;
  /** Comma-separated words that count with one wrong, missing or extra letter. */
  fuzzyWords?: string;
};
