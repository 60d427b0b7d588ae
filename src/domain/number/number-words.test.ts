import { scaleFraction } from './fraction';
import { parseNumberWords } from './number-words';

test.each([
  ['sifir', 0],
  ['bir', 1],
  ['on bes', 15],
  ['onbes', 15],
  ['altmis alti', 66],
  ['yuz', 100],
  ['iki yuz elli', 250],
  ['bin', 1000],
  ['iki bin bes yuz', 2500],
  ['ceyrek', 0.25],
  ['yarim', 0.5],
  ['bir bucuk', 1.5],
])('reads "%s" as %d', (text, expected) => {
  expect(scaleFraction(parseNumberWords(text)!, 1)).toBe(expected);
});

test.each(['', 'bucuk', 'iki uc', 'bes on', 'yuz yuz', 'bin bin', 'bira', 'constructor'])(
  'does not read "%s" as a number',
  (text) => {
    expect(parseNumberWords(text)).toBeNull();
  },
);
