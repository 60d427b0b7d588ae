import {
  applyPremiumEvent,
  getPremiumStatus,
  INITIAL_PREMIUM_STATE,
  isSubscriptionCheckOverdue,
  type PremiumEvent,
  type SubscriptionStatus,
} from '../../domain/premium/premium-state';
import type { Services } from '../../services/services';
import { readPremiumState, writePremiumState } from './premium-state-storage';

export type PremiumManager = ReturnType<typeof createPremiumManager>;

type PremiumServices = Pick<Services, 'clock' | 'entitlements' | 'secretStore'>;

/** Feeds the state machine from the clock and the store, and keeps its state in the secure store. No method rejects. */
export function createPremiumManager({ clock, entitlements, secretStore }: PremiumServices) {
  const listeners = new Set<() => void>();
  let state = INITIAL_PREMIUM_STATE;
  let isStateLoaded = false;
  let storeStatus: SubscriptionStatus | null = null;
  let confirmationTime: Date | null = null;

  function dispatchEvent(event: PremiumEvent): void {
    state = applyPremiumEvent(state, event, clock.getCurrentTime());
    // A write before a successful read could replace the trial marker. The next event retries a failed write.
    if (isStateLoaded && getPremiumStatus(state) !== 'none')
      writePremiumState(secretStore, state).catch(() => undefined);
    for (const listener of listeners) listener();
  }

  async function loadState(): Promise<void> {
    if (isStateLoaded) return;
    const storedState = await readPremiumState(secretStore).catch(() => null);
    if (!storedState || isStateLoaded) return;
    // After a failed or slow read, the store may have answered first.
    state = confirmationTime ? applyPremiumEvent(storedState, 'subscribed', confirmationTime) : storedState;
    isStateLoaded = true;
    dispatchEvent(storeStatus ?? 'timePassed');
  }

  function applyStoreStatus(status: SubscriptionStatus): void {
    if (status === 'subscribed') confirmationTime = clock.getCurrentTime();
    storeStatus = status;
    dispatchEvent(status);
  }

  async function checkSubscription(): Promise<void> {
    const previousConfirmationTime = confirmationTime;
    const status = await entitlements.checkSubscription().catch(() => 'unreachable' as const);
    // A slow check must not revoke a purchase that completed in the meantime.
    if (confirmationTime === previousConfirmationTime) applyStoreStatus(status);
  }

  return {
    loadState,
    applyStoreStatus,
    getState: () => state,
    /** `false` while the secure store or the first subscription check may still report Premium. */
    isStateSettled: () => isStateLoaded && storeStatus !== null,
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    refreshState: (): void => {
      dispatchEvent('timePassed');
      void loadState();
      void checkSubscription();
    },
    recordTime: (): void => {
      dispatchEvent('timePassed');
      if (isSubscriptionCheckOverdue(state)) void checkSubscription();
    },
    /** The trial starts only after its marker is stored. */
    async startTrial(): Promise<'started' | 'refused' | 'failed'> {
      await loadState();
      if (!isStateLoaded) return 'failed';
      if (getPremiumStatus(state) !== 'none') return 'refused';
      try {
        await writePremiumState(
          secretStore,
          applyPremiumEvent(state, 'trialStarted', clock.getCurrentTime()),
        );
      } catch {
        return 'failed';
      }
      dispatchEvent('trialStarted');
      return 'started';
    },
  };
}
