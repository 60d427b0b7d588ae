import { z } from 'zod';
import { DATE_KINDS } from '../../domain/calendar/date-kind';
import { STORAGE_LOCATIONS } from '../../domain/catalogue/storage-location';
import { EXPENSE_CATEGORIES } from '../../domain/expenses/expense';
import type { ContributionFailure } from '../../domain/open-food-facts/contribution-failure';
import { ALLERGENS } from '../../domain/product/allergen';
import { NUTRIENT_NAMES } from '../../domain/product/nutrients';
import { UNITS } from '../../domain/quantity/quantity';
import { TIMESTAMP_PATTERN } from '../../domain/sync/hybrid-timestamp';
import { TRANSFER_CODE_PATTERN } from '../../domain/transfer/transfer-code';

export const timestampSchema = z.string().regex(TIMESTAMP_PATTERN);

export const versionVectorSchema = z.array(timestampSchema);

export const transferCodeSchema = z.string().regex(TRANSFER_CODE_PATTERN);

export const localDateSchema = z.iso.date();

export const quantitySchema = z.object({ amountMilli: z.number().nonnegative(), unit: z.enum(UNITS) });

export const expirySchema = z.object({ date: localDateSchema, kind: z.enum(DATE_KINDS) });

export const placementSchema = z.object({ location: z.enum(STORAGE_LOCATIONS), date: localDateSchema });

export const storageChangeSchema = z.object({
  date: localDateSchema,
  estimatedDate: localDateSchema.nullable(),
});

export const allergensSchema = z.array(z.enum(ALLERGENS));

export const nutrientsSchema = z.record(z.enum(NUTRIENT_NAMES), z.number().nullable());

export const partialNutrientsSchema = z.partialRecord(z.enum(NUTRIENT_NAMES), z.number().nullable());

export const expenseItemSchema = z.object({
  name: z.string(),
  kind: z.enum(['product', 'discount', 'bag']),
  quantity: quantitySchema.nullable(),
  priceKurus: z.int(),
  category: z.enum(EXPENSE_CATEGORIES).nullable(),
});

export const novaGroupSchema = z.literal([1, 2, 3, 4]);

export const contributionSchema = z.object({
  barcode: z.string(),
  name: z.string().nullable(),
  brand: z.string().nullable(),
  packageSize: quantitySchema.nullable(),
  per100: nutrientsSchema,
  allergens: allergensSchema,
  traces: allergensSchema,
  ingredientsText: z.string().nullable(),
});

export const contributionFailureSchema = z.enum({
  noAccount: 'noAccount',
  invalidCredentials: 'invalidCredentials',
  inStoreBarcode: 'inStoreBarcode',
  invalidBarcode: 'invalidBarcode',
  otherProductType: 'otherProductType',
  responseTooLarge: 'responseTooLarge',
  editRefused: 'editRefused',
  unavailable: 'unavailable',
} as const satisfies Record<ContributionFailure, string>);
