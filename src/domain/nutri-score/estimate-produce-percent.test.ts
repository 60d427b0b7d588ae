import { estimateProducePercent } from './estimate-produce-percent';

test.each([
  ['', 0],
  ['Kırmızı mercimek', 100],
  ['Şeker, çilek (%45), pektin', 45],
  ['Su, vişne suyu %20,5, elma suyu %10', 30.5],
  ['Nohut, su', 75],
  ['Su, nohut', 25],
  ['Domates, tuz, sitrik asit', 100],
  ['Patates, ayçiçek yağı', 0],
  ['Şeker, çilek aroması, soğan tozu', 0],
  ['Şeker. Eser miktarda çilek içerebilir.', 0],
])('"%s" is %d%% fruit, vegetables and legumes', (text, expectedPercent) => {
  expect(estimateProducePercent(text)).toBe(expectedPercent);
});
