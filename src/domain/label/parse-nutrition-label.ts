import { buildRows } from '../ocr/build-rows';
import type { TextLine } from '../ocr/text-line';
import { findImpossibleNutrients } from '../product/check-nutrients';
import { createNutrients, type Nutrients, UNKNOWN_NUTRIENTS } from '../product/nutrients';
import { type Entry, listEntries } from './list-entries';
import { locateTable } from './locate-table';
import { areRowsMisaligned, pairCellsByOrder, pairCellsByRow } from './pair-cells';
import { type Energy, readEnergy } from './read-energy';
import { readMasses } from './read-masses';
import { type Column, selectColumn } from './select-column';
import { type Token, tokenizeLabel } from './tokenize-label';
import { clearImplausibleNutrients, crossCheckNutrients, isConfirmedByEnergy } from './verify-nutrients';

/** The front of a pack repeats the energy per serving, so the row below the per-100 heading is preferred. */
function findEnergyEntry(entries: Entry[], headingIndex: number): Entry | undefined {
  const energyEntries = entries.filter(({ name, values }) => name === 'energy' && values.length > 0);
  return (
    energyEntries.find(({ values }) => values.some(({ index }) => index > headingIndex)) ?? energyEntries[0]
  );
}

/** Returns the masses on which every pairing by order agrees that the energy confirms. */
function readMassesByOrder(
  tokens: Token[],
  entries: Entry[],
  column: Column,
  energy: Energy,
): Nutrients | null {
  const lastEnergyIndex = Math.max(...energy.values.map(({ index }) => index));
  const tokensAfterEnergy = tokens.filter(({ index }) => index > lastEnergyIndex);
  const [reading, ...otherReadings] = pairCellsByOrder(entries, tokensAfterEnergy, column)
    .map(readMasses)
    .filter((masses) => isConfirmedByEnergy(masses, energy.kcal ?? energy.kcalFromKj))
    .filter((masses) => findImpossibleNutrients(masses).length === 0);
  if (!reading) return null;
  return createNutrients((name) =>
    otherReadings.every((other) => other[name] === reading[name]) ? reading[name] : null,
  );
}

function scaleNutrients(nutrients: Nutrients, scale: number): Nutrients {
  return createNutrients((name) => {
    const value = nutrients[name];
    return value === null ? null : Number((value * scale).toFixed(name === 'kcal' ? 1 : 2));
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
  const startIndex = energyEntry?.values[0]?.index ?? headingIndex;
  const values = tokens.filter((token) => token.kind === 'value').filter(({ index }) => index >= startIndex);
  const energy = readEnergy(values, energyEntry, column);

  const massesByRow = readMasses(pairCellsByRow(entries, startIndex, column));
  const unconfirmedMasses = areRowsMisaligned(entries, energy.values) ? UNKNOWN_NUTRIENTS : massesByRow;
  const masses = isConfirmedByEnergy(massesByRow, energy.kcal ?? energy.kcalFromKj)
    ? massesByRow
    : (readMassesByOrder(tokens, entries, column, energy) ?? unconfirmedMasses);
  const per100 = scaleNutrients(crossCheckNutrients(masses, energy), column.scale);

  // A misread serving size would make every converted value wrong, so a conversion needs a consistent table.
  const isConsistent =
    isConfirmedByEnergy(masses, energy.kcal) && findImpossibleNutrients(per100).length === 0;
  return column.scale === 1 || isConsistent ? clearImplausibleNutrients(per100) : { ...UNKNOWN_NUTRIENTS };
}
