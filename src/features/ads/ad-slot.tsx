import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useServices } from '../../services/services-context';
import { Box } from '../../ui/primitives';
import { useToastOffset } from '../../ui/toast/toast-offset';
import { useIsOnline } from '../data-access';
import { useIsConfirmedFreeUser } from '../premium';

function BannerFrame() {
  const { Banner } = useServices().adBanner;
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);
  useToastOffset(isFocused ? height : 0);

  // The first mount can show the consent form, which must not interrupt another screen.
  const [hasBeenFocused, setHasBeenFocused] = useState(false);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  if (!hasBeenFocused) return null;

  // Under another screen the banner is hidden and stays mounted, so that it returns without loading again.
  return (
    <Box
      testID="ad-slot"
      style={{ display: isFocused ? 'flex' : 'none' }}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {/* A new key retries the request when the connection returns. */}
      <Banner key={String(isOnline)} />
    </Box>
  );
}

/** A banner for free users. It takes part in layout, so it covers nothing, and it has no height without an ad. */
export function AdSlot() {
  return useIsConfirmedFreeUser() ? <BannerFrame /> : null;
}
