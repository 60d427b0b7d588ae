import { minutesInDay } from 'date-fns/constants';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';
import { DIETS } from '../../domain/diet/diet';
import { SERVING_UNITS } from '../../domain/health/food';
import { MAX_PACKAGE_COUNT } from '../../domain/limits';
import { STOCKING_SOURCES } from '../../domain/stocking/stocking-draft';
import { backupState } from '../schema/backup-state';
import { deviceState } from '../schema/device-state';
import { dietProfiles } from '../schema/diet-profiles';
import { budgets, expenses, itemCategoryCorrections } from '../schema/expenses';
import { foodLogEntries } from '../schema/food-log';
import { homes } from '../schema/homes';
import { pendingContributions } from '../schema/pending-contributions';
import { pendingLookups } from '../schema/pending-lookups';
import { productCorrections, products } from '../schema/products';
import { profiles } from '../schema/profiles';
import { settings } from '../schema/settings';
import { homeProducts, homeShares } from '../schema/sharing';
import { shoppingItems } from '../schema/shopping-items';
import { packages, stockEvents } from '../schema/stock';
import { packageBalances, stockMovements, stockSummaries } from '../schema/stock-projection';
import { packageSources, productAliases, scanDrafts } from '../schema/stocking';
import { defineTable } from './table-definition';
import {
  allergensSchema,
  contributionFailureSchema,
  contributionSchema,
  expenseItemSchema,
  expirySchema,
  localDateSchema,
  novaGroupSchema,
  nutrientsSchema,
  partialNutrientsSchema,
  placementSchema,
  quantitySchema,
  storageChangeSchema,
  transferCodeSchema,
  versionVectorSchema,
} from './value-schemas';

const correctableFieldSchemas = {
  packageSize: quantitySchema,
  gramsPerPiece: z.number().positive(),
  allergens: allergensSchema,
  traces: allergensSchema,
};

/** Every table that holds user data. A table follows those that it references. */
export const USER_TABLES = [
  defineTable(homes, 'home'),
  defineTable(products, 'product', {
    fieldSchemas: {
      ...correctableFieldSchemas,
      per100: nutrientsSchema,
      novaGroup: novaGroupSchema,
      categoryTags: z.array(z.string()),
      dietTags: z.array(z.string()),
      lastPackageSize: quantitySchema,
    },
    isValidRow: ({ name, barcode }) => name !== null || barcode !== null,
    // `usualOutcome` tells who eats the product, and the grade is derived.
    localFields: ['usualOutcome', 'calculatedNutriScore'],
  }),
  defineTable(productCorrections, 'product', {
    fieldSchemas: {
      ...correctableFieldSchemas,
      per100: partialNutrientsSchema,
      dismissedAllergens: allergensSchema,
      dismissedTraces: allergensSchema,
    },
  }),
  defineTable(homeProducts, 'home'),
  defineTable(packages, 'home', {
    fieldSchemas: {
      initialMilli: z.int().positive(),
      expiry: expirySchema,
      placement: placementSchema,
      opening: storageChangeSchema,
      freezing: storageChangeSchema,
      thawing: storageChangeSchema,
      priceKurus: z.int().nonnegative(),
    },
    financialFields: ['priceKurus'],
  }),
  defineTable(stockEvents, 'home', {
    // The projection is keyed by the timestamp, so that must be as unique as the id.
    isValidRow: ({ id, createdTimestamp }) => id === createdTimestamp,
  }),
  defineTable(shoppingItems, 'home', {
    fieldSchemas: { amount: z.object({ quantity: quantitySchema, unitLabel: z.string().nullable() }) },
  }),
  defineTable(expenses, 'financial', { fieldSchemas: { items: z.array(expenseItemSchema) } }),
  defineTable(budgets, 'financial', { fieldSchemas: { monthlyKurus: z.int().nonnegative() } }),
  defineTable(itemCategoryCorrections, 'personal'),
  defineTable(scanDrafts, 'personal', {
    fieldSchemas: {
      size: quantitySchema,
      gramsPerPiece: z.number().positive(),
      packageCount: z.int().min(1).max(MAX_PACKAGE_COUNT),
      expiry: expirySchema,
    },
  }),
  defineTable(productAliases, 'personal', { fieldSchemas: { size: quantitySchema } }),
  defineTable(packageSources, 'personal', { fieldSchemas: { sources: z.array(z.enum(STOCKING_SOURCES)) } }),
  defineTable(homeShares, 'personal', {
    fieldSchemas: { pairingCode: transferCodeSchema, versionVector: versionVectorSchema },
  }),
  defineTable(backupState, 'personal', {
    fieldSchemas: { recoveryCode: transferCodeSchema, lastBackupOn: localDateSchema },
  }),
  defineTable(settings, 'personal', {
    fieldSchemas: {
      reminderDays: z.int().min(1).max(14),
      reminderMinuteOfDay: z.int().min(0).lt(minutesInDay),
    },
  }),
  defineTable(foodLogEntries, 'personal', {
    fieldSchemas: {
      per100: nutrientsSchema,
      nutrients: nutrientsSchema,
      novaGroup: novaGroupSchema,
      unitSizes: z.partialRecord(z.enum(SERVING_UNITS), z.number()),
    },
  }),
  defineTable(profiles, 'personal', {
    fieldSchemas: { heightCm: z.number().positive(), weightKg: z.number().positive() },
  }),
  defineTable(dietProfiles, 'personal', {
    fieldSchemas: { diets: z.array(z.enum(DIETS)), allergens: allergensSchema },
  }),
  defineTable(pendingLookups, 'personal'),
  defineTable(pendingContributions, 'personal', {
    fieldSchemas: { contribution: contributionSchema, lastFailure: contributionFailureSchema },
  }),
];

/** The other tables, which never leave the phone. */
export const LOCAL_TABLES: Record<'derived' | 'deviceOnly', SQLiteTable[]> = {
  derived: [stockMovements, packageBalances, stockSummaries],
  deviceOnly: [deviceState],
};

export function listSharedTables(includesFinances: boolean) {
  return USER_TABLES.filter(
    ({ scope }) => scope !== 'personal' && (includesFinances || scope !== 'financial'),
  );
}
