import { buildRows } from '../ocr/build-rows';
import type { TextLine } from '../ocr/text-line';
import { findImpossibleNutrients } from '../product/check-nutrients';
import { createNutrients, type Nutrients, UNKNOWN_NUTRIENTS } from '../product/nutrients';
import { type Entry, listEntries } from './list-entries';
import { locateTable } from './locate-table';
import { areRowsMisaligned, pairCellsByOrder, pairCellsByRow } from './pair-cells';
import { type Energy, readEnergy } from './read-energy';
import { type Cell, readMasses } from './read-masses';
import { type Column, selectColumn } from './select-column';
import { type Token, tokenizeLabel } from './tokenize-label';
import { clearImplausibleNutrients, crossCheckNutrients, isConfirmedByEnergy } from './verify-nutrients';

type Table = { tokens: Token[]; entries: Entry[]; column: Column; energy: Energy };

/** The front of a pack repeats the energy per serving, so the row below the per-100 heading is preferred. */
function findEnergyEntry(entries: Entry[], headingIndex: number): Entry | undefined {
  const energyEntries = entries.filter(
    ({ name, values }) => name === 'energy' && values.some(({ unit }) => unit !== 'g'),
  );
  return (
    energyEntries.find(({ values }) => values.some(({ index }) => index > headingIndex)) ?? energyEntries[0]
  );
}

/** Returns the index at which the table's values start. Skew can put the energy in the row above its name. */
function findStartIndex(tokens: Token[], energyEntry: Entry | undefined): number | undefined {
  const firstValue = energyEntry?.values[0];
  if (!firstValue || firstValue.centerX === null) return firstValue?.index;
  return tokens.find(({ rowIndex }) => rowIndex >= firstValue.rowIndex - 1)?.index;
}

/** Returns the masses that are the same in all of the `pairings` that `kcal` confirms. */
function findAgreedMasses(pairings: Cell[][], kcal: number | null): Nutrients | null {
  const [reading, ...otherReadings] = pairings
    .map(readMasses)
    .filter((masses) => isConfirmedByEnergy(masses, kcal))
    .filter((masses) => findImpossibleNutrients(masses).length === 0);
  if (!reading) return null;
  return createNutrients((name) =>
    otherReadings.every((other) => other[name] === reading[name]) ? reading[name] : null,
  );
}

/** Keeps `massesByRow` unless the energy confirms another pairing of names and values, or the rows are shifted. */
function correctPairing(massesByRow: Nutrients, { tokens, entries, column, energy }: Table): Nutrients {
  const kcal = energy.kcal ?? energy.kcalFromKj;
  if (isConfirmedByEnergy(massesByRow, kcal)) return massesByRow;

  const lastEnergyIndex = Math.max(...energy.values.map(({ index }) => index));
  const tokensAfterEnergy = tokens.filter(({ index }) => index > lastEnergyIndex);
  const massesByOrder = findAgreedMasses(pairCellsByOrder(entries, tokensAfterEnergy, column), kcal);
  if (massesByOrder) return massesByOrder;
  return areRowsMisaligned(entries, tokensAfterEnergy, column) ? UNKNOWN_NUTRIENTS : massesByRow;
}

function scaleNutrients(nutrients: Nutrients, scale: number): Nutrients {
  return createNutrients((name) => {
    const value = nutrients[name];
    const decimalCount = scale === 1 || name === 'salt' ? 3 : 1;
    return value === null ? null : Number((value * scale).toFixed(decimalCount));
  });
}

/** Reads the values per 100 g or ml from a nutrition table. An unread or doubtful value is `null`. */
export function parseNutritionLabel(lines: readonly TextLine[]): Nutrients {
  const tokens = locateTable(tokenizeLabel(buildRows(lines)));
  const entries = listEntries(tokens);
  const column = selectColumn(tokens, entries);
  if (!column) return { ...UNKNOWN_NUTRIENTS };

  const headingIndex = tokens.find(({ kind }) => kind === 'per100Heading')?.index ?? 0;
  const energyEntry = findEnergyEntry(entries, headingIndex);
  const startIndex = findStartIndex(tokens, energyEntry) ?? headingIndex;
  const values = tokens.filter((token) => token.kind === 'value').filter(({ index }) => index >= startIndex);
  const energy = readEnergy(values, energyEntry, column);

  const massesByRow = readMasses(pairCellsByRow(entries, startIndex, column));
  const masses = correctPairing(massesByRow, { tokens, entries, column, energy });
  const per100 = scaleNutrients(crossCheckNutrients(masses, energy), column.scale);

  // A misread serving size would make every converted value wrong, so a conversion needs a consistent table.
  const isConsistent =
    isConfirmedByEnergy(masses, energy.kcal) && findImpossibleNutrients(per100).length === 0;
  return column.scale === 1 || isConsistent ? clearImplausibleNutrients(per100) : { ...UNKNOWN_NUTRIENTS };
}
