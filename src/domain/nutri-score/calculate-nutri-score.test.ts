import { calculateNutriScore } from './calculate-nutri-score';

const emptyInput = {
  energyKj: null,
  sugarsG: null,
  saturatedFatG: null,
  fatG: null,
  saltG: null,
  proteinG: null,
  fiberG: null,
  fruitVegetableLegumePercent: null,
  hasSweeteners: false,
};

test.each([
  ['a value at a threshold does not exceed it', { kind: 'general', saltG: 0.6 }, 2, 'B'],
  ['a value above a threshold exceeds it', { kind: 'general', saltG: 0.61 }, 3, 'C'],
  [
    'energy, sugar and saturated fat add up',
    { kind: 'general', energyKj: 2200, sugarsG: 50, saturatedFatG: 18 },
    30,
    'E',
  ],
  ['fibre and fruit subtract', { kind: 'general', fiberG: 8, fruitVegetableLegumePercent: 81 }, -10, 'A'],
  ['protein counts below 11 negative points', { kind: 'general', saltG: 2.1, proteinG: 20 }, 3, 'C'],
  ['protein does not count from 11 negative points', { kind: 'general', saltG: 2.3, proteinG: 20 }, 11, 'D'],
  ['the protein of cheese always counts', { kind: 'cheese', saltG: 2.3, proteinG: 20 }, 4, 'C'],
  ['red meat has at most 2 protein points', { kind: 'redMeat', proteinG: 20 }, -2, 'A'],
  [
    'the saturated share of a fat has inclusive thresholds',
    { kind: 'fatOilNutsSeeds', fatG: 100, saturatedFatG: 10 },
    4,
    'C',
  ],
  ['a beverage is never an A', { kind: 'beverage', proteinG: 3.1 }, -7, 'B'],
  ['a sweetener costs a beverage 4 points', { kind: 'beverage', hasSweeteners: true }, 4, 'C'],
  ['a sweetener costs a food nothing', { kind: 'general', hasSweeteners: true }, 0, 'A'],
  ['water is always an A', { kind: 'water', saltG: 0.7 }, 3, 'A'],
])('%s', (_title, fields, score, grade) => {
  expect(calculateNutriScore({ ...emptyInput, ...fields })).toEqual({ score, grade });
});
