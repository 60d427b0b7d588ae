import { mergeRows, omitFields, type Row } from './merge-rows';

function buildRow(createdTimestamp: string, values: Partial<Row> = {}): Row {
  return { id: 'milk', createdTimestamp, fieldTimestamps: {}, isDeleted: false, brand: null, ...values };
}

test('a field that was null at insert loses to an older value', () => {
  expect(mergeRows(buildRow('1', { brand: 'Yayla' }), buildRow('2')).brand).toBe('Yayla');
});

test('a field that was cleared later stays cleared', () => {
  const clearedRow = buildRow('1', { fieldTimestamps: { brand: '2' } });
  expect(mergeRows(buildRow('1', { brand: 'Yayla' }), clearedRow)).toEqual(clearedRow);
});

test('two inserts of one id merge alike in both directions', () => {
  const [olderRow, newerRow] = [buildRow('1', { brand: 'Yayla' }), buildRow('2', { brand: 'Ova' })];
  const expected = buildRow('1', { brand: 'Ova', fieldTimestamps: { brand: '2', isDeleted: '2' } });
  expect([mergeRows(olderRow, newerRow), mergeRows(newerRow, olderRow)]).toEqual([expected, expected]);
});

test('an omitted field leaves the stored row as it is', () => {
  const storedRow = buildRow('1', { brand: 'Yayla' });
  const receivedRow = buildRow('1', { brand: 'Ova', fieldTimestamps: { brand: '2' } });
  expect(mergeRows(storedRow, omitFields(receivedRow, ['brand']))).toBe(storedRow);
});
