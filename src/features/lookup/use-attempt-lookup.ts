import { useQueryClient } from '@tanstack/react-query';
import { completeLookup, queueLookup } from '../../commands/lookup-queue';
import { useServices } from '../../services/services-context';
import { useExecuteCommand } from '../data-access';
import { lookUpProduct } from './look-up-product';

export type AttemptStatus = 'found' | 'notFound' | 'responseTooLarge' | 'queued' | 'cancelled';

/** Returns a function that looks a barcode up and stores the outcome. Without an answer, the barcode is queued. */
export function useAttemptLookup(): (barcode: string) => Promise<AttemptStatus> {
  const services = useServices();
  const queryClient = useQueryClient();
  const executeCommand = useExecuteCommand();

  return async (barcode) => {
    const outcome = await lookUpProduct(services, queryClient, barcode);
    if (outcome.status === 'cancelled') return 'cancelled';
    if (outcome.status === 'postponed' || outcome.status === 'unavailable') {
      executeCommand(queueLookup, { barcode, hasFailed: outcome.status === 'unavailable' });
      return 'queued';
    }
    executeCommand(completeLookup, { barcode, record: outcome.status === 'found' ? outcome.record : null });
    return outcome.status;
  };
}
