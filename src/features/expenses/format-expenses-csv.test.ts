import { parse } from 'papaparse';
import { buildExpenseFields, buildItem } from '../../../tests/support/expense-builders';
import type { ExpenseFields } from '../../domain/expenses/expense';
import { formatCsvHeader, formatCsvRows } from './format-expenses-csv';

function formatFile(values: Partial<ExpenseFields>): string {
  return formatCsvHeader() + formatCsvRows([buildExpenseFields(values)]);
}

function exportRows(values: Partial<ExpenseFields>) {
  return parse<Record<string, string>>(formatFile(values), {
    delimiter: ';',
    newline: '\r\n',
    header: true,
    skipEmptyLines: true,
  }).data;
}

test('the file has a byte order mark, semicolons, CRLF and a decimal comma without grouping', () => {
  expect(formatFile({ amountKurus: 1234_05, merchantName: 'ŞOK' })).toBe(
    '\uFEFFTarih;Yer;Kategori;Tutar (TL);Not\r\n08.01.2027;ŞOK;Market;1234,05;\r\n',
  );
});

test.each(['=1+1', '+90 212', '-indirim', '@TOPLA(A1)', '=1+1\nikinci satır'])(
  'the note %j is escaped as text',
  (note) => {
    expect(exportRows({ note })).toMatchObject([{ Not: `'${note}` }]);
  },
);

test('a semicolon and quotes stay in their cell', () => {
  expect(exportRows({ merchantName: 'Ali; "Usta"' })).toMatchObject([
    { Yer: 'Ali; "Usta"', Kategori: 'Market' },
  ]);
});

test('a split receipt has one row for each category', () => {
  expect(exportRows({ items: [buildItem('cleaning', 70_00), buildItem('beverages', 30_00)] })).toMatchObject([
    { Kategori: 'Temizlik', 'Tutar (TL)': '70,00' },
    { Kategori: 'İçecek', 'Tutar (TL)': '30,00' },
  ]);
});
