export { ConsumeBar } from './consume-bar';
export { useQuickConsume } from './use-quick-consume';
export { useDoubleTapFilter } from './use-double-tap-filter';
export { useExpiryQuestion } from './use-expiry-question';
