import type { Entry } from './list-entries';
import type { Token, ValueToken } from './tokenize-label';

/** As in `Serving size: 1 cup (240 ml)`. */
const MAX_TOKENS_TO_SERVING_SIZE = 5;
const MAX_TOKENS_BETWEEN_HEADINGS = 4;
const SERVING_RATIO_TOLERANCE = 0.06;

export type Column = {
  index: number;
  /** The center of every column of the table; `null` without boxes. */
  centerXs: (number | null)[];
  /** Converts the column's values to values per 100 g or ml. */
  scale: number;
};

/** Returns the rows that have the most common number of values, which is the number of columns. */
function listCompleteRows(entries: Entry[]): ValueToken[][] {
  const rows = entries
    .filter(({ name, values }) => name !== 'energy' && values.length > 0)
    .map(({ values }) => values);
  const groups = rows.map(({ length }) => rows.filter((row) => row.length === length));
  const [largestGroup = []] = groups.sort((first, second) => second.length - first.length);
  return largestGroup.length >= 2 ? largestGroup : [];
}

/** Returns the offsets from `heading` of the serving headings that directly precede or follow it. */
function listServingOffsets(tokens: Token[], heading: Token): number[] {
  return tokens
    .filter(({ kind }) => kind === 'servingHeading')
    .map(({ index }) => index - heading.index)
    .filter((offset) => Math.abs(offset) <= MAX_TOKENS_BETWEEN_HEADINGS);
}

function listColumnCenters(tokens: Token[], rows: ValueToken[][]): (number | null)[] {
  if (!rows[0]) {
    const heading = tokens.find(({ kind }) => kind === 'per100Heading');
    return heading && listServingOffsets(tokens, heading).length > 0 ? [null, null] : [null];
  }
  return rows[0].map((_, index) => {
    const centerXs = rows.flatMap((row) => row[index]?.centerX ?? []).sort((first, second) => first - second);
    return centerXs[Math.floor(centerXs.length / 2)] ?? null;
  });
}

function findNearestIndex(centerXs: (number | null)[], targetX: number): number {
  const distances = centerXs.map((centerX) => Math.abs((centerX ?? Infinity) - targetX));
  return distances.indexOf(Math.min(...distances));
}

function findServingSize(tokens: Token[]): number | null {
  for (const [index, token] of tokens.entries()) {
    if (token.kind !== 'servingHeading') continue;
    if (token.size) return token.size;
    for (const next of tokens.slice(index + 1, index + 1 + MAX_TOKENS_TO_SERVING_SIZE)) {
      if (next.kind === 'name') break;
      if (next.kind === 'value' && (next.unit === 'g' || next.unit === 'ml'))
        return Number(next.digits) || null;
    }
  }
  return null;
}

/** Of two columns, the one per serving is `servingSize` hundredths of the other. */
function findIndexByRatio(rows: ValueToken[][], servingSize: number | null): number | null {
  if (servingSize === null || rows[0]?.length !== 2) return null;
  const matchingIndexes = [0, 1].filter((index) => {
    const matchingRows = rows.filter((row) => {
      const impliedSize = (100 * Number(row[1 - index]?.digits)) / Number(row[index]?.digits);
      return Math.abs(impliedSize / servingSize - 1) <= SERVING_RATIO_TOLERANCE;
    });
    return matchingRows.length >= 2;
  });
  return matchingIndexes.length === 1 ? (matchingIndexes[0] ?? null) : null;
}

function findIndexByHeading(
  tokens: Token[],
  rows: ValueToken[][],
  centerXs: (number | null)[],
): number | null {
  const headings = tokens.filter((token) => token.kind === 'per100Heading');
  const firstValueIndex = rows[0]?.[0]?.index ?? 0;
  const heading = headings.findLast((token) => token.index < firstValueIndex) ?? headings[0];
  if (!heading) return null;
  if (heading.centerX !== null) {
    // A concentrate has two such columns, and the product as sold comes before the prepared one.
    const headingXs = headings.filter(({ rowIndex }) => Math.abs(rowIndex - heading.rowIndex) <= 1);
    return findNearestIndex(centerXs, Math.min(...headingXs.flatMap(({ centerX }) => centerX ?? [])));
  }
  const isServingFirst = (listServingOffsets(tokens, heading).at(-1) ?? 0) < 0;
  return isServingFirst ? centerXs.length - 1 : 0;
}

/** Returns the column that gives values per 100 g or ml, or `null` when the table does not tell. */
export function selectColumn(tokens: Token[], entries: Entry[]): Column | null {
  const rows = listCompleteRows(entries);
  const centerXs = listColumnCenters(tokens, rows);
  const servingSize = findServingSize(tokens);
  const index = findIndexByRatio(rows, servingSize) ?? findIndexByHeading(tokens, rows, centerXs);
  if (index !== null) return { index, centerXs, scale: 1 };
  if (centerXs.length > 1) return null;

  // The per-100 column is the compulsory one, so a single column without a heading is taken for it.
  if (!tokens.some((token) => token.kind === 'servingHeading')) return { index: 0, centerXs, scale: 1 };
  return servingSize === null ? null : { index: 0, centerXs, scale: 100 / servingSize };
}

export function isInColumn(value: ValueToken, column: Column): boolean {
  if (column.centerXs.length === 1 || value.centerX === null) return true;
  return findNearestIndex(column.centerXs, value.centerX) === column.index;
}

/** Returns the one of a row's `values` that stands in `column`. */
export function selectValue(values: ValueToken[], column: Column): ValueToken | null {
  const columnX = column.centerXs[column.index] ?? null;
  if (columnX === null) {
    const columnCount = column.centerXs.length;
    const isIndexReliable = column.index === 0 ? values.length >= columnCount : values.length === columnCount;
    return isIndexReliable ? (values[column.index] ?? null) : null;
  }
  const candidates = values.filter((value) => isInColumn(value, column));
  return (
    candidates[
      findNearestIndex(
        candidates.map(({ centerX }) => centerX),
        columnX,
      )
    ] ?? null
  );
}
