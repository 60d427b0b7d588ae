import { getRetryDelayMs } from '../domain/lookup/retry-schedule';
import type { ContributionFailure } from '../domain/open-food-facts/contribution-failure';
import type { ProductContribution } from '../domain/open-food-facts/create-write-fields';
import { isShopAssigned } from '../domain/open-food-facts/is-shop-assigned';
import { getProduct } from '../storage/queries/products';
import { pendingContributions } from '../storage/schema/pending-contributions';
import { areValuesEqual, deleteRow, findRow, updateRow, upsertRow } from '../storage/write-rows';
import type { CommandContext } from './command';

const MAX_RETRY_COUNT = 5;

/** Longer than the undo toast, because a sent contribution cannot be taken back. */
const SEND_DELAY_MS = 10_000;

const NO_FAILURES = { failedAttemptCount: 0, lastFailure: null };

/** `postponed` is an attempt that did not reach the service: the device was offline or at the read limit. */
export type AttemptOutcome = 'accepted' | 'postponed' | ContributionFailure;

/** Queues the product's current values, in place of any that are already queued. */
export function queueContribution(context: CommandContext, productId: string): void {
  const { barcode, name, brand, packageSize, per100, allergens, traces, ingredientsText } = getProduct(
    context.transaction,
    productId,
  );
  if (barcode === null || isShopAssigned(barcode)) {
    throw new Error(`productId "${productId}" has no barcode that can be contributed`);
  }
  upsertRow(context, pendingContributions, barcode, {
    ...NO_FAILURES,
    contribution: { barcode, name, brand, packageSize, per100, allergens, traces, ingredientsText },
    nextAttemptAtMs: context.now.getTime() + SEND_DELAY_MS,
  });
}

export function recordContributionAttempt(
  context: CommandContext,
  { contribution, outcome }: { contribution: ProductContribution; outcome: AttemptOutcome },
): void {
  const row = findRow(context.transaction, pendingContributions, contribution.barcode);
  // The user can delete or replace a contribution while it is being sent.
  if (!row || row.isDeleted || !areValuesEqual(row.contribution, contribution)) return;

  const nowMs = context.now.getTime();
  if (outcome === 'accepted') {
    deleteRow(context, pendingContributions, row.id);
  } else if (outcome === 'postponed') {
    updateRow(context, pendingContributions, row.id, { nextAttemptAtMs: nowMs + SEND_DELAY_MS });
  } else {
    const failedAttemptCount = row.failedAttemptCount + 1;
    const canRetry = outcome === 'unavailable' && failedAttemptCount <= MAX_RETRY_COUNT;
    updateRow(context, pendingContributions, row.id, {
      failedAttemptCount,
      lastFailure: outcome,
      nextAttemptAtMs: canRetry ? nowMs + getRetryDelayMs(failedAttemptCount) : null,
    });
  }
}

/** Makes the contribution due now, with all of its retries. */
export function retryContribution(context: CommandContext, barcode: string): void {
  updateRow(context, pendingContributions, barcode, {
    ...NO_FAILURES,
    nextAttemptAtMs: context.now.getTime(),
  });
}

export function deleteContribution(context: CommandContext, barcode: string): void {
  deleteRow(context, pendingContributions, barcode);
}
