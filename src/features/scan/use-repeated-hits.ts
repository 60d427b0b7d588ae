import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { createFrameFilter } from '../../domain/barcode/create-frame-filter';

const TICK_INTERVAL_MS = 100;

/** Returns a camera callback that passes a barcode to `onHit` once for each time that it is shown. */
export function useRepeatedHits(onHit: (barcode: string) => void): (barcode: string) => void {
  const [frameFilter] = useState(createFrameFilter);
  // Camera events have no timestamp. By the clock, a blocked JavaScript thread would look like a barcode that
  // left the view, and a held package would count twice. Timer ticks stop together with the events.
  const elapsedMs = useRef(0);

  useFocusEffect(
    useCallback(() => {
      frameFilter.resumeFrames(elapsedMs.current);
      const timer = setInterval(() => (elapsedMs.current += TICK_INTERVAL_MS), TICK_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [frameFilter]),
  );

  return (barcode) => {
    if (frameFilter.acceptFrame(barcode, elapsedMs.current)) onHit(barcode);
  };
}
