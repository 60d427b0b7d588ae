import { createContext, type Dispatch, type SetStateAction, use, useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { ScreenFocusContext } from '../screen-focus-context';

export const ToastOffsetContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Raises the toast by `offset` dp while the caller's screen is focused. The offsets of stacked views add up. */
export function useToastOffset(offset: number): void {
  const setTotalOffset = use(ToastOffsetContext);
  const activeOffset = use(ScreenFocusContext) ? Math.ceil(offset) : 0;

  useEffect(() => {
    setTotalOffset?.((total) => total + activeOffset);
    return () => setTotalOffset?.((total) => total - activeOffset);
  }, [activeOffset, setTotalOffset]);
}

/**
 * Returns the `onLayout` handler of a view at the bottom of the screen that the toast must not cover.
 * `adjustment` is added to its height: its margin, or minus the safe-area inset that it includes.
 */
export function useToastClearance(adjustment = 0): (event: LayoutChangeEvent) => void {
  const [height, setHeight] = useState<number | null>(null);
  useToastOffset(height === null ? 0 : height + adjustment);
  return (event) => setHeight(event.nativeEvent.layout.height);
}
