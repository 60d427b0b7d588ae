export { ConsumeBar } from './consume-bar';
export { useQuickConsume } from './use-quick-consume';
