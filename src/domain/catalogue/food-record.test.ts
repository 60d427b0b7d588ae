import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { ALLERGENS } from '../product/allergen';
import { NUTRIENT_NAMES, UNKNOWN_NUTRIENTS } from '../product/nutrients';
import { UNITS } from '../quantity/quantity';
import { createGenericFood, type FoodRecord } from './food-record';
import { STORAGE_LOCATIONS } from './storage-location';

const FOODS_DIRECTORY = path.join(__dirname, 'foods');

const recordSchema = z.strictObject({
  id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/),
  name: z.string().min(1),
  synonyms: z.array(z.string().min(1)).optional(),
  unit: z.enum(UNITS),
  purchaseAmount: z.int().positive(),
  estimatedWeights: z
    .partialRecord(z.enum(['gramsPerPiece', 'gramsPerSlice', 'gramsPerMl']), z.number().positive())
    .optional(),
  allergens: z.array(z.enum(ALLERGENS)).optional(),
  per100g: z.partialRecord(z.enum(NUTRIENT_NAMES), z.number()).optional(),
  nutrientSource: z
    .string()
    .regex(/^(fdc:\d+|estimate)$/)
    .optional(),
  storageLocation: z.enum(STORAGE_LOCATIONS).optional(),
  shelfLifeDays: z.partialRecord(z.enum([...STORAGE_LOCATIONS, 'opened']), z.int().positive()).optional(),
  needsFridgeAfterOpening: z.literal(true).optional(),
  shelfLifeSource: z
    .string()
    .regex(/^(foodkeeper:\d+|estimate)$/)
    .optional(),
});

const oilRecord: FoodRecord = { id: 'yag', name: 'Yağ', unit: 'ml', purchaseAmount: 1000 };

test.each(readdirSync(FOODS_DIRECTORY))('%s holds only well-formed records', (fileName) => {
  const records: unknown = JSON.parse(readFileSync(path.join(FOODS_DIRECTORY, fileName), 'utf8'));
  expect(z.array(recordSchema).safeParse(records).error).toBeUndefined();
});

test('omitted values become null', () => {
  expect(createGenericFood(oilRecord, 'staples')).toMatchObject({
    gramsPerPiece: null,
    per100: UNKNOWN_NUTRIENTS,
    shelfLifeDays: { pantry: null, fridge: null, freezer: null, opened: null },
  });
});

test('the nutrients of a liquid are converted to 100 ml', () => {
  const record = { ...oilRecord, per100g: { fat: 100 }, estimatedWeights: { gramsPerMl: 0.92 } };
  expect(createGenericFood(record, 'staples').per100.fat).toBe(92);
});
