import { z } from 'zod';
import { INITIAL_PREMIUM_STATE, type PremiumState } from '../../domain/premium/premium-state';
import type { SecretStore } from '../../services/secret-store';

const SECRET_KEY = 'premium-state';

const stateSchema = z.object({
  latestTimeMs: z.number(),
  trialRemainingMs: z.number().nonnegative().nullable(),
  subscription: z.enum(['none', 'active', 'ended']),
  graceRemainingMs: z.number().nonnegative(),
});

export async function readPremiumState(secretStore: SecretStore): Promise<PremiumState> {
  const json = await secretStore.getSecret(SECRET_KEY);
  if (json === null) return INITIAL_PREMIUM_STATE;
  try {
    return stateSchema.parse(JSON.parse(json));
  } catch {
    // Nothing is stored before a trial or a subscription, so even a corrupt value marks the trial as used.
    return { ...INITIAL_PREMIUM_STATE, trialRemainingMs: 0 };
  }
}

export function writePremiumState(secretStore: SecretStore, state: PremiumState): Promise<void> {
  return secretStore.setSecret(SECRET_KEY, JSON.stringify(state));
}
