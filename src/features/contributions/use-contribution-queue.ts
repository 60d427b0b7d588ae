import { useEffect, useRef } from 'react';
import { type AttemptOutcome, recordContributionAttempt } from '../../commands/contribution-queue';
import { getRemainingDelayMs } from '../../domain/lookup/retry-schedule';
import type { ProductContribution } from '../../domain/open-food-facts/create-write-fields';
import type { Services } from '../../services/services';
import { useServices } from '../../services/services-context';
import { pendingContributionsQuery } from '../../storage/queries/pending-contributions';
import { useExecuteCommand, useIsOnline, useStorageQuery } from '../data-access';
import { MIN_QUEUE_INTERVAL_MS, reserveProductRead } from '../lookup';

async function sendContribution(
  services: Services,
  contribution: ProductContribution,
): Promise<AttemptOutcome> {
  // A contribution reads the product before it writes.
  if (!reserveProductRead(services)) return 'postponed';
  const result = await services.productDatabase.contributeProduct(contribution).catch((error: unknown) => {
    console.error('contributeProduct failed', error);
    return { status: 'unavailable' } as const;
  });
  if (result.status === 'rejected') return result.reason;
  return result.status === 'unavailable' && !services.networkMonitor.isOnline() ? 'postponed' : result.status;
}

/** Sends the queued contributions, one at a time, while the device is online. */
export function useContributionQueue(): void {
  const services = useServices();
  const executeCommand = useExecuteCommand();
  const isOnline = useIsOnline();
  const nextEntry = useStorageQuery(pendingContributionsQuery).find(
    (entry) => entry.nextAttemptAtMs !== null,
  );
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  useEffect(() => {
    if (!nextEntry?.nextAttemptAtMs || !isOnline) return;
    const { contribution, nextAttemptAtMs } = nextEntry;

    async function attemptContribution() {
      const outcome = await sendContribution(services, contribution);
      // Erasing or restoring the data unmounts this hook and closes its database connection.
      if (isMounted.current) executeCommand(recordContributionAttempt, { contribution, outcome });
    }

    const delayMs = getRemainingDelayMs(nextAttemptAtMs, services.clock.getCurrentTime().getTime());
    const timer = setTimeout(attemptContribution, Math.max(delayMs, MIN_QUEUE_INTERVAL_MS));
    return () => clearTimeout(timer);
  }, [executeCommand, isOnline, nextEntry, services]);
}
