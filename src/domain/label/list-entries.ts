import { combineRowNames, type RowName } from './row-names';
import type { Token, ValueToken, ValueUnit } from './tokenize-label';

/** A keyword further than this from a number in running text is an ingredient, not a row name. */
const MAX_WORDS_BEFORE_VALUE = 3;
const MAX_WORDS_BETWEEN_VALUES = 1;
/** A name in several languages wraps onto further rows. */
const MAX_ROWS_BEFORE_VALUE = 2;

/** A row name with the values that follow it, one for each column. */
export type Entry = {
  name: RowName;
  nameToken: Extract<Token, { kind: 'name' }>;
  units: ValueUnit[];
  values: ValueToken[];
};

function isValueOfEntry(value: ValueToken, entry: Entry, wordCount: number): boolean {
  const lastValue = entry.values.at(-1);
  const isNear = wordCount <= (lastValue ? MAX_WORDS_BETWEEN_VALUES : MAX_WORDS_BEFORE_VALUE);
  if (value.centerX === null) return isNear;
  if (!value.isLineStart && !isNear) return false;
  if (lastValue && entry.name !== 'energy') return value.rowIndex === lastValue.rowIndex;
  return value.rowIndex - entry.nameToken.rowIndex <= MAX_ROWS_BEFORE_VALUE;
}

function findCombinedName(entry: Entry, name: RowName, rowIndex: number): RowName | null {
  // Energy has a kJ row and a kcal row, and each can repeat the name.
  if (entry.values.length > 0 && entry.name !== 'energy') return null;
  if (rowIndex - entry.nameToken.rowIndex > 1) return null;
  return combineRowNames(entry.name, name);
}

/** Without boxes, several names can precede all their values, which then seem to belong to the last name. */
function hasValuesOfEarlierNames(entry: Entry, previousEntry: Entry | undefined): boolean {
  return (
    entry.name !== 'energy' &&
    entry.nameToken.centerX === null &&
    entry.values.length > 1 &&
    previousEntry?.values.length === 0
  );
}

/** Gives each value to the name before it. */
export function listEntries(tokens: Token[]): Entry[] {
  const entries: Entry[] = [];
  let wordCount = 0;
  for (const token of tokens) {
    const entry = entries.at(-1);
    if (token.kind === 'name') {
      const combinedName = entry ? findCombinedName(entry, token.name, token.rowIndex) : null;
      if (entry && combinedName) Object.assign(entry, { name: combinedName, nameToken: token });
      else entries.push({ name: token.name, nameToken: token, units: [], values: [] });
      wordCount = 0;
    } else if (token.kind === 'unit') {
      entry?.units.push(token.unit);
    } else if (token.kind === 'value' && entry && isValueOfEntry(token, entry, wordCount)) {
      entry.values.push(token);
      wordCount = 0;
    } else {
      wordCount += 1;
    }
  }
  return entries.map((entry, index) =>
    hasValuesOfEarlierNames(entry, entries[index - 1]) ? { ...entry, values: [] } : entry,
  );
}
