export { openPaywall } from './open-paywall';
export { useIsConfirmedFreeUser, useIsPremium } from './premium-context';
export { PremiumGuard } from './premium-guard';
export { PremiumProvider } from './premium-provider';
export { PremiumStatusCard } from './premium-status-card';
export { usePremiumRefresh } from './use-premium-refresh';
