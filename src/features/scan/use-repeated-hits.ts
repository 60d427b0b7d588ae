import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { createFrameFilter } from '../../domain/barcode/create-frame-filter';
import { useServices } from '../../services/services-context';

/** Returns a camera callback that passes a barcode to `onHit` once for each time that it is shown. */
export function useRepeatedHits(onHit: (barcode: string) => void): (barcode: string) => void {
  const { clock } = useServices();
  const [frameFilter] = useState(createFrameFilter);

  useFocusEffect(
    useCallback(() => frameFilter.resumeFrames(clock.getCurrentTime().getTime()), [clock, frameFilter]),
  );

  return (barcode) => {
    if (frameFilter.acceptFrame(barcode, clock.getCurrentTime().getTime())) onHit(barcode);
  };
}
