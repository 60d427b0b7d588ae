import { NUTRIENT_NAMES } from '../product/nutrients';
import type { Entry } from './list-entries';
import type { Cell } from './read-masses';
import type { RowName } from './row-names';
import { type Column, isInColumn, selectValue } from './select-column';
import type { Token, ValueToken } from './tokenize-label';

const PARENT_ROW_NAMES: Partial<Record<RowName, RowName>> = { saturatedFat: 'fat', sugar: 'carbs' };
const MILLIGRAM_ROW_NAMES: RowName[] = ['sodium', 'otherMilligrams'];
const MAX_TOKENS_BETWEEN_NAMES = 20;

/** In a row with more values than columns, `2 6` can be 2,6, so neither number is a value of its own. */
function isPartOfSplitNumber(value: ValueToken, values: ValueToken[], column: Column): boolean {
  if (values.length <= column.centerXs.length) return false;
  return values.some((wholePart, index) => {
    const fractionPart = values[index + 1];
    if (!fractionPart || fractionPart.isLineStart || ![wholePart, fractionPart].includes(value)) return false;
    const areAdjacent = wholePart.unit === null && fractionPart.index === wholePart.index + 1;
    return areAdjacent && !(wholePart.digits + fractionPart.digits).includes('.');
  });
}

function createCell(entry: Entry, column: Column): Cell {
  const value = selectValue(entry.values, column);
  return { entry, value: value && isPartOfSplitNumber(value, entry.values, column) ? null : value };
}

/** Pairs each name with the value beside it. A name that occurs twice counts first from `startIndex` on. */
export function pairCellsByRow(entries: Entry[], startIndex: number, column: Column): Cell[] {
  const entriesWithValues = entries.filter(({ name, values }) => name !== 'energy' && values.length > 0);
  const rankedEntries = [
    ...entriesWithValues.filter(({ nameToken }) => nameToken.index >= startIndex),
    ...entriesWithValues.filter(({ nameToken }) => nameToken.index < startIndex).reverse(),
  ];
  return rankedEntries
    .filter((entry) => rankedEntries.find(({ name }) => name === entry.name) === entry)
    .map((entry) => createCell(entry, column));
}

/** Returns the entries from the energy row to the first repeated name or long gap. */
function listTableEntries(entries: Entry[]): Entry[] {
  const tableEntries: Entry[] = [];
  for (const entry of entries.slice(entries.findIndex(({ name }) => name === 'energy') + 1)) {
    const tokenCount = entry.nameToken.index - (tableEntries.at(-1) ?? entry).nameToken.index;
    if (tokenCount > MAX_TOKENS_BETWEEN_NAMES || tableEntries.some(({ name }) => name === entry.name)) break;
    if (entry.name !== 'energy') tableEntries.push(entry);
  }
  return tableEntries;
}

/** Returns the rows that are printed in grams. A sub-row implies its parent, whose name may be unreadable. */
function listGramRows(tableEntries: Entry[]): Cell['entry'][] {
  return tableEntries
    .filter(({ name }) => !MILLIGRAM_ROW_NAMES.includes(name))
    .flatMap((entry) => {
      const parentName = PARENT_ROW_NAMES[entry.name];
      const isParentMissing = parentName && !tableEntries.some(({ name }) => name === parentName);
      return isParentMissing ? [{ name: parentName, units: [] }, entry] : [entry];
    });
}

/** Returns the masses in `column`, up to the first word after the values of the last name. */
function listGramValues(tokens: Token[], tableEntries: Entry[], column: Column): ValueToken[] {
  const lastNameIndex = tableEntries.at(-1)?.nameToken.index ?? 0;
  const values: ValueToken[] = [];
  for (const token of tokens) {
    if (token.kind === 'word' && (values.at(-1)?.index ?? 0) > lastNameIndex) break;
    if (token.kind === 'value') values.push(token);
  }
  return values.filter((value) => (value.unit ?? 'g') === 'g' && isInColumn(value, column));
}

/**
 * Tells whether names stand beside their neighbors' values. The signs are a unit that does not suit its row,
 * several names without a value, and a name without a value in a table that has a value for every name.
 */
export function areRowsMisaligned(entries: Entry[], tokensAfterEnergy: Token[], column: Column): boolean {
  const tableEntries = listTableEntries(entries);
  const hasForeignUnit = tableEntries.some(({ name, values }) => {
    const unit = selectValue(values, column)?.unit ?? 'g';
    return unit !== 'g' && name !== 'salt' && NUTRIENT_NAMES.some((nutrientName) => nutrientName === name);
  });
  const emptyRowCount = tableEntries.filter(({ values }) => values.length === 0).length;
  const hasAllValues =
    listGramValues(tokensAfterEnergy, tableEntries, column).length >= listGramRows(tableEntries).length;
  return hasForeignUnit || emptyRowCount >= (hasAllValues ? 1 : 2);
}

function listOmissions<Item>(items: Item[]): Item[][] {
  return items.map((omittedItem) => items.filter((item) => item !== omittedItem));
}

/**
 * Pairs the nth name with the nth value, for a table whose rows curve around a can or whose names all precede
 * its values. With one name or one value too many, returns a pairing for each possible omission.
 */
export function pairCellsByOrder(entries: Entry[], tokensAfterEnergy: Token[], column: Column): Cell[][] {
  const tableEntries = listTableEntries(entries);
  const rows = listGramRows(tableEntries);
  const values = listGramValues(tokensAfterEnergy, tableEntries, column);
  const zipCells = (pairedRows: Cell['entry'][], pairedValues: ValueToken[]) =>
    pairedRows.map((entry, index) => ({ entry, value: pairedValues[index] ?? null }));

  if (column.centerXs[0] === null && values.length === 2 * rows.length) {
    // Without boxes, two columns arrive one after the other or interleaved.
    return [
      zipCells(rows, values.slice(column.index * rows.length)),
      zipCells(
        rows,
        values.filter((_, index) => index % 2 === column.index),
      ),
    ];
  }
  if (rows.length === values.length + 1) return listOmissions(rows).map((subset) => zipCells(subset, values));
  if (rows.length + 1 === values.length) return listOmissions(values).map((subset) => zipCells(rows, subset));
  return rows.length === values.length ? [zipCells(rows, values)] : [];
}
