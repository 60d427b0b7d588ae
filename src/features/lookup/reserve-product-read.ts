import { z } from 'zod';
import { reserveRequest } from '../../domain/lookup/rate-limit';
import type { Services } from '../../services/services';
import { definePreference, readPreference, writePreference } from '../data-access';

/** At this interval a queue leaves a fifth of the rate limit to scans. */
export const MIN_QUEUE_INTERVAL_MS = 5000;

const requestTimesPreference = definePreference('lookupRequestTimesMs', z.array(z.number()), []);

/** Counts one read against the product database's rate limit. Returns `false` when the limit is reached. */
export function reserveProductRead({ clock, keyValueStore }: Services): boolean {
  const requestTimesMs = reserveRequest(
    readPreference(keyValueStore, requestTimesPreference),
    clock.getCurrentTime().getTime(),
  );
  if (requestTimesMs) writePreference(keyValueStore, requestTimesPreference, requestTimesMs);
  return requestTimesMs !== null;
}
