import { createContext, use } from 'react';

export const ErasureContext = createContext<(() => void) | null>(null);

/** Returns the function that closes every screen, erases the user's data and shows onboarding. It does not ask. */
export function useStartErasure(): () => void {
  const startErasure = use(ErasureContext);
  if (!startErasure) throw new Error('useStartErasure requires a DatabaseGate');
  return startErasure;
}
