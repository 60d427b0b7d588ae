import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { scanStrings } from '../../i18n/scan';
import { useServices } from '../../services/services-context';
import { Chip } from '../../ui/chip';
import { CameraScreen, Viewfinder } from '../camera';
import { BarcodeForm } from './barcode-form';
import { useSingleHit } from './use-single-hit';

/** A full screen that passes one scanned or typed barcode to `onBarcode`. */
export function BarcodeScanner({ onBarcode }: { onBarcode: (barcode: string) => void }) {
  const { camera, haptics } = useServices();
  const [isTyping, setIsTyping] = useState(false);

  function submitBarcode(barcode: string) {
    setIsTyping(false);
    onBarcode(barcode);
  }

  const handleBarcodeScanned = useSingleHit((barcode) => {
    haptics.playFeedback('success');
    submitBarcode(barcode);
  });

  return (
    <CameraScreen
      renderPreview={(props) => <camera.BarcodeScanner {...props} onBarcodeScanned={handleBarcodeScanned} />}
      permissionReason={scanStrings.permissionReason}
      footer={isTyping && <BarcodeForm autoFocus onSubmit={submitBarcode} />}
      fallbackFooter={<BarcodeForm onSubmit={submitBarcode} />}
    >
      <Viewfinder aspectRatio={1.7} instruction={scanStrings.instruction}>
        {!isTyping && (
          <Chip icon={KeyboardIcon} label={scanStrings.typeBarcode} onPress={() => setIsTyping(true)} />
        )}
      </Viewfinder>
    </CameraScreen>
  );
}
