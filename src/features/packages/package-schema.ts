import { z } from 'zod';
import type { LocalDate } from '../../domain/calendar/local-date';
import {
  allowBlank,
  createPastDateSchema,
  createQuantitySchema,
  moneySchema,
  type TargetUnit,
} from '../forms';
import { createExpirySchema } from './expiry-schema';

/** The fields that adding and editing a package share. */
export function createPackageSchema(target: TargetUnit, today: LocalDate) {
  return z.object({
    size: createQuantitySchema(target),
    expiry: createExpirySchema(today),
    priceKurus: allowBlank(moneySchema),
    purchasedOn: createPastDateSchema(today),
  });
}

export type PackageInput = z.input<ReturnType<typeof createPackageSchema>>;
