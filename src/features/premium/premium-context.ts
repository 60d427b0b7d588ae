import { createContext, use, useSyncExternalStore } from 'react';
import {
  getPremiumStatus,
  getRemainingTrialDayCount,
  type PremiumStatus,
} from '../../domain/premium/premium-state';
import type { PremiumManager } from './create-premium-manager';

export const PremiumContext = createContext<PremiumManager | null>(null);

export function usePremiumManager(): PremiumManager {
  const manager = use(PremiumContext);
  if (!manager) throw new Error('usePremiumManager requires a PremiumProvider');
  return manager;
}

export function usePremiumStatus(): PremiumStatus {
  const { subscribe, getState } = usePremiumManager();
  return useSyncExternalStore(subscribe, () => getPremiumStatus(getState()));
}

export function useRemainingTrialDayCount(): number {
  const { subscribe, getState } = usePremiumManager();
  return useSyncExternalStore(subscribe, () => getRemainingTrialDayCount(getState()));
}

/** Returns `true` during the trial and during a subscription. */
export function useIsPremium(): boolean {
  const status = usePremiumStatus();
  return status === 'trial' || status === 'active';
}

/** Unlike `!useIsPremium()`, it is `false` for a subscriber whose reinstalled app has yet to hear from the store. */
export function useIsConfirmedFreeUser(): boolean {
  const { subscribe, isStateSettled } = usePremiumManager();
  const isSettled = useSyncExternalStore(subscribe, isStateSettled);
  return !useIsPremium() && isSettled;
}
