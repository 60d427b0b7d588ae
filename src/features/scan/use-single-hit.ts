import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useServices } from '../../services/services-context';

/** After the user comes back to the camera, the previous barcode is likely to be still in view for this long. */
const REPEAT_DELAY_MS = 2000;

/** Returns a camera callback that passes one barcode to `onHit`, and the next one after the screen regains focus. */
export function useSingleHit(onHit: (barcode: string) => void): (barcode: string) => void {
  const { clock } = useServices();
  // Refs, because the next frames arrive before a state update is rendered.
  const unlockedAtMs = useRef<number | null>(null);
  const previousBarcode = useRef<string | null>(null);

  useFocusEffect(
    useCallback(() => {
      unlockedAtMs.current = clock.getCurrentTime().getTime();
    }, [clock]),
  );

  return (barcode) => {
    if (unlockedAtMs.current === null) return;
    const elapsedMs = clock.getCurrentTime().getTime() - unlockedAtMs.current;
    if (barcode === previousBarcode.current && elapsedMs < REPEAT_DELAY_MS) return;

    unlockedAtMs.current = null;
    previousBarcode.current = barcode;
    onHit(barcode);
  };
}
