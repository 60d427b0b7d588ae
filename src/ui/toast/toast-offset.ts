import { createContext, use, useEffect } from 'react';

export const ToastOffsetContext = createContext<((offset: number) => void) | null>(null);

/** Raises the toast by `offset` dp while the caller is mounted, for a view that raises the screen's controls. */
export function useToastOffset(offset: number): void {
  const setOffset = use(ToastOffsetContext);
  if (!setOffset) throw new Error('useToastOffset requires a ToastHost');

  useEffect(() => {
    setOffset(offset);
    return () => setOffset(0);
  }, [offset, setOffset]);
}
