import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { type ReactNode, useState } from 'react';
import { commonStrings } from '../../i18n/common';
import { scanStrings } from '../../i18n/scan';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { CameraScreen, Viewfinder } from '../camera';
import { BarcodeForm } from './barcode-form';
import { useRepeatedHits } from './use-repeated-hits';
import { useSingleHit } from './use-single-hit';

type BarcodeScannerProps = {
  onBarcode: (barcode: string) => void;
  /** Keeps scanning after a barcode. Otherwise the next one follows when the screen regains focus. */
  isContinuous?: boolean;
  instruction?: string;
  headerCenter?: ReactNode;
  /** Shown under the camera, except while a barcode is typed. */
  panel?: ReactNode;
};

/** A full screen that passes scanned or typed barcodes to `onBarcode`. */
export function BarcodeScanner({
  onBarcode,
  isContinuous,
  instruction = scanStrings.instructions.single,
  headerCenter,
  panel,
}: BarcodeScannerProps) {
  const { camera, haptics } = useServices();
  const [isTyping, setIsTyping] = useState(false);

  function submitBarcode(barcode: string) {
    setIsTyping(false);
    onBarcode(barcode);
  }

  function handleHit(barcode: string) {
    haptics.playFeedback('success');
    submitBarcode(barcode);
  }

  const handleSingleFrame = useSingleHit(handleHit);
  const handleRepeatedFrame = useRepeatedHits(handleHit);
  const typingForm = isTyping && (
    <>
      <BarcodeForm autoFocus onSubmit={submitBarcode} />
      {panel && <Button variant="text" label={commonStrings.cancel} onPress={() => setIsTyping(false)} />}
    </>
  );
  const typingChip = (
    <Chip icon={KeyboardIcon} label={scanStrings.typeBarcode} onPress={() => setIsTyping(true)} />
  );

  return (
    <CameraScreen
      renderPreview={(props) => (
        <camera.BarcodeScanner
          {...props}
          onBarcodeScanned={isContinuous ? handleRepeatedFrame : handleSingleFrame}
        />
      )}
      permissionReason={scanStrings.permissionReason}
      headerCenter={headerCenter}
      footer={typingForm}
      fallbackAction={panel && !isTyping && typingChip}
      fallbackFooter={panel ? typingForm : <BarcodeForm onSubmit={submitBarcode} />}
      panel={!isTyping && panel}
    >
      <Viewfinder aspectRatio={panel ? 2.2 : 1.7} instruction={instruction}>
        {!isTyping && typingChip}
      </Viewfinder>
    </CameraScreen>
  );
}
