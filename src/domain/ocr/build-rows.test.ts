import fc from 'fast-check';

import { layOutLines, splitLines, tiltLines } from '../../../tests/support/ocr-layout';
import { buildRows } from './build-rows';
import type { BoundingBox, TextLine } from './text-line';

const TABLE = `
EKMEK                %1           *12,50
SÜT 1 L              %1           *39,90
2 X 8,00
AYRAN                %1           *16,00
TOPKDV                             *0,68
TOPLAM                            *68,40`;

const TABLE_ROWS = [
  ['EKMEK', '%1', '*12,50'],
  ['SÜT 1 L', '%1', '*39,90'],
  ['2 X 8,00'],
  ['AYRAN', '%1', '*16,00'],
  ['TOPKDV', '*0,68'],
  ['TOPLAM', '*68,40'],
];

function buildRowTexts(lines: TextLine[]): string[][] {
  return buildRows(lines).map((row) => row.map((line) => line.text));
}

test('groups lines into rows whatever their order', () => {
  const lines = layOutLines(TABLE);
  fc.assert(
    fc.property(fc.shuffledSubarray(lines, { minLength: lines.length }), (shuffledLines) => {
      expect(buildRowTexts(shuffledLines)).toEqual(TABLE_ROWS);
    }),
    { seed: 1 },
  );
});

test.each([-8, -4, -2, 2, 4, 8])('groups the rows of a photo tilted by %d°', (degrees) => {
  expect(buildRowTexts(tiltLines(layOutLines(TABLE), degrees))).toEqual(TABLE_ROWS);
});

test('follows a slope that drifts down curled paper', () => {
  const expectedRows = Array.from({ length: 40 }, (_, index) => [`ÜRÜN ${index}`, '%1', `*${index},00`]);
  const text = expectedRows.map((row) => row.map((cell) => cell.padEnd(16)).join('')).join('\n');
  const curledLines = layOutLines(text).map(({ text, boundingBox }) => {
    const box = boundingBox!;
    const slope = -0.05 + box.y / 10_000;
    return { text, boundingBox: { ...box, y: box.y + box.x * slope } };
  });

  expect(buildRowTexts(curledLines)).toEqual(expectedRows);
});

test('keeps lines without boxes as separate rows in their order', () => {
  expect(buildRowTexts(splitLines('TOPLAM\n\n*68,40'))).toEqual([['TOPLAM'], ['*68,40']]);
});

test('keeps the recognition order of a sideways photo', () => {
  const lines = tiltLines(layOutLines('TOPKDV   *0,68\nTOPLAM   *68,40'), 90);
  expect(buildRowTexts(lines)).toEqual([['TOPKDV'], ['*0,68'], ['TOPLAM'], ['*68,40']]);
});

test('puts a line with an empty box after the positioned rows', () => {
  const lines = [{ text: 'Z NO 12', boundingBox: {} as BoundingBox }, ...layOutLines(TABLE)];
  expect(buildRowTexts(lines)).toEqual([...TABLE_ROWS, ['Z NO 12']]);
});

test('returns no rows for no lines', () => {
  expect(buildRows([])).toEqual([]);
});
