import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { FRAME_DURATION_MS } from '../../domain/transfer/qr-frames';
import { sharingStrings } from '../../i18n/sharing';
import { Box, useAppTheme } from '../../ui/primitives';
import { useWakeLock } from '../transfer';

const MAX_CODE_SIZE = 360;

/** Shows `frames` in a loop. They are black on white in every theme, which scanners need. */
export function QrSequence({ frames }: { frames: string[] }) {
  useWakeLock();
  const { spacing } = useAppTheme();
  const size = Math.min(useWindowDimensions().width - 4 * spacing.l, MAX_CODE_SIZE);
  const [shownFrameCount, setShownFrameCount] = useState(0);

  // The timer starts after each render, so that a slow phone still shows every frame for its full duration.
  useEffect(() => {
    if (frames.length === 1) return;
    const timer = setTimeout(() => setShownFrameCount(shownFrameCount + 1), FRAME_DURATION_MS);
    return () => clearTimeout(timer);
  }, [frames.length, shownFrameCount]);

  return (
    <Box
      accessible
      role="img"
      aria-label={sharingStrings.qrCode}
      alignSelf="center"
      padding="l"
      borderRadius="card"
      style={{ backgroundColor: 'white' }}
    >
      <QRCode value={frames[shownFrameCount % frames.length]} size={size} ecl="L" />
    </Box>
  );
}
