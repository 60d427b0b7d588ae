import { type ReactNode, useState } from 'react';
import { type ByteSource, createByteSource } from '../../domain/transfer/bytes';
import {
  createFrameCollector,
  type FrameProgress,
  type PairingFrame,
  parsePairingFrame,
} from '../../domain/transfer/qr-frames';
import { sharingStrings } from '../../i18n/sharing';
import { useServices } from '../../services/services-context';
import { Card } from '../../ui/card';
import { Text } from '../../ui/primitives';
import { ProgressBar } from '../../ui/progress-bar';
import { CameraScreen, Viewfinder } from '../camera';
import { useWakeLock } from '../transfer';

type FrameScannerProps = {
  instruction: string;
  /** The way by file, which also serves without a camera. */
  footer: ReactNode;
  onContainerScanned: (source: ByteSource) => void;
  /** Called for every camera frame with a pairing code. */
  onCodeScanned?: (frame: PairingFrame) => void;
  onClose?: () => void;
};

export function FrameScanner({
  instruction,
  footer,
  onContainerScanned,
  onCodeScanned,
  onClose,
}: FrameScannerProps) {
  useWakeLock();
  const { camera, haptics } = useServices();
  const [collectFrame] = useState(createFrameCollector);
  const [progress, setProgress] = useState<FrameProgress | null>(null);

  function handleQrCode(text: string): void {
    const pairingFrame = parsePairingFrame(text);
    if (pairingFrame) onCodeScanned?.(pairingFrame);
    const newProgress = collectFrame(text);
    if (!newProgress) return;
    const { containerBytes } = newProgress;
    haptics.playFeedback(containerBytes ? 'success' : 'selection');
    setProgress(containerBytes ? null : newProgress);
    if (containerBytes) onContainerScanned(createByteSource(containerBytes));
  }

  return (
    <CameraScreen
      renderPreview={(props) => <camera.QrScanner {...props} onQrCodeScanned={handleQrCode} />}
      permissionReason={sharingStrings.cameraReason}
      footer={footer}
      fallbackFooter={footer}
      onClose={onClose}
    >
      <Viewfinder aspectRatio={1} instruction={instruction}>
        {progress && (
          <Card width="80%" gap="s">
            <Text variant="label" textAlign="center">
              {sharingStrings.frameProgress(progress.receivedCount, progress.frameCount)}
            </Text>
            <ProgressBar fraction={progress.receivedCount / progress.frameCount} />
          </Card>
        )}
      </Viewfinder>
    </CameraScreen>
  );
}
